import type { PipelineBoard, PipelineRow, Stage } from '@callboard/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ScrollView, View } from 'react-native';
import { countIn, LIVE_GROUPS, type StageGroup } from '@/components/stage/groups';
import { stageName } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { Selection } from '@/hooks/useSelection';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme';
import { PipelineCard } from './PipelineCard';

const GAP = 12;
const NARROWEST = 228;

interface Props extends PipelineBoard {
  selection: Selection<PipelineRow>;
  /** Takes one stage, or several joined by commas. */
  onOpenStage: (stage: string) => void;
}

function Pile({ stage, named, ...board }: Props & { stage: Stage; named: boolean }) {
  const { items, counts, selection, onOpenStage } = board;
  const rows = items.filter((row) => row.stage === stage);
  const total = formatCount(counts[stage]);
  return (
    <View className="gap-2">
      {named && (
        <Text variant="eyebrow" className="pt-1">
          {stageName(stage)} · {total}
        </Text>
      )}
      {rows.map((row) => (
        <PipelineCard
          key={row.id}
          inColumn
          row={row}
          selected={selection.has(row.id)}
          onToggle={selection.toggle}
        />
      ))}
      {counts[stage] > rows.length && (
        <Button
          label={`Show all ${total}`}
          spoken={`Show all ${total} ${stage}`}
          variant="secondary"
          size="sm"
          onPress={() => onOpenStage(stage)}
        />
      )}
    </View>
  );
}

function Column({ group, width, ...board }: Props & { group: StageGroup; width: number }) {
  const { name, stages, fill } = group;
  const total = formatCount(countIn(group, board.counts));
  // Those who are furthest along are nearest to a decision.
  const filled = stages.filter((stage) => board.counts[stage] > 0).reverse();
  return (
    <View role="region" aria-label={name} style={{ width }}>
      <View className={cn('h-1 rounded-full', fill)} />
      <Touchable
        label={`${name}, ${total}`}
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => board.onOpenStage(stages.join())}
      >
        <Text variant="heading" role="none" className="text-[15px]">
          {name}
        </Text>
        <Text variant="caption">{total}</Text>
        <ChevronRight size={14} color={colors.muted} />
      </Touchable>
      <ScrollView style={{ flex: 1 }} contentContainerStyle={{ gap: 8, paddingBottom: 24 }}>
        {filled.map((stage) => (
          <Pile key={stage} stage={stage} named={stages.length > 1} {...board} />
        ))}
        {filled.length === 0 && <Text variant="caption">Nobody here</Text>}
      </ScrollView>
    </View>
  );
}

/** A column for each group of live stages. */
export function Board(board: Props) {
  const { gutter, width } = useBreakpoint();
  const share = Math.floor((width - 2 * gutter + GAP) / LIVE_GROUPS.length) - GAP;
  return (
    <ScrollView
      horizontal
      contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: 12, gap: GAP }}
    >
      {LIVE_GROUPS.map((group) => (
        <Column key={group.name} group={group} width={Math.max(NARROWEST, share)} {...board} />
      ))}
    </ScrollView>
  );
}
