import { mayBeUnder18 } from '@callboard/contract';
import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import { HistoryBadge } from '@/components/pipeline/History';
import { Headshot } from '@/components/ui/Headshot';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { formatSince, UNDER_18 } from '@/lib/talent/labels';
import {
  describeHit,
  PHOTO_MARK,
  PHOTO_MARK_TEXT,
  ReelMark,
  SelectToggle,
  Whereabouts,
  type HitProps,
} from './hit';

const isLatelyActive = (lastActiveAt: string) => dayjs().diff(lastActiveAt, 'day') <= 7;

export const HitCard = memo(function HitCard(props: HitProps) {
  const { hit, standing, selected, current, onOpen } = props;
  const { facts, distance, reasons, spoken } = describeHit(props);
  return (
    <View className="px-1.5 pb-4">
      <Touchable label={spoken} testID="artist" onPress={() => onOpen(hit)}>
        <Headshot name={hit.stageName} url={hit.photoUrl} className="mb-2 aspect-[4/5] rounded-2xl">
          {standing && (
            <View className="absolute left-1.5 top-2.5">
              <HistoryBadge standing={standing} />
            </View>
          )}
          {hit.hasReel && <ReelMark />}
          <View className={`${PHOTO_MARK} right-1.5`}>
            <View
              className={`h-1.5 w-1.5 rounded-full ${isLatelyActive(hit.lastActiveAt) ? 'bg-success' : 'bg-muted'}`}
            />
            <Text maxFontSizeMultiplier={1.2} className={PHOTO_MARK_TEXT}>
              {formatSince(hit.lastActiveAt)}
            </Text>
          </View>
          {(selected || current) && (
            <View
              className={`absolute inset-0 rounded-2xl ${selected ? 'border-[3px] border-accent' : 'border-2 border-ink'}`}
            />
          )}
        </Headshot>
        <Text variant="strong" numberOfLines={1}>
          {hit.stageName}
        </Text>
        <Text variant="caption" numberOfLines={1} className="text-ink/80">
          {facts}
        </Text>
        <Whereabouts city={hit.city} distance={distance} />
        {reasons !== '' && (
          <Text variant="label" numberOfLines={1} className="text-accent-soft">
            {reasons}
          </Text>
        )}
        {mayBeUnder18(hit.age) && (
          <Text variant="label" className="text-waiting">
            {UNDER_18}
          </Text>
        )}
      </Touchable>
      <SelectToggle {...props} className="right-1 -top-0.5" />
    </View>
  );
});
