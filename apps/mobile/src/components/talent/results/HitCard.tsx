import { mayBeUnder18 } from '@callboard/contract';
import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import { HistoryBadge } from '@/components/stage/History';
import { Headshot } from '@/components/ui/Headshot';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatSince, UNDER_18 } from '@/lib/talent/labels';
import {
  describeHit,
  NewMark,
  PHOTO_MARK,
  PHOTO_MARK_TEXT,
  ReelMark,
  Remarks,
  SelectToggle,
  Whereabouts,
  type HitProps,
} from './hit';

/** At the least: a 4:5 photo, three lines and the gaps. */
export const cardHeight = (width: number) => (width - 12) * 1.25 + 82;

const isLatelyActive = (lastActiveAt: string) => dayjs().diff(lastActiveAt, 'day') <= 7;

const ActivityMark = memo(function ActivityMark(props: { since: string; lately: boolean }) {
  return (
    <View className={`${PHOTO_MARK} right-1.5`}>
      <View className={`h-1.5 w-1.5 rounded-full ${props.lately ? 'bg-success' : 'bg-muted'}`} />
      <Text maxFontSizeMultiplier={1.2} className={PHOTO_MARK_TEXT}>
        {props.since}
      </Text>
    </View>
  );
});

export const HitCard = memo(function HitCard(props: HitProps) {
  const { hit, standing, selected, current, onOpen } = props;
  const { facts, distance, reasons, remarks, spoken } = describeHit(props);
  return (
    <>
      <Touchable label={spoken} testID="artist" className="mx-1.5 mb-4" onPress={() => onOpen(hit)}>
        <Headshot name={hit.stageName} url={hit.photoUrl} className="mb-2 aspect-[4/5] rounded-2xl">
          {(standing || hit.isNew) && (
            <View className="absolute left-1.5 top-2.5 gap-1">
              {hit.isNew && <NewMark />}
              <HistoryBadge standing={standing} />
            </View>
          )}
          {hit.hasReel && <ReelMark />}
          <ActivityMark
            since={formatSince(hit.lastActiveAt)}
            lately={isLatelyActive(hit.lastActiveAt)}
          />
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
        <Remarks remarks={remarks} />
        {mayBeUnder18(hit.age) && (
          <Text variant="label" className="text-waiting">
            {UNDER_18}
          </Text>
        )}
      </Touchable>
      <SelectToggle {...props} className="right-1 -top-0.5" />
    </>
  );
});
