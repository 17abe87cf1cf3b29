import { criteriaOf, describe, type Naming } from '@/lib/talent/criteria';
import { dotted } from '@/lib/talent/labels';
import type { Search } from '@/lib/talent/search';
import { useCategoryName, useLanguageName } from './useReference';

/** Turns a search into one chip for each thing that it asks for. */
export function useSearchChips() {
  const category = useCategoryName();
  const language = useLanguageName();
  return (search: Search, known?: Partial<Naming>) =>
    criteriaOf(search, { category, language, ...known });
}

/** Turns a search into one line, such as "Dancers · Female · Age 20–30". */
export function useSearchSummary() {
  const chipsOf = useSearchChips();
  return (search: Search) => dotted(...chipsOf(search).map(describe)) || 'All artists';
}
