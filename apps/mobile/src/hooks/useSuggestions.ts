import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Search } from '@/lib/talent/search';
import { countWithin, fetchSuggestions, readBrief } from '@/services/talent';

export type { Brief } from '@/services/talent';

const briefQuery = (text: string) =>
  queryOptions({ queryKey: ['talent', 'brief', text], queryFn: () => readBrief(text) });

export const useBrief = (text: string) => useQuery({ ...briefQuery(text), enabled: text !== '' });

/** What the text typed so far means as a brief. Until that is known, the last reading stands in. */
export const useBriefPreview = (text: string) =>
  useQuery({ ...briefQuery(text), enabled: text !== '', placeholderData: keepPreviousData }).data;

/** What the text typed so far might be the start of. */
export function useSuggestions(text: string, within: Search) {
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: ['talent', 'suggestions', text, within],
    queryFn: ({ signal }) => fetchSuggestions(client, text, within, signal),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
  return text === '' ? undefined : data;
}

export function useCountsWithin(search: Search, enabled: boolean) {
  const client = useQueryClient();
  return useQuery({
    queryKey: ['talent', 'counts', search],
    queryFn: ({ signal }) => countWithin(client, search, signal),
    enabled,
  }).data;
}
