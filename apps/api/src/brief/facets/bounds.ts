import { phrase, type Sentence, type Span } from '../text/sentence';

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
    String.raw`\+|plus(?! size)|onwards|upwards|(?:above|over)(?! \d)|(?:and|or) (?:${MORE}|over|above|up)(?! \d)|(?:min|minimum)(?! (?:age |height )?\d)`,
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
  isLabelled: boolean;
  hasUnit: boolean;
}

/** Finds "25", "25 to 35", "under 25" or "25 and over", for any kind of value, label and unit. */
export function measureFinder(value: string, label: string, unit: string) {
  const labelled = (name: string) =>
    `(?:(?<${name}>${label})(?: (?:of|is|should be|must be|limit|[:-]))? )?`;
  const units = (name: string) => `(?: (?<${name}>${unit}))?`;
  const pattern = phrase(
    `${labelled('label1')}(?:(?:${named('before', BEFORE)}) )?${labelled('label2')}` +
      `(?:(?<between>between|from) )?(?<first>${value})${units('unit1')}` +
      `(?: (?:-|to|till|se|through|and|or|/) (?<second>${value})${units('unit2')})?` +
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
        comparison: groups.second
          ? 'range'
          : (stated?.[0] ?? (groups.between === 'from' ? 'atLeast' : 'exactly')),
        first: groups.first ?? '',
        second: groups.second,
        isLabelled: Boolean(groups.label1 ?? groups.label2),
        hasUnit: Boolean(groups.unit1 ?? groups.unit2 ?? groups.unit3),
      };
    });
}

export const between = (...values: number[]): Bounds => ({
  min: Math.min(...values),
  max: Math.max(...values),
});

const isClosed = ({ min, max }: Bounds) => min !== undefined && max !== undefined;

/** "over 21 and under 30" narrow each other. "women 20-30, men 30-40" must leave out neither. */
export function combined(earlier: Bounds, later: Bounds): Bounds {
  const ends = [earlier.min, earlier.max, later.min, later.max].filter((end) => end !== undefined);
  if (isClosed(earlier) && isClosed(later)) return between(...ends);
  if (ends.length > 2) return earlier;
  const [min, max] = [earlier.min ?? later.min, earlier.max ?? later.max];
  if (max === undefined) return { min: Math.min(...ends) };
  if (min === undefined) return { max: Math.max(...ends) };
  return min <= max ? { min, max } : earlier;
}
