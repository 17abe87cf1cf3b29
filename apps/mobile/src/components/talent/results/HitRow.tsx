import { mayBeUnder18 } from '@callboard/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { HistoryBadge } from '@/components/stage/History';
import { CardButton } from '@/components/ui/Card';
import { Headshot } from '@/components/ui/Headshot';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { dotted, formatActive, UNDER_18 } from '@/lib/talent/labels';
import {
  describeHit,
  NewMark,
  ReelMark,
  Remarks,
  SelectToggle,
  Whereabouts,
  type HitProps,
} from './hit';

/** At the least: the photo and the gaps. */
export const ROW_HEIGHT = 164;

/** A line of names, with those that the search asked for first and lit. */
function Listed({ names, matched }: { names: string[]; matched: string[] }) {
  if (names.length === 0) return null;
  const others = names.filter((name) => !matched.includes(name));
  return (
    <Text variant="caption" numberOfLines={1} className="text-ink/80">
      <Text variant="label" className="text-accent-soft">
        {matched.join(', ')}
      </Text>
      {matched.length > 0 && others.length > 0 && ', '}
      {others.join(', ')}
    </Text>
  );
}

export const HitRow = memo(function HitRow(props: HitProps) {
  const { hit, standing, selected, current, categoryName, languageName, onOpen } = props;
  const { facts, distance, remarks, spoken } = describeHit(props);
  return (
    <View className="px-1.5 pb-2.5">
      <CardButton
        label={spoken}
        testID="artist"
        className={cn(
          'flex-row gap-3 p-2',
          current && 'border-white/60',
          selected && 'border-accent',
        )}
        onPress={() => onOpen(hit)}
      >
        <Headshot name={hit.stageName} url={hit.photoUrl} className="min-h-[136px] w-[104px]">
          {hit.hasReel && <ReelMark />}
        </Headshot>
        <View className="flex-1 justify-between gap-1.5 py-0.5">
          <View className="pr-8">
            <Text variant="strong" numberOfLines={1}>
              {hit.stageName}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {dotted(...hit.categories.map(categoryName))}
            </Text>
          </View>
          <View>
            <Text variant="caption" numberOfLines={1} className="text-ink/80">
              {facts}
            </Text>
            <Listed names={hit.skills} matched={hit.matched.skills} />
            <Listed
              names={hit.languages.map(languageName)}
              matched={hit.matched.languages.map(languageName)}
            />
            <Remarks remarks={remarks} />
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pr-1">
            <Whereabouts city={hit.city} distance={distance} />
            <Text variant="caption">{formatActive(hit.lastActiveAt)}</Text>
            {hit.isNew && <NewMark />}
            <HistoryBadge standing={standing} />
            {mayBeUnder18(hit.age) && (
              <Text variant="label" className="text-waiting">
                {UNDER_18}
              </Text>
            )}
          </View>
        </View>
      </CardButton>
      <SelectToggle {...props} className="right-1.5 top-0" />
    </View>
  );
});
