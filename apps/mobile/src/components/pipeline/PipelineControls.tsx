import { PIPELINE_SORTS, RATINGS, type PipelineSort, type StageCounts } from '@callboard/contract';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useState } from 'react';
import { View } from 'react-native';
import { countIn, OUT } from '@/components/stage/groups';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { OptionSheet, type Option } from '@/components/ui/ChoiceField';
import { useAllCalls } from '@/hooks/useCalls';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { useAllProjects } from '@/hooks/useProjects';
import { StageChips } from './StageChips';

const RATING_FILTERS = [
  { value: undefined, label: 'Any rating' },
  ...RATINGS.map((value) => ({ value, label: RATING_LOOKS[value].label })),
  { value: 'yes,maybe', label: 'Yes or Maybe' },
  { value: 'none', label: 'Not rated' },
];

const SORT_NAMES: Record<PipelineSort, string> = {
  activity: 'Latest activity',
  waiting: 'Longest waiting',
  distance: 'Distance',
  name: 'Name',
  votes: 'Votes',
};

interface MenuProps<Value> {
  title: string;
  icon: LucideIcon;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function MenuChip<Value>({ title, icon, ...choice }: MenuProps<Value>) {
  const [open, setOpen] = useState(false);
  const label = choice.options.find(({ value }) => value === choice.value)?.label ?? title;
  return (
    <View className="max-w-[220px]">
      <Chip icon={icon} label={label} spoken={`${title}: ${label}`} onPress={() => setOpen(true)} />
      <OptionSheet {...choice} {...{ open, title }} onClose={() => setOpen(false)} />
    </View>
  );
}

interface Props {
  filters: PipelineFilters;
  counts: StageCounts | undefined;
  /** Columns name the live stages themselves. */
  inColumns: boolean;
  onChange: (change: PipelineFilters) => void;
}

export function PipelineControls({ filters, counts, inColumns, onChange }: Props) {
  const { projectId, callId, stage, rating, sort = 'activity' } = filters;
  const projects = (useAllProjects().data ?? []).filter(({ status }) => status !== 'archived');
  const calls = (useAllCalls().data ?? []).filter((call) =>
    projectId ? call.projectId === projectId : projects.some(({ id }) => id === call.projectId),
  );
  return (
    <>
      <View className="px-5 md:px-10">
        <ChipRow scroll>
          <MenuChip
            title="Call"
            icon={Megaphone}
            value={callId}
            options={[
              { value: undefined, label: 'All calls' },
              ...calls.map((call) => ({
                value: call.id,
                label: call.title,
                detail: call.projectTitle,
              })),
            ]}
            onChange={(id) => onChange({ callId: id })}
          />
          <MenuChip
            title="Rating"
            icon={ThumbsUp}
            value={rating}
            options={RATING_FILTERS}
            onChange={(value) => onChange({ rating: value })}
          />
          <MenuChip
            title="Project"
            icon={Clapperboard}
            value={projectId}
            options={[
              { value: undefined, label: 'All projects' },
              ...projects.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            onChange={(id) => onChange({ projectId: id, callId: undefined })}
          />
          <MenuChip
            title="Sort"
            icon={ArrowUpDown}
            value={sort}
            options={PIPELINE_SORTS.map((value) => ({ value, label: SORT_NAMES[value] }))}
            onChange={(value) => onChange({ sort: value })}
          />
          {inColumns && counts && (
            <Chip
              label={OUT.name}
              count={countIn(OUT, counts)}
              onPress={() => onChange({ stage: OUT.stages.join() })}
            />
          )}
        </ChipRow>
      </View>
      {!inColumns && <StageChips stage={stage} counts={counts} />}
    </>
  );
}
