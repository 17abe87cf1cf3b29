import { dotted, formatFeet, formatRange, GENDER_LABELS, LEVEL_LABELS } from '@/lib/talent/labels';
import {
  ANYWHERE,
  hasOrigin,
  listOf,
  originName,
  skillName,
  skillTerms,
  toggleInList,
  withoutSkill,
  type Search,
} from '@/lib/talent/search';
import { useCategoryName, useLanguageName } from './useReference';

interface SearchChip {
  label: string;
  /** The change that removes this filter. */
  without: Search;
}

const labelIn = (labels: Record<string, string>) => (value: string) => labels[value];

function placeLabel(search: Search) {
  const place = search.from ? 'me' : originName(search);
  return search.radiusKm
    ? `Within ${search.radiusKm} km of ${place}`
    : `Any distance from ${place}`;
}

/** Turns a search into one chip for each thing that it asks for. */
export function useSearchChips() {
  const categoryName = useCategoryName();
  const languageName = useLanguageName();

  return (search: Search): SearchChip[] => {
    const { q, category, skills, ageMin, ageMax, heightMin, heightMax } = search;
    const one = (label: string | false | undefined, without: Search) =>
      label ? [{ label, without }] : [];
    const each = (key: 'gender' | 'exp' | 'lang', nameOf: (value: string) => string) =>
      [...new Set(listOf(search[key]))].map((value) => ({
        label: nameOf(value),
        without: { [key]: toggleInList(search[key], value) },
      }));
    const age = formatRange(ageMin, ageMax);
    const cm = formatRange(heightMin, heightMax);
    const feet = formatRange(heightMin, heightMax, formatFeet);
    const needsAll = search.langMode === 'all' && listOf(search.lang).length > 1;

    return [
      ...one(q && `“${skillName(q)}”`, { q: undefined }),
      ...one(category && categoryName(category), { category: undefined }),
      ...each('gender', labelIn(GENDER_LABELS)),
      ...one(age && `Age ${age}`, { ageMin: undefined, ageMax: undefined }),
      ...skillTerms(skills)
        .map(skillName)
        .map((name) => ({
          label: name[0].toUpperCase() + name.slice(1),
          without: { skills: withoutSkill(skills, name) },
        })),
      ...each('lang', languageName),
      ...one(needsAll && 'All these languages', { langMode: undefined }),
      ...one(cm && `${cm} cm (${feet})`, { heightMin: undefined, heightMax: undefined }),
      ...each('exp', labelIn(LEVEL_LABELS)),
      ...one(hasOrigin(search) && placeLabel(search), ANYWHERE),
    ];
  };
}

/** Turns a search into one line, such as "Dancers · Female · Age 20–30". */
export function useSearchSummary() {
  const chipsOf = useSearchChips();
  return (search: Search) => dotted(...chipsOf(search).map(({ label }) => label)) || 'All artists';
}
