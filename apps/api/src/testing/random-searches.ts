import { EXPERIENCE_LEVELS, GENDERS, printPoints, SEARCH_SORTS } from '@callboard/contract';
import fc, { type Arbitrary } from 'fast-check';
import { quote } from '../text/words';

export const NOW = new Date('2027-01-15T12:00:00Z');
export const TAGS = ['Callback', 'Tall', 'Unused'];
const TITLES = ['Hamlet', 'Hamlet Returns', 'The Return', 'Lead Balloon', 'Night of the Night'];
const ROLES = ['Lead', 'Hamlet', 'Second lead', '', 'Night nurse'];
const CREDIT_WORDS = ['ham', 'hamlet', 'lead', 'return', 'nigh', 'the', 'second-lead'];
const CATEGORIES = ['actor', 'model', 'dancer', 'singer', 'stylist'];
export const LANGUAGES = [
  'en',
  'hi',
  'mr',
  'ta',
  'bho',
  'yue',
  'ase',
  'fr',
  'de',
  'pl',
  'ja',
  'ko',
];
export const SKILLS = [
  ...['Kathak', 'kathak', 'Kathakali', 'Rap', 'Battle rap', 'R&B', 'Hip-hop', 'Jazz', 'Jazz piano'],
  ...Array.from({ length: 90 }, (_, at) => `Style${at} dance`),
];
const NAMES = ['Asha', 'Ash', 'Díaz', 'Kat', 'Jazz', 'Søren', 'Rao', '王', 'Ali', 'Alina', 'Zoë'];
const PREFIXES = [
  'kat',
  'kathak',
  'rap',
  'r',
  'r&b',
  'jazz',
  'hip',
  'style1',
  'style77',
  'dan',
  'jazz-pi',
];
const PLACES = [
  [19.08, 72.88],
  [18.52, 73.86],
  [-16.8, 179.99],
  [89.9, 0],
  [0, 0],
];

const one = <Value>(values: readonly Value[]) => fc.constantFrom(...values);
export const int = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
/** Mostly the first few, so that there are both common and rare values. */
export const skewed = <Value>(values: readonly Value[]) =>
  int(0, 999).map((draw) => values[Math.floor((draw / 1000) ** 3 * values.length)]);
const some = <Value>(value: Arbitrary<Value>, minLength: number, maxLength: number) =>
  fc.array(value, { minLength, maxLength });
const sometimes = (params: Record<string, Arbitrary<string | number>>, oneIn: number) =>
  fc.tuple(int(1, oneIn), fc.record(params)).map(([draw, made]) => (draw === 1 ? made : {}));

const point = fc
  .tuple(skewed(PLACES), one([0, 0.0007, 0.009]), int(-99, 99), int(-99, 99))
  .map(([[lat, lng], step, north, east]) => ({
    lat: Math.min(90, lat + north * step),
    lng: ((lng + east * step + 540) % 360) - 180,
  }));

export const artist = fc
  .record({
    stageName: some(skewed(NAMES), 1, 3).map((words) => words.join(' ')),
    categories: some(skewed(CATEGORIES), 1, 2),
    gender: skewed(GENDERS),
    birthYear: int(1975, 2012),
    heightCm: fc.option(int(150, 195)),
    languages: some(skewed(LANGUAGES), 0, 3),
    skills: some(skewed(SKILLS), 0, 4),
    credits: some(
      fc.record({ title: skewed(TITLES), role: one(ROLES), year: int(2000, 2026) }),
      0,
      3,
    ),
    experience: one(EXPERIENCE_LEVELS),
    point,
    reels: one([[], [{ path: 'reel.mp4', durationSec: 4, thumbPath: null }]]),
    portfolio: one([[], [{ path: 'look.webp', caption: '' }]]),
    lastActiveAt: fc
      .tuple(int(-2, 40), int(0, 2))
      .map(([days, ms]) => new Date(+NOW - days * 86_400_000 + ms).toISOString()),
    visible: int(0, 9).map((draw) => draw > 0),
  })
  .map(({ point, ...rest }) => ({ ...rest, ...point, city: 'Somewhere' }));

const joined = (item: Arbitrary<string>, separator: string, lengths: number[]) =>
  skewed(lengths).chain((length) => some(item, length, length).map((all) => all.join(separator)));
const commas = (values: readonly string[]) => joined(skewed(values), ',', [1, 2, 3]);
const groups = joined(joined(skewed(LANGUAGES), '|', [1, 2, 3]), ',', [1, 2, 3, 9]);

function text(words: string[], wholes: string[]) {
  const term = fc.oneof(one(words), skewed(wholes.filter(Boolean)).map(quote));
  const clause = fc.tuple(skewed(['', '-']), joined(term, '|', [1, 2, 3]));
  return joined(
    clause.map((parts) => parts.join('')),
    ' ',
    [1, 1, 2, 2, 3, 8],
  );
}

/** Searches with any of the parameters. `ids` are visible artists', for `like`. */
export const searches = (ids: string[]) =>
  fc
    .tuple(
      fc.record({ sort: one(SEARCH_SORTS) }),
      point,
      sometimes({ radiusKm: one([5, 7.25, 10, 50, 130, 500]) }, 2),
      sometimes({ category: commas(CATEGORIES) }, 2),
      sometimes({ gender: commas(GENDERS) }, 3),
      sometimes({ exp: commas(EXPERIENCE_LEVELS) }, 4),
      sometimes({ lang: groups, langMode: one(['any', 'all']) }, 3),
      sometimes({ ageMin: int(15, 30) }, 4),
      sometimes({ ageMax: int(30, 50) }, 4),
      sometimes({ heightMin: int(150, 175) }, 6),
      sometimes({ heightMax: int(175, 195) }, 6),
      sometimes({ skills: text(PREFIXES, SKILLS) }, 4),
      sometimes({ q: text([...PREFIXES, ...NAMES, 'al'], [...NAMES, 'Asha Ash', 'Rap']) }, 4),
      sometimes({ near: some(point, 1, 5).map(printPoints) }, 4),
      sometimes({ prefer: text(PREFIXES, SKILLS) }, 3),
      sometimes({ preferLang: groups }, 4),
      sometimes({ credit: text(CREDIT_WORDS, [...TITLES, ...ROLES, 'Night']) }, 5),
      sometimes({ like: one(ids) }, 5),
      sometimes({ tag: skewed(TAGS) }, 6),
    )
    .map(([{ sort }, place, ...filters]) => {
      const all = Object.assign({ sort }, ...filters);
      return sort === 'distance' || all.radiusKm || place.lat > 19.08 ? { ...all, ...place } : all;
    });
