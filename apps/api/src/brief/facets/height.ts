import { isWanted } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { between, combined, measureFinder, type Bounds, type Measure } from './bounds';
import type { Categories } from './category';
import { mayBeTheirs } from './subject';
import { at, best, type Choice, type Finding, type Scoped } from './finding';

export interface HeightFinding extends Finding {
  bounds: Bounds;
  standing: number;
  isExact: boolean;
}

const PLAUSIBLE_CM = { min: 80, max: 240 };
/** Nobody who asks for 5'7" means to turn away 5'8". */
const LEEWAY_CM = { exactly: 3, about: 5 };

const FEET = 'ft|feet|foot';
const findMeasures = measureFinder(
  [
    String.raw`[3-7] (?:${FEET}) (?:1[01]|\d)(?:\.\d)?(?: (?:inch(?:es)?|in(?= (?:[-,+/§]|to|and|or|tall|$))))?`,
    String.raw`[3-7](?:\.\d\d?)?(?: (?:${FEET}))?`,
    String.raw`[12]\.\d\d?(?: (?:m|mtrs?|met(?:er|re)s?))?`,
    String.raw`[12]\d\d(?:\.\d)?|\d\d(?= cms?)`,
    String.raw`[4-8]\d inch(?:es)?`,
  ].join('|'),
  'height(?: range)?|ht',
  '(?:cms?|centimet(?:er|re)s?)(?: tall| height| in height)?|tall|height|in height',
);

function centimetres(value: string): number {
  const [whole, inches = 0] = value.match(/[\d.]+/g)?.map(Number) ?? [];
  if (whole < 3) return Math.round(whole * 100);
  if (whole >= 8) return Math.round(value.includes('inch') ? whole * 2.54 : whole);
  // "5.7 ft" is how 5'7" is commonly written.
  const [feet, decimals] = value.split(/[. ]/).map(Number);
  return Math.round((feet * 12 + (/^\d\./.test(value) ? decimals : inches)) * 2.54);
}

function boundsOf({ comparison, first, second }: Measure): Bounds {
  const cm = centimetres(first);
  if (second) return between(cm, centimetres(second));
  if (comparison === 'atLeast') return { min: cm };
  if (comparison === 'atMost' || comparison === 'below') return { max: cm };
  const leeway = comparison === 'about' ? LEEWAY_CM.about : LEEWAY_CM.exactly;
  return between(cm - leeway, cm + leeway);
}

function isHeight(statement: Statement, measure: Measure) {
  const { comparison, first, second = '', isLabelled, hasUnit } = measure;
  if (isLabelled || hasUnit || statement.label === 'height') return true;
  if (/^(?:falls?|drops?|stage|high|wide|long)/.test(statement.after(measure))) return false;
  const inCentimetres =
    /^(1[4-9]|2[01])\d/.test(first) && comparison !== 'exactly' && statement.isTyped;
  return (
    inCentimetres ||
    /[a-z]/.test(first + second) ||
    (/^[4-6]\.\d/.test(first) && (comparison !== 'exactly' || statement.isTyped))
  );
}

export function findHeights(statement: Statement): HeightFinding[] {
  return findMeasures(statement).flatMap((measure) => {
    if (!isHeight(statement, measure)) return [];
    const bounds = boundsOf(measure);
    if (!Object.values(bounds).every((cm) => cm >= PLAUSIBLE_CM.min && cm <= PLAUSIBLE_CM.max))
      return [];
    const isOfArtist =
      standingOf(statement, measure) > STANDING.aside ||
      (statement.zones[measure.start] === 'other' &&
        (statement.label === 'look' || measure.isLabelled));
    const found =
      isOfArtist && isWanted(statement, measure)
        ? [
            {
              ...at(statement, measure),
              bounds,
              standing: standingOf(statement, measure),
              isExact: measure.comparison === 'exactly',
            },
          ]
        : [];
    statement.take(measure);
    return found;
  });
}

export function decideHeight(
  { own, shared }: Scoped<HeightFinding>,
  categories: Categories,
): Choice<Bounds> | undefined {
  const [first, ...rest] = best(
    (own.length > 0 ? own : shared).filter((each) => mayBeTheirs(each, categories)),
    ({ standing, isExact }) => (standing >= STANDING.stated ? 3 : 1) + Number(!isExact),
  );
  return (
    first && {
      value: rest.reduce((all, { bounds }) => combined(all, bounds), first.bounds),
      from: first,
    }
  );
}
