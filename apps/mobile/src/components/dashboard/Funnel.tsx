import { LIVE_STAGES, type StageCounts } from '@callboard/contract';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';
import { pipelineLink, stageFill, stageName } from '@/components/stage/stages';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';

interface Part {
  label: string;
  count: number;
  fill: string;
  href: Href;
}

/** A bar in parts, over a figure for each that opens its records. `of` names the whole. */
export function Breakdown({ parts, of }: { parts: Part[]; of: string }) {
  const filled = parts.filter(({ count }) => count > 0);
  const wraps = parts.length > 5;
  return (
    <View>
      <View
        className={cn(
          'h-2 flex-row gap-0.5 overflow-hidden rounded-full',
          filled.length === 0 && 'bg-raised',
        )}
      >
        {filled.map(({ label, count, fill }) => (
          <View key={label} className={cn('min-w-1', fill)} style={{ flexGrow: count }} />
        ))}
      </View>
      <View className={cn('flex-row flex-wrap', !wraps && 'justify-between')}>
        {parts.map(({ label, count, fill, href }) => (
          <Touchable
            key={label}
            label={`${label}, ${formatCount(count)}: ${of}`}
            className={cn('min-h-11 min-w-11 pt-2.5', wraps && 'w-1/4')}
            onPress={() => router.push(href)}
          >
            <View className="flex-row items-center gap-1">
              <View className={cn('h-1.5 w-1.5 rounded-full', fill)} />
              <Text variant="strong" className={cn(count === 0 && 'text-muted')}>
                {formatCount(count)}
              </Text>
            </View>
            <Text variant="caption" className="text-[11px] leading-4">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** The later stages take room only once someone has reached them. */
const ALWAYS_SHOWN = LIVE_STAGES.indexOf('auditioned');

export function Funnel({
  counts,
  of,
  callId,
}: {
  counts: StageCounts;
  of: string;
  callId?: string;
}) {
  const parts = LIVE_STAGES.filter((stage, at) => at < ALWAYS_SHOWN || counts[stage] > 0).map(
    (stage) => ({
      label: stageName(stage),
      count: counts[stage],
      fill: stageFill(stage),
      href: pipelineLink(callId ? { callId, stage } : { stage }),
    }),
  );
  return <Breakdown parts={parts} of={of} />;
}
