import { cityNamed, isArea } from '../reference/cities';
import { everydayLanguageNamed } from '../reference/languages';
import { phraseOf, quote, wordsOf } from '../text/words';
import { findPeople } from './category';
import type { Draft } from './draft';
import { formsOf, isFiller, isOrdinary } from './english';
import { isWanted } from './negation';
import { endsWith, phrase, spanHolding, wordAt, type Span } from './sentence';

const MAX_SKILL_WORDS = 4;
const MIN_PREFIX = 3;
const FEW_WORDS = 3;
const PROSE_WORDS = 20;
const QUOTED = phrase('"');
const NAMING = endsWith('named|called|name(?: is)?');
const PLACE_CUE = endsWith('in|near|from|around|of');

/** Search requires every skill, so of "kathak or ballet" only the first can be kept. */
function addSkill({ sentence, skills }: Draft, span: Span, skill: string, earlier: Span[]) {
  const isAlternative =
    /^(or|\/)$/.test(sentence.keyAt(span.start - 1)) &&
    earlier.some(({ end }) => end === span.start - 1);
  earlier.push(span);
  if (isAlternative || !isWanted(sentence, span)) return sentence.ignore(span);
  skills.push(skill);
  sentence.read(span);
}

/** A quoted skill or name is searched whole. Anything else in quotes, such as a title, is ignored. */
export async function readQuotes(draft: Draft) {
  const { sentence, vocabulary } = draft;
  for (const span of sentence.find(QUOTED)) {
    const text = sentence.text(span).slice(1, -1);
    const [skill, words] = [vocabulary.findSkill(text), wordsOf(text)];
    const isName = words.length > 0 && words.every((word) => vocabulary.isNameWord(word));
    if (skill) addSkill(draft, span, quote(skill), []);
    else if (isName && (await draft.hasMatches({ q: quote(text) }))) {
      draft.names.push(quote(text));
      sentence.read(span);
    } else sentence.ignore(span);
  }
}

function mayBeFullName({ sentence, vocabulary, trades }: Draft, span: Span) {
  const [first, last] = sentence.keys(span).split(' ');
  if (!last || !vocabulary.isNameWord(first) || everydayLanguageNamed(first)) return false;
  const isBeingTyped = span.end === sentence.tokens.length && !trades.has(last);
  if (!(isBeingTyped ? vocabulary.beginsNameWord(last) : vocabulary.isNameWord(last))) return false;
  if (cityNamed(sentence.keys(span))?.isOwnName) return false;
  // "Will Young" is a name when it is all that was typed.
  const isProse = isFiller(first) || isFiller(last) || vocabulary.isSkillWord(first);
  return sentence.tokens.length === 2 || !(isProse || PLACE_CUE.test(sentence.before(span)));
}

/** Takes the names of real artists first, so that "Paris Adams" and "Dawn French" stay whole. */
export async function readFullNames(draft: Draft) {
  const { sentence } = draft;
  const pairs = sentence.lookUp(2, (keys, span) => (mayBeFullName(draft, span) ? keys : undefined));
  for (const pair of pairs) {
    if (!isWanted(sentence, pair) || !(await draft.hasMatches({ q: pair.found }))) continue;
    draft.names.push(sentence.text(pair));
    sentence.read(pair);
  }
}

/** The whole skill that these words name, however they are spaced or inflected. */
function wholeSkill({ vocabulary }: Draft, keys: string) {
  const words = keys.split(' ');
  const head = words.slice(0, -1);
  const spellings = formsOf(words[words.length - 1]).map((last) => [...head, last].join(' '));
  if (words.length > 1) spellings.push(words.join(''));
  else if (!isOrdinary(keys)) {
    for (let cut = 1; cut < keys.length - 1; cut++)
      spellings.push(`${keys.slice(0, cut)} ${keys.slice(cut)}`);
  }
  for (const spelling of spellings) {
    const skill = vocabulary.findSkill(spelling);
    if (skill) return phraseOf(skill);
  }
  return undefined;
}

