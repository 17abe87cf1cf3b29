import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ApiError } from '@/services/api';
import { DetailScreen } from './ListDetail';

interface Props<T> {
  query: UseQueryResult<T>;
  /** What the record is called, such as "Invite". */
  title: string;
  back: Href;
  children: (record: T) => ReactNode;
}

/** A record's screen once it has loaded; until then, a screen that says why not. */
export function Loaded<T>({ query, title, back, children }: Props<T>) {
  const removed = query.error instanceof ApiError && query.error.status === 404;
  if (query.data !== undefined && !removed) return children(query.data);
  return (
    <DetailScreen title={title} back={back}>
      <QueryState
        query={query}
        missing={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={`This ${title.toLowerCase()} was removed`}
            message="There is nothing left to open here."
          />
        }
      >
        {() => null}
      </QueryState>
    </DetailScreen>
  );
}
