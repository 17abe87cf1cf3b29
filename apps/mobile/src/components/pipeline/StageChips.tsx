import type { StageCounts } from '@callboard/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { countIn, groupOf, STAGE_GROUPS } from '@/components/stage/groups';
import { stageName, totalOf } from '@/components/stage/stages';
import { FilterChips } from '@/components/ui/FilterChips';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';

interface TabProps {
  name: string;
  stage: string | undefined;
  count: number | undefined;
  isOpen: boolean;
}

function GroupTab({ name, stage, count, isOpen }: TabProps) {
  const figure = count === undefined ? undefined : formatCount(count);
  return (
    <Touchable
      role="radio"
      aria-checked={isOpen}
      label={figure ? `${name}, ${figure}` : name}
      className="min-w-11 grow items-center px-0.5 pt-1.5 md:grow-0 md:px-5"
      onPress={() => router.setParams({ stage })}
    >
      <Text variant="strong" className={cn(isOpen ? 'text-accent' : !count && 'text-muted')}>
        {figure ?? '–'}
      </Text>
      <Text
        variant="caption"
        className={cn('text-[11px] leading-4 md:text-[13px]', isOpen && 'text-accent')}
      >
        {name}
      </Text>
      <View className={cn('mt-1.5 h-[3px] w-8 rounded-full', isOpen && 'bg-accent')} />
    </Touchable>
  );
}

interface Props {
  stage: string | undefined;
  counts: StageCounts | undefined;
}

/** Every group and its count at a glance, and under them the stages of the one that is open. */
export function StageChips({ stage, counts }: Props) {
  const open = groupOf(stage);
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Stage"
        className="mb-1 flex-row flex-wrap border-b border-line px-2 md:mx-10 md:px-0"
      >
        <GroupTab name="All" stage={undefined} count={counts && totalOf(counts)} isOpen={!stage} />
        {STAGE_GROUPS.map((group) => (
          <GroupTab
            key={group.name}
            name={group.name}
            stage={group.stages.join()}
            count={counts && countIn(group, counts)}
            isOpen={group === open}
          />
        ))}
      </View>
      {open && open.stages.length > 1 && (
        <FilterChips
          label={open.name}
          param="stage"
          value={stage}
          filters={open.stages.map((value) => ({
            value,
            label: stageName(value),
            count: counts?.[value],
          }))}
        />
      )}
    </>
  );
}
