import { useQueries, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { artistQuery, useDistanceOrigin } from '@/hooks/useArtist';
import { findCard } from '@/hooks/useTalentSearch';
import { COMPARE } from '@/lib/talent/links';
import { listOf, readSearch } from '@/lib/talent/search';
import { CompareTable } from './CompareTable';

export function CompareScreen() {
  const route = useLocalSearchParams<{ ids?: string }>();
  const client = useQueryClient();
  const from = readSearch(route);
  const { origin, known } = useDistanceOrigin(from);
  const ids = [...new Set(listOf(String(route.ids ?? '')))].slice(0, COMPARE.max);
  const queries = useQueries({
    queries: ids.map((id) => ({ ...artistQuery(client, id, origin), enabled: known })),
  });
  const columns = queries.map((query, index) => ({
    id: ids[index],
    query,
    artist: query.data === undefined ? findCard(client, ids[index], origin) : query.data,
  }));
  const remove = (id: string) =>
    router.setParams({ ids: ids.filter((other) => other !== id).join() });

  return (
    <Screen title="Compare" back="/talent" scroll={false} width="page">
      {ids.length < COMPARE.min ? (
        <EmptyState
          icon={Columns2}
          title="Choose two to four artists"
          message="Tick them in the search results, then tap Compare."
        >
          <Button label="Search talent" onPress={() => router.dismissTo('/talent')} />
        </EmptyState>
      ) : (
        <CompareTable
          {...{ columns, origin, from }}
          onRemove={ids.length > COMPARE.min ? remove : undefined}
        />
      )}
    </Screen>
  );
}
