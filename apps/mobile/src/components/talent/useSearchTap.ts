import { useSearchPreload } from '@/hooks/useTalentSearch';
import { changed, type SearchChange } from '@/lib/talent/search';
import type { SearchControl } from './useSearchRoute';

/** The handlers of a control that changes the search. The request leaves as the finger lands. */
export function useSearchTap({ search, onChange }: SearchControl) {
  const preload = useSearchPreload();
  return (change: SearchChange) => ({
    onPressIn: () => preload(changed(search, change)),
    onPress: () => onChange(change),
  });
}
