// The cases are model-written and model-labelled. docs/notices.md explains the labels.
import { readFileSync } from 'node:fs';
import { distanceKm, parsePoints, parseWording, type SearchParams } from '@callboard/contract';
import { findCities } from '../reference/cities';
import { wordsOf } from '../text/words';

const LISTS = ['category', 'gender', 'exp', 'lang'] as const;
const BOUNDS = ['ageMin', 'ageMax', 'heightMin', 'heightMax'] as const;
const SAME_TOWN_KM = 50;

type Labels<Bound> = Partial<
  Record<(typeof LISTS)[number] | 'places' | 'skills', string[]> &
    Record<(typeof BOUNDS)[number], Bound>
>;
interface Labelled {
  want: Labels<number>;
  may?: Labels<[number, number]>;
}

const file = (name: string) =>
  readFileSync(new URL(`../brief/cases/${name}`, import.meta.url), 'utf8');
const casesIn = <Case>(name: string): ({ id: string; text: string } & Case)[] =>
  file(name)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

export const NOTICES = casesIn<Labelled>('roles.jsonl');
export const BREAKDOWNS = casesIn<{ roles: (Labelled & { title: string; openings: number })[] }>(
  'breakdowns.jsonl',
);

/** Artists who between them have every skill that the cases name, as a large database's would. */
export function crowd() {
  const { names, skills }: Record<string, string[]> = JSON.parse(file('vocabulary.json'));
  const roles: Labelled[] = [...NOTICES, ...BREAKDOWNS.flatMap((each) => each.roles)];
  const all = [
    ...new Set([
      ...skills,
      ...roles.flatMap(({ want, may }) => [...(want.skills ?? []), ...(may?.skills ?? [])]),
    ]),
  ];
  return names.map((stageName, at) => ({ stageName, skills: [all[at % all.length]] }));
}

const stem = (word: string) => word.slice(0, 4).replace(/e$/, '');
const isAmong = (word: string, others: string[]) =>
  others.some((other) => other.startsWith(stem(word)) || word.startsWith(stem(other)));

/** The filters that a reading should not have, and those that it lacks. */
export function faultsOf(params: SearchParams, { want, may = {} }: Labelled): string[] {
  const faults: string[] = [];
  const allowed = (key: (typeof LISTS)[number] | 'places' | 'skills') => [
    ...(want[key] ?? []),
    ...(may[key] ?? []),
  ];
  const judge = (key: string, isWrong: boolean, isMissing: boolean) => {
    if (isWrong || isMissing) faults.push(`${isWrong ? 'wrong' : 'missing'} ${key}`);
  };
  for (const key of LISTS) {
    const got = params[key]?.split(/[,|]/) ?? [];
    const picksASide =
      key === 'gender' && got.length === 1 && !want.gender && allowed(key).length > 1;
    judge(
      key,
      picksASide || got.some((value) => !allowed(key).includes(value)),
      (want[key] ?? []).some((value) => !got.includes(value)),
    );
  }
  for (const key of BOUNDS) {
    const [got, [low, high]] = [params[key], may[key] ?? [NaN, NaN]];
    const fits =
      got === undefined ||
      Math.abs(got - (want[key] ?? NaN)) <= Number(key.startsWith('height')) ||
      (got >= low && got <= high);
    judge(key, !fits, got === undefined && want[key] !== undefined);
  }
  const centres = params.radiusKm
    ? parsePoints(`${params.lat},${params.lng}|${params.near ?? ''}`)
    : [];
  const centresAt = (name: string) =>
    centres.filter((centre) =>
      findCities(name, 30).items.some(({ geo }) => distanceKm(geo, centre) < SAME_TOWN_KM),
    );
  judge(
    'place',
    new Set(allowed('places').flatMap(centresAt)).size < centres.length,
    (want.places ?? []).some((name) => centresAt(name).length === 0),
  );

  const required = [params.q, params.skills, params.credit]
    .flatMap((text) => parseWording(text).needs.flat())
    .flatMap(({ text }) => wordsOf(text));
  const known = allowed('skills').flatMap(wordsOf);
  judge(
    'words',
    required.some((word) => !isAmong(word, known)),
    (want.skills ?? []).some((skill) => !wordsOf(skill).some((word) => isAmong(word, required))),
  );
  return faults;
}

/** Texts of a given length that are the most work to read. */
export const awkwardTexts = (length: number) =>
  [
    'a. ',
    '1,',
    ' ',
    '\n',
    'a',
    '1',
    '\ufdfa',
    '"',
    "5'",
    'for a ',
    'Hindi or ',
    'Pune/',
    'must sing and ',
    'Role 1: Male 20\n',
    'Asha (F, 20-30)\n',
    '- actor\n',
    'man 30s, ',
    'in May 3 ',
    'a@',
  ].map((part) => `x ${part.repeat(length)}`.slice(0, length - 1) + 'x');
