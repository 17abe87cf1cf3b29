import { useQueryClient } from '@tanstack/react-query';
import { loadSearch } from '@/hooks/useTalentSearch';
import { changed, type SearchChange } from '@/lib/talent/search';
import { DEVICE_POINT_KEY } from '@/services/talent';
import type { SearchControl } from './useSearchRoute';

/** The handlers of a control that changes the search. The request leaves as the finger lands. */
export function useSearchTap({ search, onChange }: SearchControl) {
  const client = useQueryClient();
  return (change: SearchChange) => ({
    onPressIn() {
      // The finger may only be scrolling, which is no reason to ask for the device's location.
      if (search.near && !client.getQueryData(DEVICE_POINT_KEY)) return;
      void loadSearch(client, changed(search, change));
    },
    onPress: () => onChange(change),
  });
}
