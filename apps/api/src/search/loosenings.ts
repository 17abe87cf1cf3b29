import { RADIUS_KM, searchParams, type SearchParams } from '@callboard/contract';
import { languageCode, languageName } from '../reference/languages';
import { commaList } from './query';
import { splitTerms } from '../text/words';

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
const MAX_SINGLE_REMOVALS = 6;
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

const withoutEach = (items: string[], step: (item: string, rest: string[]) => Step) =>
  items.length > 1 && items.length <= MAX_SINGLE_REMOVALS
    ? items.map((item, at) => step(item, items.toSpliced(at, 1)))
    : [];

function languages({ lang, langMode }: SearchParams) {
  const values = commaList(lang);
  if (values.length === 0) return undefined;
  const drop = { lang: undefined, langMode: undefined };
  if (langMode !== 'all' || values.length === 1) return dropping('Any language', drop);
  const fewer = withoutEach(values, (value, rest) => ({
    label: `Without ${languageName(languageCode(value) ?? value)}`,
    change: { lang: rest.join(',') },
  }));
  const any: Step = { label: 'Any of these languages', change: { langMode: 'any' } };
  return dropping('Any language', drop, [fewer, [any]]);
}

function text(params: SearchParams, name: 'q' | 'skills') {
  const terms = splitTerms(params[name] ?? '');
  if (terms.length === 0) return undefined;
  const without = (words: string) => `Without “${words.replaceAll('"', '')}”`;
  const whole = terms.join(' ');
  const unquoted = whole.replaceAll('"', '');
  const similar = { label: `Similar to “${unquoted}”`, change: { [name]: unquoted } };
  const fewer = withoutEach(terms, (term, rest) => ({
    label: without(term),
    change: { [name]: rest.join(' ') },
  }));
  const rungs = [unquoted === whole ? [] : [similar], fewer];
  return dropping(without(whole), { [name]: undefined }, rungs);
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
    text(params, 'skills'),
    choice('gender', 'Any gender'),
    choice('category', 'All categories'),
    text(params, 'q'),
  ].filter((loosening) => loosening !== undefined);
}
