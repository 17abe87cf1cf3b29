import { between, combined, measureFinder, type Bounds, type Measure } from './bounds';
import type { Draft } from './draft';
import { isOrdinary } from './english';
import { isWanted } from './negation';
import { endsWith, phrase, startsWith, type Sentence, type Span } from './sentence';

const ABOUT_YEARS = 3;
/** Below this, a bare number is more likely a head count than an age. */
const MIN_BARE_AGE = 16;

const findAges = measureFinder(
  String.raw`\d\d?`,
  '(?:(?:playing|screen|the) )?(?:aged|ages?)(?: (?:range|group|bracket))?',
  '(?:years?|yrs?|y)(?: old| olds| of age)?|yo',
);

const PART = 'early|mid|middle|late';
const DECADE = '[2-9]0s|teens|[2-9]0 somethings?';
const DECADES = phrase(
  `(?<cue>(?:in )?(?:her|his|their) |aged? )?(?:(?:${PART})(?: (?:-|to|or|/))? )*(?:${DECADE})` +
    `(?: (?:-|to|or|and|/) (?:(?:${PART}) )?(?:${DECADE}))*(?<open> (?:\\+|plus|(?:and|or) (?:older|over|above|up)))?`,
);
const YEARS_INTO_DECADE: Record<string, number[]> = {
  early: [0, 3],
  mid: [4, 6],
  middle: [4, 6],
  late: [7, 9],
};
const ERA_BEFORE = endsWith('the');
const ERA_AFTER = startsWith(
  'music|songs?|hits|rock|pop|disco|bollywood|hip hop|style|styled|look|fashion|era|theme|themed|' +
    'retro|period|film|films|set|vibe|cover|covers',
);

const STAGES: [words: string, Bounds][] = [
  ['young adults?', between(18, 25)],
  ['teen|teenage|teenaged|teenagers?|adolescents?', between(13, 19)],
  ['tweens?|pre ?teens?', between(9, 12)],
  ['bab(?:y|ies)(?! face| faced)|infants?|toddlers?', between(0, 3)],
  ['child|children|kids?', { max: 12 }],
  ['minors', { max: 17 }],
  ['adults?', { min: 18 }],
  ['middle aged?', between(40, 60)],
  ['elderly|senior citizens?|seniors|old(?= (?:man|men|woman|women|lady|ladies))', { min: 60 }],
];
const STAGE_PHRASES = STAGES.map(([words, bounds]) => ({ pattern: phrase(words), bounds }));
const NOT_THE_ARTIST = endsWith('with|of');
const NO_MINORS = phrase('(?:no|not) (?:minors|kids|children|under 18s)');

function boundsOf({ comparison, first, second }: Measure): Bounds {
  const age = Number(first);
  if (comparison === 'atLeast') return { min: age };
  if (comparison === 'atMost') return { max: age };
  if (comparison === 'below') return { max: Math.max(0, age - 1) };
  if (comparison === 'about') return between(Math.max(0, age - ABOUT_YEARS), age + ABOUT_YEARS);
  return between(age, Number(second ?? first));
}

const COUNT_CUE = endsWith('need|needs|want|hiring|require|for|seeking|casting|top');
const PLURAL_AHEAD = /^(?:(?!,)\S+ ){0,3}?(?:\S+[^s ]s|men|women)(?: |$)/;

function isAge(sentence: Sentence, measure: Measure) {
  if (measure.isLabelled) return true;
  const { comparison, first, second = first, end } = measure;
  const countsPeople = PLURAL_AHEAD.test(sentence.after(measure));
  if (countsPeople && COUNT_CUE.test(sentence.before(measure))) return false;
  if (Math.max(Number(first), Number(second)) < MIN_BARE_AGE) {
    // "girl 8-10" and "boy under 12", but not "8-10 girls".
    return comparison !== 'exactly' && measure.start > 0 && !countsPeople && Number(second) > 4;
  }
  if (comparison !== 'exactly') return true;
  const next = sentence.keyAt(end);
  return measure.start > 0
    ? !/[^s]s$/.test(next) || !isOrdinary(next) || next === 'speaks'
    : !countsPeople;
}

/** "late 20s to early 30s" is 27 to 33. */
function decadeBounds(keys: string): Bounds {
  const ages: number[] = [];
  let parts: string[] = [];
  for (const word of keys.split(' ')) {
    if (Object.hasOwn(YEARS_INTO_DECADE, word)) parts.push(word);
    if (word !== 'teens' && !/^\d/.test(word)) continue;
    const years = parts.length > 0 ? parts.flatMap((part) => YEARS_INTO_DECADE[part]) : [0, 9];
    const isTeens = word === 'teens';
    ages.push(...years.map((year) => (isTeens ? Math.max(13, 10 + year) : parseInt(word) + year)));
    parts = [];
  }
  return between(...ages);
}

export function readAge({ sentence, params }: Draft) {
  let age: Bounds = {};
  const add = (span: Span, bounds: Bounds) => {
    // "women 20-30, men 30-40" must leave out neither group.
    const ends = [age.min, age.max, bounds.min, bounds.max].filter((end) => end !== undefined);
    const together = ends.length === 4 ? between(...ends) : combined(age, bounds);
    if (together) sentence.read(span);
    else sentence.ignore(span);
    age = together ?? age;
  };

  for (const span of sentence.find(DECADES)) {
    const { cue, open } = span.groups;
    const isEra = ERA_BEFORE.test(sentence.before(span)) || ERA_AFTER.test(sentence.after(span));
    const bounds = decadeBounds(sentence.keys(span));
    if (cue || !isEra) add(span, open ? { min: bounds.min } : bounds);
  }
  for (const measure of findAges(sentence)) {
    if (isAge(sentence, measure)) add(measure, boundsOf(measure));
  }
  for (const span of sentence.find(NO_MINORS)) add(span, { min: 18 });
  [params.ageMin, params.ageMax] = [age.min, age.max];
}

/** Words such as "teen" count only where the brief gives no age in numbers. */
export function readStageOfLife({ sentence, params }: Draft) {
  for (const { pattern, bounds } of STAGE_PHRASES) {
    for (const span of sentence.find(pattern)) {
      if (!isWanted(sentence, span) || NOT_THE_ARTIST.test(sentence.before(span))) continue;
      if (params.ageMin === undefined && params.ageMax === undefined) {
        [params.ageMin, params.ageMax] = [bounds.min, bounds.max];
      }
      sentence.read(span);
    }
  }
}
