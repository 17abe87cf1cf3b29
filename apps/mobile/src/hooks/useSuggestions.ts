import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Search } from '@/lib/talent/search';
import { fetchSuggestions, readBrief } from '@/services/talent';

export type { Brief } from '@/services/talent';

const briefQuery = (text: string) =>
  queryOptions({ queryKey: ['talent', 'brief', text], queryFn: () => readBrief(text) });

export const useBrief = (text: string) => useQuery({ ...briefQuery(text), enabled: text !== '' });

/** What the text typed so far means as a brief, and what it might be the start of. */
export function useSuggestions(text: string, within: Search) {
  const client = useQueryClient();
  const whileTyping = { enabled: text !== '', placeholderData: keepPreviousData };
  const brief = useQuery({ ...briefQuery(text), ...whileTyping });
  const suggestions = useQuery({
    queryKey: ['talent', 'suggestions', text, within],
    queryFn: ({ signal }) => fetchSuggestions(client, text, within, signal),
    ...whileTyping,
  });
  return { brief: brief.data, suggestions: suggestions.data };
}
