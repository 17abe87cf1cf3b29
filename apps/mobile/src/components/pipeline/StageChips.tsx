import type { StageCounts } from '@callboard/contract';
import { countIn, groupOf, STAGE_GROUPS } from '@/components/stage/groups';
import { stageName, totalOf } from '@/components/stage/stages';
import { FilterChips } from '@/components/ui/FilterChips';

interface Props {
  stage: string | undefined;
  counts: StageCounts | undefined;
}

/** Six groups, and under them the stages of the one that is open. */
export function StageChips({ stage, counts }: Props) {
  const open = groupOf(stage);
  return (
    <>
      <FilterChips
        label="Stage"
        param="stage"
        value={open?.stages.join() ?? stage}
        filters={[
          { value: undefined, label: 'All', count: counts && totalOf(counts) },
          ...STAGE_GROUPS.map((group) => ({
            value: group.stages.join(),
            label: group.name,
            count: counts && countIn(group, counts),
          })),
        ]}
      />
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