/** Takes skills of several words before their words are misread: "French horn", "voice acting". */
export function readLongSkills(draft: Draft, purposes: Span[]): Span[] {
  const { sentence, trades } = draft;
  const taken: Span[] = [];
  const people = findPeople(draft);
  const matches = sentence.lookUp(MAX_SKILL_WORDS, (keys, span) => {
    const isSomethingElse = trades.get(keys)?.isPerson || everydayLanguageNamed(keys);
    const isCandidate =
      keys.includes(' ') && !isSomethingElse && !spanHolding(purposes, span.start);
    return isCandidate ? wholeSkill(draft, keys) : undefined;
  });
  for (const { start, end, found } of matches) {
    // In "hand model" and "SFX makeup artist" the last word is still needed for the category.
    const person = spanHolding(people, end - 1);
    addSkill(draft, { start, end: Math.max(start, person?.start ?? end) }, found, taken);
  }
  return taken;
}

async function skillFor(draft: Draft, at: number, isAlone: boolean) {
  const { sentence, vocabulary, params } = draft;
  const word = sentence.keyAt(at);
  const whole = wholeSkill(draft, word);
  const skill = whole ?? formsOf(word).find((form) => vocabulary.isSkillWord(form));
  // An everyday word may be there by chance, so it must not be what empties the category.
  const isInPassing =
    !whole || sentence.keyAt(at - 1) === 'for' || sentence.tokens.length > PROSE_WORDS;
  if (skill && (isAlone || !isOrdinary(word) || !isInPassing)) return skill;
  if (skill && (await draft.hasMatches({ category: params.category, skills: skill }))) return skill;
  const mayBeUnfinished = isAlone || (!isOrdinary(word) && word.length >= MIN_PREFIX);
  const isUnfinished =
    mayBeUnfinished && vocabulary.beginsSkillWord(word) && !vocabulary.beginsNameWord(word);
  return isUnfinished ? word : undefined;
}

function isName({ sentence, vocabulary }: Draft, at: number, isAlone: boolean) {
  const word = sentence.keyAt(at);
  if (isAlone || NAMING.test(sentence.before(wordAt(at)))) return vocabulary.beginsNameWord(word);
  const isNextToName = [at - 1, at + 1].some(
    (other) =>
      sentence.isFreeWord(other) &&
      !isOrdinary(sentence.keyAt(other)) &&
      vocabulary.isNameWord(sentence.keyAt(other)),
  );
  if (isOrdinary(word)) {
    const standsOut = isNextToName || (at > 0 && sentence.tokens.length <= FEW_WORDS);
    return standsOut && sentence.isCapitalised(at) && vocabulary.isNameWord(word);
  }
  if (isArea(word) && PLACE_CUE.test(sentence.before(wordAt(at)))) return false;
  return word.length >= MIN_PREFIX ? vocabulary.beginsNameWord(word) : vocabulary.isNameWord(word);
}

/** What is left becomes a skill or a name if artists have one that it fits. */
export async function readLeftoverWords(draft: Draft, skillSpans: Span[]) {
  const { sentence, vocabulary } = draft;
  const isAlone = sentence.tokens.length === 1;
  const words = sentence
    .lookUp(1, (word) => ((isFiller(word) && !isAlone) || /^[\d.]+$/.test(word) ? undefined : word))
    .map((span) => ({ ...span, isName: isName(draft, span.start, isAlone) }));

  for (const span of words) {
    const [word, typed] = [span.found, sentence.text(span)];
    let skill = await skillFor(draft, span.start, isAlone);
    let name = !skill && span.isName ? typed : undefined;
    const mayBeMisspelt =
      !skill && !name && !isOrdinary(word) && !isArea(word) && !everydayLanguageNamed(word);
    if (mayBeMisspelt && isWanted(sentence, span)) {
      skill = vocabulary.correct(word, 'skills');
      // Any long brief has a word within an edit of somebody's name.
      if (!skill && sentence.tokens.length <= FEW_WORDS)
        name = vocabulary.correct(word, 'names and skills');
      const to = skill ?? name;
      if (to) draft.corrections.push({ from: typed, to });
    }
    if (skill) addSkill(draft, span, skill, skillSpans);
    else if (name && isWanted(sentence, span)) {
      draft.names.push(name);
      sentence.read(sentence.withCue(span, NAMING));
    }
  }
}
