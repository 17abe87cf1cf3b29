import { between, combined, measureFinder, type Bounds, type Measure } from './bounds';
import type { Draft } from './draft';

const PLAUSIBLE_CM = { min: 80, max: 240 };
/** Nobody who asks for 5'7" means to turn away 5'8". */
const LEEWAY_CM = { exactly: 3, about: 5 };

const FEET = 'ft|feet|foot';
const findHeights = measureFinder(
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

function isHeight({ comparison, first, second = '', isLabelled }: Measure) {
  const inCentimetres = /^(1[4-9]|2[01])\d/.test(first) && comparison !== 'exactly';
  return isLabelled || inCentimetres || /[a-z]|[4-6]\.\d/.test(first + second);
}

export function readHeight({ sentence, params }: Draft) {
  let height: Bounds = {};
  for (const measure of findHeights(sentence).filter(isHeight)) {
    const bounds = boundsOf(measure);
    const isPlausible = Object.values(bounds).every(
      (cm) => cm >= PLAUSIBLE_CM.min && cm <= PLAUSIBLE_CM.max,
    );
    const together = isPlausible ? combined(height, bounds) : undefined;
    if (together) sentence.read(measure);
    else sentence.ignore(measure);
    height = together ?? height;
  }
  [params.heightMin, params.heightMax] = [height.min, height.max];
}
