import type { SearchHit } from '@callboard/contract';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useSavedSearches } from '@/hooks/useSavedSearches';
import { useSearchChips } from '@/hooks/useSearchChips';
import { useSelection } from '@/hooks/useSelection';
import { useStableHandler } from '@/hooks/useStableHandler';
import { useTalentSearch } from '@/hooks/useTalentSearch';
import { artistLink } from '@/lib/talent/links';
import { SearchField } from './field/SearchField';
import { ProfilePane } from './ProfilePane';
import { Results } from './results/Results';
import { ResultsHeader } from './results/ResultsHeader';
import { TalentSelection } from './TalentSelection';
import { useParts } from './useParts';
import { useSearchRoute, type SearchControl } from './useSearchRoute';

/** The side panes' widths, which leave the results two columns of faces at 1024 px. */
const paneWidths = (width: number) => ({
  filters: width < 1400 ? 272 : 304,
  profile: Math.min(460, Math.max(360, Math.round(width * 0.29))),
});

const FiltersButton = memo(function FiltersButton(control: SearchControl & { onEdit: () => void }) {
  const { FilterSheet } = useParts();
  const [open, setOpen] = useState(false);
  const count = useSearchChips()(control.search).length;
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={count ? `Filters, ${count} active` : 'Filters'}
        variant="raised"
        count={count}
        className="h-12 w-12"
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet {...control} onClose={() => setOpen(false)} />}
    </>
  );
});

const SavedSearchesButton = memo(function SavedSearchesButton() {
  const count = useSavedSearches().data?.filter(({ newMatches }) => newMatches > 0).length ?? 0;
  return (
    <IconButton
      icon={Bookmark}
      label={count ? `Saved searches, ${count} with new matches` : 'Saved searches'}
      variant="raised"
      count={count}
      className="h-12 w-12"
      onPress={() => router.push('/saved-searches')}
    />
  );
});

function PendingNotice({
  pending,
  onDismiss,
}: Pick<ReturnType<typeof useSearchRoute>, 'pending'> & { onDismiss: () => void }) {
  if (!pending?.error && !pending?.isPaused) return null;
  const link = { variant: 'ghost', size: 'sm' } as const;
  return (
    <Notice
      className="mx-5 my-1 pr-0"
      message={pending.error?.message ?? 'This search will run when you reconnect.'}
      action={
        <View className="flex-row">
          {pending.error && <Button {...link} label="Retry" onPress={() => pending.refetch()} />}
          <Button {...link} label="Cancel" onPress={onDismiss} />
        </View>
      }
    />
  );
}

export function TalentScreen() {
  const { search, pending, outgoing, brief, setSearch, runSearch, withdraw, ...route } =
    useSearchRoute();
  const results = useTalentSearch(search, !outgoing);
  const stale = outgoing || results.query.isPlaceholderData;
  const { FilterPane } = useParts();
  const { width, split, gutter } = useBreakpoint();
  const panes = paneWidths(width);
  const inset = split ? 20 : gutter;
  const selection = useSelection<SearchHit>();

  const [opened, setOpened] = useState<SearchHit>();
  // A result that a change turns into a near miss gives way to those who fit.
  const nearMisses = (opened && 'lacks' in opened && results.first?.nearMisses) || [];
  const openedAmong = (hits: SearchHit[]) =>
    split
      ? ([...hits, ...nearMisses].find(({ id }) => id === opened?.id) ?? hits.at(0))
      : undefined;
  // New faces come first; the filters and the profile follow a frame later.
  const settledSearch = useDeferredValue(search);
  const inPane = openedAmong(useDeferredValue(results.items));
  const open = useStableHandler((hit: SearchHit) =>
    split ? setOpened(hit) : router.push(artistLink(hit.id, search)),
  );

  return (
    <Screen scroll={false} width="full">
      <View className="flex-1 flex-row">
        {split && (
          <View
            role="region"
            aria-label="Filters"
            className="border-r border-line bg-bar"
            style={{ width: panes.filters }}
          >
            <FilterPane search={settledSearch} onChange={runSearch} onEdit={withdraw} />
          </View>
        )}
        <View className="flex-1">
          <SearchField
            search={search}
            onChange={runSearch}
            briefText={brief?.text}
            onBrief={route.runBrief}
            onCleared={route.forgetBrief}
            actions={
              <>
                <SavedSearchesButton />
                {!split && (
                  <FiltersButton search={settledSearch} onChange={runSearch} onEdit={withdraw} />
                )}
              </>
            }
          >
            <PendingNotice pending={pending} onDismiss={withdraw} />
            <Results
              {...{ search, results, stale }}
              header={
                <ResultsHeader
                  {...{ search, results, brief, stale }}
                  gutter={inset}
                  onChange={setSearch}
                />
              }
              isSelected={selection.has}
              width={split ? width - panes.filters - panes.profile : width}
              gutter={inset}
              currentId={openedAmong(results.items)?.id}
              onChange={setSearch}
              onOpen={open}
              onToggle={selection.toggle}
            />
          </SearchField>
        </View>
        {split && (
          <View
            role="region"
            aria-label="Profile"
            className="border-l border-line"
            style={{ width: panes.profile }}
          >
            {inPane ? (
              <ProfilePane hit={inPane} search={settledSearch} />
            ) : (
              <Text variant="caption" className="m-auto px-10 text-center">
                The artist you choose is shown here.
              </Text>
            )}
          </View>
        )}
      </View>
      <TalentSelection {...{ selection, search, results, stale }} />
    </Screen>
  );
}
