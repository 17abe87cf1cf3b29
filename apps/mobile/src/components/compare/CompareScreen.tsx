import { router, useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useArtists } from '@/hooks/useArtist';
import { COMPARE, COMPARED, comparing } from '@/lib/talent/links';
import { readSearch } from '@/lib/talent/search';
import { CompareTable } from './CompareTable';

export function CompareScreen() {
  const route = useLocalSearchParams<Record<string, string>>();
  const from = readSearch(route);
  const ids = [...new Set(COMPARED.map((name) => route[name]).filter(Boolean))];
  const { artists: columns, origin } = useArtists(ids, from);
  const remove = (id: string) => router.setParams(comparing(ids.filter((other) => other !== id)));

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
