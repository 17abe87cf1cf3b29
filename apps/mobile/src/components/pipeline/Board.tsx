import { STAGES, type PipelineBoard, type PipelineRow, type Stage } from '@callboard/contract';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { Selection } from '@/hooks/useSelection';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { PipelineCard } from './PipelineCard';
import { stageFill, stageName } from './stages';

interface Props extends PipelineBoard {
  selection: Selection<PipelineRow>;
  onOpenStage: (stage: Stage) => void;
}

export function Board({ items, counts, selection, onOpenStage }: Props) {
  const { gutter } = useBreakpoint();
  return (
    <ScrollView horizontal contentContainerStyle={{ paddingHorizontal: gutter, gap: 12 }}>
      {STAGES.map((stage) => {
        const rows = items.filter((row) => row.stage === stage);
        const total = formatCount(counts[stage]);
        return (
          <View
            key={stage}
            role="region"
            aria-label={stageName(stage)}
            className={rows.length > 0 ? 'w-[264px]' : 'w-36'}
          >
            <View className={cn('h-1 rounded-full', stageFill(stage))} />
            <View className="flex-row items-baseline gap-2 py-2.5">
              <Text variant="heading" className="text-[15px]">
                {stageName(stage)}
              </Text>
              <Text variant="caption">{total}</Text>
            </View>
            <ScrollView style={{ flex: 1 }} contentContainerStyle={{ gap: 8, paddingBottom: 24 }}>
              {rows.map((row) => (
                <PipelineCard
                  key={row.id}
                  inColumn
                  row={row}
                  selected={selection.has(row.id)}
                  onToggle={selection.toggle}
                />
              ))}
              {rows.length === 0 && <Text variant="caption">Nobody here</Text>}
              {counts[stage] > rows.length && (
                <Button
                  label={`Show all ${total}`}
                  spoken={`Show all ${total} ${stage}`}
                  variant="secondary"
                  size="sm"
                  onPress={() => onOpenStage(stage)}
                />
              )}
            </ScrollView>
          </View>
        );
      })}
    </ScrollView>
  );
}
