import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import type { Recipient } from '@/stores/contact';
import { colors } from '@/theme';
import { Card } from './Card';
import { Headshot } from './Headshot';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const nameOf = (artist: Pick<Recipient, 'stageName'> | null) =>
  artist?.stageName ?? 'Profile no longer available';

interface LineProps {
  /** Null once the artist is hidden or deleted. */
  artist: Recipient | null;
  detail?: string;
  caption?: string;
  /** Sits beside the name. It is part of the row's control, so it holds no buttons. */
  trailing?: ReactNode;
  /** What `trailing` says, for a screen reader. */
  spoken?: string;
  onPress?: () => void;
  className?: string;
}

/** An artist's photo and name, with up to two lines about the record that they belong to. */
export function ArtistLine({
  artist,
  detail,
  caption,
  trailing,
  spoken,
  onPress,
  className,
}: LineProps) {
  const name = nameOf(artist);
  const layout = cn('flex-row items-center gap-3', className);
  const content = (
    <>
      <Headshot
        name={artist?.stageName ?? ''}
        url={artist?.photoUrl}
        initialsSize={18}
        // A browser would drag the photo instead of swiping the row.
        pointerEvents="none"
        className="h-16 w-[52px]"
      >
        {!artist && (
          <View className="absolute">
            <UserX size={22} color={colors.muted} />
          </View>
        )}
      </Headshot>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            variant="strong"
            numberOfLines={artist ? 1 : 2}
            className={cn('flex-1', !artist && 'text-muted')}
          >
            {name}
          </Text>
          {trailing}
        </View>
        {detail ? (
          <Text variant="caption" numberOfLines={1} className="text-ink/80">
            {detail}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Touchable
      label={[name, detail, caption, spoken].filter(Boolean).join(', ')}
      className={layout}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

interface RowProps extends LineProps {
  /** Marks the row that the detail pane shows. */
  selected?: boolean;
  /** Notes and buttons, below the artist. */
  children?: ReactNode;
}

export function ArtistRow({ selected, children, className, ...line }: RowProps) {
  return (
    <Card className={cn('p-0', selected && 'border-accent/60', className)}>
      <ArtistLine {...line} className="p-3" />
      {children ? <View className="gap-3 px-3 pb-3">{children}</View> : null}
    </Card>
  );
}
