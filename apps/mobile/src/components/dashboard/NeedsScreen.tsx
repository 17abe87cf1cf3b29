import { NEED_KINDS, needsQuery } from '@callboard/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import { totalOf } from '@/components/stage/stages';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useNeeds } from '@/hooks/useDashboard';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { NeedRow, NEEDS } from './NeedRow';

const Line = () => <View className="h-px bg-line" />;

export function NeedsScreen() {
  const { kind } = useRouteFilters(needsQuery);
  const list = useNeeds(kind);
  const counts = list.first?.counts;
  const filters = [
    { value: undefined, label: 'All', count: counts && totalOf(counts) },
    ...NEED_KINDS.filter((each) => counts?.[each] || each === kind).map((value) => ({
      value,
      label: NEEDS[value].group,
      count: counts?.[value],
    })),
  ];
  return (
    <Screen title="Needs you" back="/dashboard" scroll={false}>
      <FilterChips label="Kind" param="kind" value={kind} filters={filters} />
      <PagedList
        list={list}
        ItemSeparatorComponent={Line}
        renderItem={({ item }) => <NeedRow need={item} />}
        empty={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title="All caught up"
            message="Replies, acceptances and deadlines appear here as they come."
          />
        }
      />
    </Screen>
  );
}
