import type { OpenCall } from '@callboard/contract';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { CallCard } from './CallCard';

const GAP = 12;
/** How much of the next card shows, to say that there is one. */
const PEEK = 24;

export function NoOpenCalls() {
  return (
    <EmptyState
      icon={Megaphone}
      title="No open calls"
      message="Publish a casting call, and follow it here from applications to auditions."
    >
      <Button
        label="Go to projects"
        variant="secondary"
        onPress={() => router.navigate('/projects')}
      />
    </EmptyState>
  );
}

/** Two abreast when wide; on a phone, a row to swipe through. */
export function OpenCalls({ calls }: { calls: OpenCall[] }) {
  const { wide, width, gutter } = useBreakpoint();
  if (calls.length === 0) {
    return (
      <Card className="py-0">
        <NoOpenCalls />
      </Card>
    );
  }
  if (wide || calls.length === 1) {
    return (
      <View className="flex-row flex-wrap gap-4">
        {calls.map((call) => (
          <CallCard key={call.id} call={call} className="shrink grow basis-[310px]" />
        ))}
      </View>
    );
  }
  const cardWidth = width - 2 * gutter - PEEK;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + GAP}
      decelerationRate="fast"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter, gap: GAP }}
    >
      {calls.map((call) => (
        <CallCard key={call.id} call={call} style={{ width: cardWidth }} />
      ))}
    </ScrollView>
  );
}
