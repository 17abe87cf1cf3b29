import { STAGES, type PipelineBoard, type PipelineRow, type Stage } from '@callboard/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ScrollView, View } from 'react-native';
import { stageFill, stageName } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { Selection } from '@/hooks/useSelection';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme';
import { PipelineCard } from './PipelineCard';

interface Props extends PipelineBoard {
  selection: Selection<PipelineRow>;
  onOpenStage: (stage: Stage) => void;
}

export function Board({ items, counts, selection, onOpenStage }: Props) {
  const { gutter } = useBreakpoint();
  return (
    <ScrollView
      horizontal
      contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: 12, gap: 12 }}
    >
      {STAGES.map((stage) => {
        const rows = items.filter((row) => row.stage === stage);
        const total = formatCount(counts[stage]);
        return (
          <View
            key={stage}
            role="region"
            aria-label={stageName(stage)}
            className={rows.length > 0 ? 'w-[236px]' : 'w-36'}
          >
            <View className={cn('h-1 rounded-full', stageFill(stage))} />
            <Touchable
              label={`${stageName(stage)}, ${total}`}
              className="min-h-11 flex-row items-center gap-2"
              onPress={() => onOpenStage(stage)}
            >
              <Text variant="heading" role="none" className="text-[15px]">
                {stageName(stage)}
              </Text>
              <Text variant="caption">{total}</Text>
              <ChevronRight size={14} color={colors.muted} />
            </Touchable>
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
