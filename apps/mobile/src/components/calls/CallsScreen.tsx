import { CALL_STATUSES, callQuery } from '@callboard/contract';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips, statusFilters } from '@/components/ui/FilterChips';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useCalls } from '@/hooks/useCalls';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { CallCard } from './CallCard';
import { CallDetail } from './CallDetail';

export function CallsScreen() {
  const filters = useRouteFilters(callQuery);
  const { status } = filters;
  const list = useCalls(filters);
  const scope = useScopeTitle(filters);
  const { selectedId, open } = usePane(({ id }) => `/calls/${id}`, list.items.at(0));
  return (
    <ListDetail detail={selectedId && <CallDetail key={selectedId} id={selectedId} />}>
      <Screen eyebrow={scope} title="Casting calls" back="/dashboard" scroll={false}>
        <FilterChips
          label="Status"
          param="status"
          value={status}
          filters={statusFilters(CALL_STATUSES)}
        />
        <PagedList
          list={list}
          renderItem={({ item }) => (
            <CallCard
              withProject
              call={item}
              selected={item.id === selectedId}
              onPress={() => open(item)}
            />
          )}
          empty={
            <EmptyState
              icon={Megaphone}
              title={status ? `No ${status} calls` : 'No casting calls yet'}
              message="Open a project to write and publish a call for a role."
            >
              <Button label="Go to projects" onPress={() => router.navigate('/projects')} />
            </EmptyState>
          }
        />
      </Screen>
    </ListDetail>
  );
}
