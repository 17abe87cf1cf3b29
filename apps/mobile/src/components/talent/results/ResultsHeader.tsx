import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TalentResults } from '@/hooks/useTalentSearch';
import type { Brief } from '@/services/talent';
import { ActiveFilters } from '../ActiveFilters';
import { CategoryRail } from '../CategoryRail';
import { ReadingNotes } from '../ReadingNotes';
import { RoleBanner } from '../RoleBanner';
import type { SearchControl } from '../useSearchRoute';
import { Toolbar } from './Toolbar';

interface Props extends SearchControl {
  results: TalentResults;
  brief: Brief | undefined;
  gutter: number;
}

/** Everything above the faces. It scrolls away with them. */
export function ResultsHeader({ results: { query, first }, brief, gutter, ...control }: Props) {
  const stale = query.isPlaceholderData;
  const corrections = [...(brief?.corrections ?? []), ...((!stale && first?.corrections) || [])];
  // The faces come first; the rail's counts follow a frame later.
  const facets = useDeferredValue(first?.facets);
  return (
    <View className="px-1.5 pt-1">
      <RoleBanner {...control} />
      <ActiveFilters {...control} />
      <ReadingNotes corrections={corrections} ignored={brief?.ignored} className="py-1" />
      <CategoryRail
        {...control}
        facets={facets}
        stale={stale || facets !== first?.facets}
        gutter={gutter}
      />
      <Toolbar {...control} total={first?.total} updating={stale} />
      {query.isRefetchError && (
        <Notice
          className="mb-3 pr-0"
          message={`These are earlier results. ${query.error.message}`}
          action={
            <Button label="Retry" variant="ghost" size="sm" onPress={() => query.refetch()} />
          }
        />
      )}
    </View>
  );
}
