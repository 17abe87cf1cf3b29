import type { RoleInput } from '@callboard/contract';
import { useCategoryName, useLanguageName } from '@/hooks/useReference';
import { formatCount, formatDate } from '@/lib/format';
import { dotted, formatRange } from '@/lib/talent/labels';
import { CALL_GENDER_LABELS, MODE_LABELS } from './call-text';

function workingDatesOf({ workStart, workEnd }: RoleInput) {
  if (!workStart) return workEnd && `Until ${formatDate(workEnd)}`;
  if (!workEnd) return `From ${formatDate(workStart)}`;
  return [...new Set([workStart, workEnd])].map(formatDate).join(' to ');
}

/** A role's fields in words, by their names. The role may be half written. */
export function useRoleFacts(role: RoleInput) {
  const categoryName = useCategoryName();
  const languageName = useLanguageName();
  const height = formatRange(role.heightMin ?? undefined, role.heightMax ?? undefined);
  return {
    Category: role.categoryId && categoryName(role.categoryId),
    Gender: CALL_GENDER_LABELS[role.gender],
    Age: formatRange(role.ageMin ?? undefined, role.ageMax ?? undefined),
    Height: height && `${height} cm`,
    Languages: role.languages?.map(languageName).join(role.langMode === 'all' ? ' and ' : ' or '),
    Skills: role.skills?.join(', '),
    'Nice to have': role.niceSkills?.join(', '),
    Location: dotted(role.city, MODE_LABELS[role.mode]),
    Dates: workingDatesOf(role),
    Pay: role.payNote,
    Openings: role.openings > 0 && formatCount(role.openings),
    Deadline: role.deadline && `${formatDate(role.deadline)}, end of day in ${role.city}`,
  };
}
