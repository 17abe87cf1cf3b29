import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { calls } from '@/services/calls';
import { searchForRole } from '@/services/role-search';
import { useDebounced } from './useDebounced';
import { defineWrite } from './write';

/** These two store nothing, but are sent and retried as changes are. */
export const readBreakdown = defineWrite({ send: calls.readBreakdown, touches: [] });

export const readRoleSearch = defineWrite({ send: searchForRole, touches: [] });

export const createDrafts = defineWrite({
  send: calls.createDrafts,
  touches: ['projects', 'calls'],
});

/** Skills that artists really list, so that a role's search finds them. */
export function useSkillNames(typed: string) {
  const text = useDebounced(typed.trim(), 150);
  const { data = [] } = useQuery({
    queryKey: ['skill-names', text],
    queryFn: text ? ({ signal }) => calls.suggestSkills(text, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  return typed.trim() ? data : [];
}
