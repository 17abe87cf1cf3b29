import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import type { Brief } from '@/hooks/useSuggestions';
import type { TalentResults } from '@/hooks/useTalentSearch';
import { plural } from '@/lib/format';
import { ActiveFilters } from '../ActiveFilters';
import { CategoryRail } from '../CategoryRail';
import { ReadAsRoles } from '../ReadAsRoles';
import { ReadingNotes } from '../ReadingNotes';
import { RoleBanner } from '../RoleBanner';
import type { SearchControl } from '../useSearchRoute';
import { NewMatchesBar } from './NewMatchesBar';
import { Toolbar } from './Toolbar';

interface Props extends SearchControl {
  results: TalentResults;
  brief: Brief | undefined;
  /** The results are still the last search's. */
  stale: boolean;
  gutter: number;
}

/** Everything above the faces. It scrolls away with them. */
export function ResultsHeader({
  results: { query, first },
  brief,
  stale,
  gutter,
  ...control
}: Props) {
  const corrections = [...(brief?.corrections ?? []), ...((!stale && first?.corrections) || [])];
  // The faces come first; the rail and the toolbar follow a frame later.
  const { search, onChange } = control;
  const facets = first?.facets;
  const settled = useDeferredValue(
    useMemo(() => ({ search, facets, stale }), [search, facets, stale]),
  );
  const wraps = useLargeText();
  return (
    <View className="px-1.5 pt-1">
      <RoleBanner {...control} />
      <ActiveFilters
        {...control}
        evidence={brief?.evidence}
        liked={first?.like?.id === search.like ? first?.like?.stageName : undefined}
      />
      {brief && <ReadAsRoles text={brief.text} roleCount={brief.roleCount} />}
      <NewMatchesBar {...control} count={first?.newTotal} />
      <ReadingNotes corrections={corrections} ignored={brief?.ignored} className="py-1" />
      <CategoryRail {...settled} onChange={onChange} gutter={gutter} />
      <View className={`-mr-2.5 flex-row items-center ${wraps ? 'flex-wrap' : ''}`}>
        <Text variant="label" role="status" testID="total" className="shrink-0 text-[14px]">
          {stale ? 'Searching' : first ? plural(first.total, 'artist') : 'Artists'}
        </Text>
        <Toolbar search={settled.search} onChange={onChange} updating={settled.stale} />
      </View>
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
