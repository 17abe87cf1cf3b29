import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors } from '@/theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { QueryState } from './QueryState';
import { Spinner } from './Skeleton';

interface Props<T> extends Omit<FlashListProps<T>, 'data'> {
  /** What `usePagedQuery` returns. `items` may be replaced, to add day headings for example. */
  list: { query: UseInfiniteQueryResult<unknown>; items: T[] };
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Follows the last row. */
  after?: ReactNode;
  ref?: Ref<FlashListRef<T>>;
}

const RowGap = () => <View className="h-3" />;

/** An endless list with its states, padded by the screen's gutters. */
export function PagedList<T extends { id: string }>({
  list: { query, items },
  empty,
  skeleton,
  after,
  contentContainerStyle,
  ...props
}: Props<T>) {
  const { gutter } = useBreakpoint();
  const [pulled, setPulled] = useState(false);
  const refresh = () => {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const footer = query.isFetchNextPageError ? (
    <Notice
      className="mt-3 pr-0"
      message={query.error.message}
      action={
        <Button
          label="Load more"
          variant="ghost"
          size="sm"
          loading={query.isFetching}
          onPress={loadMore}
        />
      }
    />
  ) : (
    query.isFetchingNextPage && <Spinner />
  );
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={RowGap}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        <>
          {footer}
          {after}
        </>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      // Otherwise a row that arrives at the top is kept out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={pulled && !query.isPaused}
          onRefresh={refresh}
          tintColor={colors.accent}
        />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: 24,
        ...contentContainerStyle,
      }}
      {...props}
    />
  );
}
