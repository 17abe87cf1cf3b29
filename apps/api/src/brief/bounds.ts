import { phrase, type Sentence, type Span } from './sentence';

export interface Bounds {
  min?: number;
  max?: number;
}

export type Comparison = 'range' | 'atLeast' | 'atMost' | 'below' | 'about' | 'exactly';

const LESS = 'less|younger|shorter|lower';
const MORE = 'more|older|taller|greater|higher';
const BEFORE: [Comparison, string][] = [
  ['atLeast', `(?:no|not)(?: be)? (?:(?:${LESS}) than|under|below)`],
  ['atMost', `(?:no|not)(?: be)? (?:(?:${MORE}) than|over|above)`],
  ['atLeast', `over|above|>|at ?least|min|minimum|(?:${MORE}) than`],
  ['atMost', 'up ?to|at most|max|maximum'],
  ['below', `under|below|<|(?:${LESS}) than`],
  ['about', 'around|about|approx|approximately|roughly|circa'],
];
const AFTER: [Comparison, string][] = [
  [
    'atLeast',
    String.raw`\+|plus(?! size)|onwards|(?:and|or) (?:${MORE}|over|above|up)(?! \d)|(?:min|minimum)(?! (?:age |height )?\d)`,
  ],
  [
    'atMost',
    String.raw`(?:and|or) (?:${LESS}|under|below)(?! \d)|(?:max|maximum)(?! (?:age |height )?\d)`,
  ],
  ['about', 'ish|or so'],
];

const named = (side: string, list: [Comparison, string][]) =>
  list.map(([, source], at) => `(?<${side}${at}>${source})`).join('|');

export interface Measure extends Span {
  comparison: Comparison;
  first: string;
  /** The far end of a range. */
  second: string | undefined;
  /** The label or unit says what is measured. */
  isLabelled: boolean;
}

/** Finds "25", "25 to 35", "under 25" or "25 and over", for any kind of value, label and unit. */
export function measureFinder(value: string, label: string, unit: string) {
  const labelled = (name: string) => `(?:(?<${name}>${label})(?: (?:of|is|should be|must be))? )?`;
  const units = (name: string) => `(?: (?<${name}>${unit}))?`;
  const pattern = phrase(
    `${labelled('label1')}(?:(?:${named('before', BEFORE)}) )?${labelled('label2')}` +
      `(?:(?<between>between|from) )?(?<first>${value})${units('unit1')}` +
      `(?: (?<joiner>-|to|till|through|and|or|/) (?<second>${value})${units('unit2')})?` +
      `(?: (?:${named('after', AFTER)})${units('unit3')})?`,
  );
  return (sentence: Sentence): Measure[] =>
    sentence.find(pattern).map(({ start, end, groups }) => {
      const stated =
        BEFORE.find((_, at) => groups[`before${at}`]) ??
        AFTER.find((_, at) => groups[`after${at}`]);
      return {
        start,
        end,
        comparison: groups.second ? 'range' : (stated?.[0] ?? 'exactly'),
        first: groups.first ?? '',
        second: groups.second,
        isLabelled: ['label1', 'label2', 'unit1', 'unit2', 'unit3'].some((name) => groups[name]),
      };
    });
}

export const between = (...values: number[]): Bounds => ({
  min: Math.min(...values),
  max: Math.max(...values),
});

/** Both bounds together, or nothing if the later one repeats or contradicts the earlier. */
export function combined(earlier: Bounds, later: Bounds): Bounds | undefined {
  const repeats = (['min', 'max'] as const).some(
    (end) => earlier[end] !== undefined && later[end] !== undefined,
  );
  const [min, max] = [earlier.min ?? later.min, earlier.max ?? later.max];
  return repeats || (min ?? 0) > (max ?? Infinity) ? undefined : { min, max };
}
