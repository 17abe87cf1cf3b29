import { type StageCounts } from '@callboard/contract';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';
import { countIn, LIVE_GROUPS } from '@/components/stage/groups';
import { pipelineLink } from '@/components/stage/stages';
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
      <View className="flex-row flex-wrap justify-between">
        {parts.map(({ label, count, fill, href }) => (
          <Touchable
            key={label}
            label={`${label}, ${formatCount(count)}: ${of}`}
            className="min-h-11 min-w-11 pt-2.5"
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

export function Funnel({
  counts,
  of,
  callId,
}: {
  counts: StageCounts;
  of: string;
  callId?: string;
}) {
  const parts = LIVE_GROUPS.map((group) => ({
    label: group.name,
    count: countIn(group, counts),
    fill: group.fill,
    href: pipelineLink({ ...(callId && { callId }), stage: group.stages.join() }),
  }));
  return <Breakdown parts={parts} of={of} />;
}
