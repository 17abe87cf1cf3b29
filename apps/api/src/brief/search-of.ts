import {
  MAX_SEARCH_TEXT,
  printGroups,
  printPoints,
  printWording,
  type Evidence,
  type EvidenceField,
  type SearchParams,
  type Term,
} from '@callboard/contract';
import { wordsOf } from './evidence';
import type { Choice, Finding } from './facets/finding';
import type { SkillFinding } from './facets/skills';
import type { Needs } from './needs';

const spanning = (findings: Finding[]): Finding => ({
  ...findings[0],
  end: findings[findings.length - 1].end,
});
const needing = (terms: Term[], from: Finding) => ({
  value: printWording({ needs: [terms] }),
  from,
});
const anyOf = (skills: SkillFinding[]) =>
  needing(
    skills.flatMap(({ skill }) => skill.terms),
    spanning(skills),
  );

/** A role's needs as search parameters, each with the words that it came from. */
export function searchOf(needs: Needs) {
  const { categories, languages, skills, places, words, sort } = needs;
  const params: SearchParams = {};
  const evidence: Evidence[] = [];
  const used: Finding[] = [...places.cues, ...categories.mentions];

  function cite(field: EvidenceField, { value, from }: Choice<string>) {
    evidence.push({ field, value, words: wordsOf(from) });
    used.push(from);
  }

  function list(
    field: Extract<EvidenceField, keyof SearchParams>,
    choices: Choice<string>[],
    separator: string,
  ) {
    const values: string[] = [];
    for (const choice of choices) {
      const isTooLong = [...values, choice.value].join(separator).length > MAX_SEARCH_TEXT;
      if (isTooLong || !choice.value || values.includes(choice.value)) continue;
      values.push(choice.value);
      cite(field, choice);
    }
    if (values.length > 0) Object.assign(params, { [field]: values.join(separator) });
  }

  list('category', categories.choices, ',');
  list('gender', needs.genders, ',');
  list('exp', needs.levels, ',');
  for (const field of ['age', 'height'] as const) {
    const range = needs[field];
    if (!range) continue;
    [params[`${field}Min`], params[`${field}Max`]] = [range.value.min, range.value.max];
    cite(field, { value: `${range.value.min ?? ''}-${range.value.max ?? ''}`, from: range.from });
  }

  const codes = languages.needs.map((group) => group.map(({ id }) => id));
  if (codes.length > 0) params.lang = codes.length === 1 ? codes[0].join() : printGroups(codes);
  if (codes.length > 1) params.langMode = 'all';
  for (const from of languages.needs.flat()) cite('lang', { value: from.id, from });
  list(
    'preferLang',
    languages.wishes.map((from) => ({ value: from.id, from })),
    ',',
  );

  const typed = (field: string) =>
    words.filter((each) => each.field === field).map((from) => needing([from.term], from));
  const unwanted = skills.unwanted.flatMap((from) =>
    from.skill.terms.map((term) => ({ value: printWording({ excludes: [term] }), from })),
  );
  list('skills', [...skills.needs.map(anyOf), ...typed('skills'), ...unwanted], ' ');
  list(
    'prefer',
    skills.wishes.map((wish) => anyOf([wish])),
    ' ',
  );
  list('q', typed('q'), ' ');
  list('credit', typed('credit'), ' ');

  const [first, ...others] = places.centres.map(({ value }) => value);
  if (first) Object.assign(params, first.geo, { radiusKm: places.radiusKm });
  if (others.length > 0) params.near = printPoints(others.map(({ geo }) => geo));
  for (const { value, from } of places.centres) cite('place', { value: value.name, from });
  if (places.nearMe) cite('place', { value: 'me', from: places.nearMe.from });
  if (sort && (sort.sort !== 'distance' || first))
    list('sort', [{ value: sort.sort, from: sort }], ',');

  return { params, places: places.centres.map(({ value }) => value), evidence, used };
}
