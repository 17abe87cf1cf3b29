import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { isNotFound } from '@/lib/api-error';
import { EmptyState } from './EmptyState';
import { DetailScreen } from './ListDetail';
import { QueryState } from './QueryState';

interface Props<T> {
  query: UseQueryResult<T>;
  /** What the record is called, such as "Invite". */
  title: string;
  back: Href;
  children: (record: T) => ReactNode;
}

/** A record's screen once it has loaded; until then, a screen that says why not. */
export function Loaded<T>({ query, title, back, children }: Props<T>) {
  if (query.data !== undefined && !isNotFound(query.error)) return children(query.data);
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
