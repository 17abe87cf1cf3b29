import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useOpenCalls } from '@/hooks/useDashboard';
import { CallCard } from './CallCard';
import { NoOpenCalls } from './OpenCalls';

export function OpenCallsScreen() {
  return (
    <Screen
      title="Open calls"
      eyebrow="Closing soonest first"
      back="/dashboard"
      width="form"
      scroll={false}
    >
      <PagedList
        list={useOpenCalls()}
        renderItem={({ item }) => <CallCard call={item} />}
        empty={<NoOpenCalls />}
      />
    </Screen>
  );
}
