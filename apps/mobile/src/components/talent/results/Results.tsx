import type { SearchHit } from '@callboard/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { leadStanding } from '@/components/stage/History';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useArtistHistory } from '@/hooks/useArtistHistory';
import { useCategoryName, useLanguageName } from '@/hooks/useReference';
import type { TalentResults } from '@/hooks/useTalentSearch';
import { NoLocation } from '@/lib/talent/no-location';
import { useParts } from '../useParts';
import type { SearchControl } from '../useSearchRoute';
import { ChooseCity } from './ChooseCity';
import type { HitProps } from './hit';
import { cardHeight, HitCard } from './HitCard';
import { HitRow, ROW_HEIGHT } from './HitRow';
import { NearMisses } from './NearMisses';
import { useFacesFirst } from './useFacesFirst';

const CARD_WIDTH = 168;
/** Each card carries half of the gap to its neighbour. */
const HALF_GAP = 6;

function GridSkeleton({ columns }: { columns: number }) {
  return [0, 1].map((row) => (
    <View key={row} className="flex-row">
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} className="flex-1 gap-2 px-1.5 pb-5">
          <Skeleton className="aspect-[4/5] rounded-2xl" />
          <Skeleton className="h-4 w-2/3" />
          <Skeleton className="h-3 w-5/6" />
        </View>
      ))}
    </View>
  ));
}

interface Props extends SearchControl, Pick<HitProps, 'onOpen' | 'onToggle'> {
  results: TalentResults;
  /** The results are still the last search's. */
  stale: boolean;
  header: ReactElement;
  width: number;
  gutter: number;
  currentId: string | undefined;
  isSelected: (id: string) => boolean;
}

export function Results({ width, currentId, isSelected, onOpen, onToggle, ...props }: Props) {
  const { results, stale, header, search, onChange, gutter } = props;
  const { NoResults } = useParts();
  const { error } = results.query;
  const list = useRef<FlashListRef<SearchHit>>(null);
  const categoryName = useCategoryName();
  const languageName = useLanguageName();
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  const room = width - 2 * (gutter - HALF_GAP);
  const columns = search.view ? 1 : Math.max(2, Math.floor(room / CARD_WIDTH));
  const Hit = search.view ? HitRow : HitCard;

  const rowHeight = search.view ? ROW_HEIGHT : cardHeight(room / columns);
  const { items, settled } = useFacesFirst(results.items, columns, rowHeight);
  const misses = results.first?.nearMisses ?? [];
  const history = useArtistHistory([...settled, ...misses].map(({ id }) => id));
  const { callId } = search;
  const renderItem = useCallback(
    ({ item }: { item: SearchHit }) => (
      <View aria-busy={stale} className={stale ? 'opacity-25' : 'opacity-100'}>
        <Hit
          hit={item}
          selected={isSelected(item.id)}
          standing={leadStanding(history.get(item.id), callId)}
          current={item.id === currentId}
          {...{ categoryName, languageName, onOpen, onToggle }}
        />
      </View>
    ),
    [
      Hit,
      stale,
      isSelected,
      history,
      callId,
      currentId,
      categoryName,
      languageName,
      onOpen,
      onToggle,
    ],
  );
  const skeleton = search.view ? <SkeletonRows /> : <GridSkeleton columns={columns} />;
  return (
    <PagedList
      // The list keeps its measurements, which another layout makes wrong.
      key={columns}
      ref={list}
      testID="results"
      list={{ query: results.query, items }}
      numColumns={columns}
      // By position, so that new results redraw the cards on screen instead of replacing them.
      keyExtractor={(_hit, index) => String(index)}
      ItemSeparatorComponent={null}
      {...(error instanceof NoLocation && {
        ListEmptyComponent: (
          <ChooseCity search={search} onChange={onChange} reason={error.message} />
        ),
      })}
      ListHeaderComponent={header}
      drawDistance={250}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingHorizontal: gutter - HALF_GAP }}
      skeleton={skeleton}
      after={<NearMisses {...{ misses, columns }} draw={(item) => renderItem({ item })} />}
      empty={
        stale ? (
          skeleton
        ) : (
          <View className="px-1.5">
            <NoResults search={search} onChange={onChange} looser={results.first?.looser ?? []} />
          </View>
        )
      }
      renderItem={renderItem}
    />
  );
}
