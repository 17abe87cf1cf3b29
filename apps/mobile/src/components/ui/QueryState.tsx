import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { isNotFound, isRefusal } from '@/lib/api-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows, Spinner } from './Skeleton';

type Query<T> = Pick<UseQueryResult<T>, 'error' | 'isPaused' | 'isFetching'> & {
  data: T | undefined;
  refetch: () => unknown;
};

interface Props<T> {
  query: Query<T>;
  skeleton?: ReactNode;
  /** Shown on a 404, even when an older copy is cached. */
  missing?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Shows a query's data, cached data included, or else why there is none. */
export function QueryState<T>({ query, skeleton = <SkeletonRows />, missing, children }: Props<T>) {
  const { data, error } = query;
  if (error && isNotFound(error)) {
    return (
      missing ?? (
        <EmptyState icon={SearchX} tone="neutral" title="Not found" message={error.message} />
      )
    );
  }
  if (data !== undefined) return children(data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="Not saved on this device"
        message="This will load as soon as you reconnect."
      />
    );
  }
  if (isRefusal(error) && error.code === 'quota_reached') {
    return (
      <EmptyState
        icon={Hourglass}
        tone="waiting"
        title="Today’s limit is reached"
        message={error.message}
      />
    );
  }
  if (error) {
    return (
      <EmptyState icon={CircleAlert} tone="danger" title="This didn’t load" message={error.message}>
        <Button
          label="Try again"
          variant="secondary"
          loading={query.isFetching}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {skeleton}
      <Spinner />
    </>
  );
}
