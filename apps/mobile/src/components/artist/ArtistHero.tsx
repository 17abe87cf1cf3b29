import { mayBeUnder18, type ArtistCard } from '@callboard/contract';
import { LinearGradient } from 'expo-linear-gradient';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';
import { Headshot } from '@/components/ui/Headshot';
import { Photo } from '@/components/ui/Photo';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCategoryName } from '@/hooks/useReference';
import { cn } from '@/lib/cn';
import { dotted, UNDER_18 } from '@/lib/talent/labels';
import { colors } from '@/theme';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  artist: ArtistCard;
  fullUrl?: string | null;
  /** Such as "4.2 km from Mumbai". */
  distance?: string;
  className?: string;
}

/** The headshot, with who and where over its foot. The card's photo shows until the full one has. */
export function ArtistHero({ artist, fullUrl, distance, className }: Props) {
  const categoryName = useCategoryName();
  const [viewing, setViewing] = useState(false);
  const { stageName, photoUrl } = artist;
  return (
    <View className={cn('overflow-hidden', className)}>
      <Headshot
        name={stageName}
        url={photoUrl}
        initialsSize={72}
        className={cn('rounded-none', photoUrl ? 'aspect-square' : 'aspect-[4/3] pb-16')}
      >
        {fullUrl && (
          <Touchable
            label={`View ${stageName}’s headshot`}
            className="absolute inset-0"
            onPress={() => setViewing(true)}
          >
            <Photo url={fullUrl} />
          </Touchable>
        )}
      </Headshot>
      <LinearGradient
        colors={[`${colors.page}00`, `${colors.page}D9`, colors.page]}
        locations={[0, 0.7, 1]}
        style={{ marginTop: -120, height: 121, pointerEvents: 'none' }}
      />
      <View className="-mt-9 gap-1 px-5">
        <Text variant="eyebrow" className="text-accent-soft">
          {dotted(...artist.categories.map(categoryName))}
        </Text>
        <Text variant="display">{stageName}</Text>
      </View>
      <View className="gap-2 px-5 pt-1">
        <View className="flex-row items-center gap-1.5">
          <MapPin size={15} color={colors.muted} />
          <Text className="flex-1 text-muted">{dotted(artist.city, distance)}</Text>
        </View>
        {mayBeUnder18(artist.age) && <StatusBadge status={UNDER_18} tone="waiting" />}
      </View>
      {viewing && fullUrl && (
        <PhotoViewer
          photos={[{ url: fullUrl, thumbUrl: fullUrl, caption: stageName }]}
          start={0}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}
