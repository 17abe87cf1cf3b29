import { phrase } from '../text/sentence';
import { between, type Bounds } from './bounds';

const PART = 'early|mid|middle|late';
const DECADE =
  '[2-9]0s|(?<=(?:early|mid|late|her|his|their) )teens|teens(?= (?:-|to|or|/) )|[2-9]0 somethings?';
export const DECADES = phrase(
  `(?<cue>(?:in )?(?:her|his|their|your) |age[ds]? (?:[:-] )?)?(?:(?:${PART})(?: (?:-|to|or|/))? |\\d\\d (?:-|to) )*(?:${DECADE})` +
    `(?: (?:-|to|or|and|/|through) (?:(?:${PART}) )?(?:${DECADE}|\\d\\d))*(?<open> (?:\\+|plus|upwards|(?:and|or) (?:older|over|above|up)))?`,
);

const YEARS_INTO_DECADE = new Map([
  ['early', [0, 3]],
  ['mid', [4, 6]],
  ['middle', [4, 6]],
  ['late', [7, 9]],
]);

/** "late 20s to early 30s" is 27 to 33. */
export function decadeBounds(keys: string): Bounds {
  const ages: number[] = [];
  let years: number[] = [];
  for (const word of keys.replace(/(\d0) something/g, '$1s ').split(' ')) {
    years.push(...(YEARS_INTO_DECADE.get(word) ?? []));
    if (word !== 'teens' && !/^\d/.test(word)) continue;
    if (years.length === 0) years = word.endsWith('s') ? [0, 9] : [0];
    ages.push(
      ...years.map((year) => (word === 'teens' ? Math.max(13, 10 + year) : parseInt(word) + year)),
    );
    years = [];
  }
  return between(...ages);
}

const STAGES: [words: string, Bounds][] = [
  ['young adults?|college (?:age|aged|going)', between(18, 25)],
  ['teens?|teenage|teenaged|teenagers?|adolescents?', between(13, 19)],
  ['tweens?|pre ?teens?', between(9, 12)],
  ['bab(?:y|ies)(?! face| faced)|infants?|toddlers?', between(0, 3)],
  ['child|children|kids?', { max: 12 }],
  ['minors', { max: 17 }],
  ['adults?', { min: 18 }],
  ['middle aged?', between(40, 60)],
  ['elderly|senior citizens?|seniors|old(?= (?:man|men|woman|women|lady|ladies))', { min: 60 }],
];
export const AGE_STAGES = STAGES.map(([words, bounds]) => ({ pattern: phrase(words), bounds }));
