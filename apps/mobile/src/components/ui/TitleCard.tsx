import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { CardButton } from './Card';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';

interface Props {
  title: string;
  status: string;
  detail: string;
  caption: string;
  selected?: boolean;
  onPress: () => void;
}

/** A project or a call in a list. */
export function TitleCard({ title, status, detail, caption, selected, onPress }: Props) {
  return (
    <CardButton
      label={`${title}, ${status}, ${caption}`}
      className={cn('gap-1', selected && 'border-accent/60 web:hover:border-accent/60')}
      onPress={onPress}
    >
      <View className="flex-row gap-3">
        <Text
          variant="heading"
          role="none"
          numberOfLines={2}
          className="flex-1 text-[17px] leading-6"
        >
          {title}
        </Text>
        <StatusBadge status={status} />
      </View>
      {detail ? (
        <Text variant="caption" numberOfLines={2} className="text-ink/80">
          {detail}
        </Text>
      ) : null}
      <Text variant="caption">{caption}</Text>
    </CardButton>
  );
}
