import {
  parseGroups,
  printGroups,
  RADIUS_KM,
  searchParams,
  type SearchParams,
} from '@callboard/contract';
import { languageCode, languageName } from '../reference/languages';
import { MAX_SEPARATE, nameOf, printWanted, readWanted, type Clause } from './wording';

export interface Step {
  label: string;
  /** An undefined value removes the parameter. */
  change: SearchParams;
}

/** The ways to loosen one filter. Each rung is larger than the last; its steps are alternatives. */
export interface Loosening {
  rungs: Step[][];
  /** Dropping the filter altogether. */
  drop: Step;
}

const WIDER_RADII_KM = [10, 25, 50, 100, 250, RADIUS_KM.max];
const RANGES = {
  age: { noun: 'Ages', unit: '', margins: [2, 5, 10] },
  height: { noun: 'Heights', unit: ' cm', margins: [3, 6, 12] },
};

const dropping = (label: string, change: SearchParams, rungs: Step[][] = []): Loosening => ({
  rungs,
  drop: { label, change },
});

function radius({ radiusKm }: SearchParams) {
  if (radiusKm === undefined) return undefined;
  const wider = WIDER_RADII_KM.filter((km) => km > radiusKm);
  const rungs = wider.map((km) => [{ label: `Widen to ${km} km`, change: { radiusKm: km } }]);
  return dropping('Search everywhere', { radiusKm: undefined }, rungs);
}

function range(params: SearchParams, name: keyof typeof RANGES) {
  const [minName, maxName] = [`${name}Min`, `${name}Max`] as const;
  const [min, max] = [params[minName], params[maxName]];
  if (min === undefined && max === undefined) return undefined;
  const { noun, unit, margins } = RANGES[name];
  const highest = searchParams.shape[maxName].unwrap().maxValue ?? Infinity;
  const rungs = margins.map((margin) => {
    const from = min === undefined ? min : Math.max(0, min - margin);
    const to = max === undefined ? max : Math.min(highest, max + margin);
    const span = to === undefined ? `from ${from}` : from ? `${from}–${to}` : `up to ${to}`;
    return [{ label: `${noun} ${span}${unit}`, change: { [minName]: from, [maxName]: to } }];
  });
  return dropping(`Any ${name}`, { [minName]: undefined, [maxName]: undefined }, rungs);
}

const withoutEach = <Item>(items: Item[], step: (item: Item, rest: Item[]) => Step) =>
  items.length <= MAX_SEPARATE ? items.map((item, at) => step(item, items.toSpliced(at, 1))) : [];

function languages({ lang, langMode }: SearchParams) {
  const groups = parseGroups(lang);
  if (groups.length === 0) return undefined;
  const drop = { lang: undefined, langMode: undefined };
  if (langMode !== 'all' || groups.length === 1) return dropping('Any language', drop);
  const fewer = withoutEach(groups, (group, rest) => ({
    label: `Without ${group.map((value) => languageName(languageCode(value) ?? value)).join(' or ')}`,
    change: { lang: printGroups(rest) },
  }));
  const any: Step = { label: 'Any of these languages', change: { langMode: 'any' } };
  return dropping('Any language', drop, [fewer, [any]]);
}

const unquoted = (clause: Clause): Clause => ({
  ...clause,
  terms: clause.terms.map(({ text }) => ({ text, whole: false })),
});

function text(params: SearchParams, name: 'q' | 'skills' | 'credit') {
  const { needs, excludes } = readWanted(params[name]);
  if (needs.length + excludes.length === 0) return undefined;
  const naming = (clauses: Clause[]) => `“${clauses.map(nameOf).join(' ')}”`;
  const step = (label: string, needs: Clause[], excludes: Clause[]): Step => ({
    label,
    change: { [name]: printWanted({ needs, excludes }) || undefined },
  });
  const hasPhrase = needs.some(({ terms }) => terms.some(({ whole }) => whole));
  const similar = step(`Similar to ${naming(needs)}`, needs.map(unquoted), excludes);
  const fewer = [
    ...withoutEach(excludes, (clause, rest) => step(`Allow ${naming([clause])}`, needs, rest)),
    ...withoutEach(needs, (clause, rest) => step(`Without ${naming([clause])}`, rest, excludes)),
  ];
  const rungs = [hasPhrase ? [similar] : [], needs.length + excludes.length > 1 ? fewer : []];
  // Printing puts a space between terms that were typed without one.
  const fits = ({ change }: Step) => searchParams.safeParse(change).success;
  return dropping(
    needs.length > 0 ? `Without ${naming(needs)}` : `Allow ${naming(excludes)}`,
    { [name]: undefined },
    rungs.map((steps) => steps.filter(fits)),
  );
}

/** One entry for each filter in use, from the least to the most essential to a brief. */
export function looseningsOf(params: SearchParams): Loosening[] {
  const choice = (name: keyof SearchParams, label: string) =>
    params[name] ? dropping(label, { [name]: undefined }) : undefined;
  return [
    radius(params),
    range(params, 'height'),
    range(params, 'age'),
    choice('exp', 'Any experience'),
    choice('notContactedFor', 'Include those already contacted'),
    languages(params),
    text(params, 'credit'),
    text(params, 'skills'),
    choice('tag', 'Tagged or not'),
    choice('gender', 'Any gender'),
    choice('category', 'All categories'),
    text(params, 'q'),
    choice('like', 'Include the artist you started from'),
  ].filter((loosening) => loosening !== undefined);
}
