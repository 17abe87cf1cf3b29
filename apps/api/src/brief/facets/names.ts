import type { Correction, Term } from '@callboard/contract';
import { cityNamed, isArea } from '../../reference/cities';
import { everydayLanguageNamed } from '../../reference/languages';
import type { Knowledge } from '../knowledge';
import { isWanted } from '../structure/stance';
import type { Statement } from '../structure/statement';
import { isFiller, isOrdinary } from '../text/english';
import { endsWith, phrase, startsWith, wordAt, type Span } from '../text/sentence';
import { at, type Finding } from './finding';

/** Search words that a typed brief gives as they stand: a name, a credit, a skill in quotes or unfinished. */
export interface WordFinding extends Finding {
  field: 'q' | 'credit' | 'skills';
  term: Term;
  correction?: Correction;
}

const MIN_PREFIX = 3;
const LARGE_CITY = 500_000;
const FEW_WORDS = 4;
const MAX_CORRECTIONS = 3;
const QUOTED = phrase('"');
const CREDITED = phrase(
  '(?:worked|acted|appeared|starred|featured|seen|credited|credits?) (?:on|in|includes?)',
);
const NAMING = endsWith('named|called|name(?: is)?');
const PLACE_CUE = endsWith('in|near|from|around|of');
const LIKENESS = startsWith('(?:[^ ,]+ )?(?:type|look ?alike|style|vibe)');

const wordsAt = (
  statement: Statement,
  span: Span,
  field: WordFinding['field'],
  text = statement.text(span),
  whole = false,
): WordFinding => ({
  ...at(statement, span),
  field,
  term: { text, whole },
});

function findCredits(statement: Statement) {
  return statement.find(CREDITED).flatMap(({ end: start }) => {
    if (statement.keyAt(start) === '"')
      return wordsAt(
        statement,
        wordAt(start),
        'credit',
        statement.text(wordAt(start)).slice(1, -1),
      );
    let end = start;
    while (statement.isFreeWord(end) && statement.startsUpperCase(end)) end++;
    const keys = statement.keys({ start, end });
    const isTitle =
      end > start &&
      !cityNamed(keys)?.isOwnName &&
      !isArea(keys) &&
      !everydayLanguageNamed(statement.keyAt(start));
    return isTitle ? wordsAt(statement, { start, end }, 'credit') : [];
  });
}

/** A quoted skill or name is searched whole. Anything else in quotes, such as a title, is not. */
function findQuoted(statement: Statement, { vocabulary }: Knowledge) {
  return statement.find(QUOTED).flatMap((span) => {
    const text = statement.text(span).slice(1, -1);
    const skill = vocabulary.findSkill(text);
    if (statement.zones[span.start] || !isWanted(statement, span)) return [];
    if (skill) return wordsAt(statement, span, 'skills', skill, true);
    return statement.length === 1 || NAMING.test(statement.before(span))
      ? wordsAt(statement, span, 'q', text, true)
      : [];
  });
}

function mayBeFullName(statement: Statement, span: Span, { vocabulary, trades }: Knowledge) {
  const [first, last] = statement.keys(span).split(' ');
  if (!last || !vocabulary.isNameWord(first) || everydayLanguageNamed(first)) return false;
  if (
    statement.zones[span.start] ||
    LIKENESS.test(statement.after(span)) ||
    cityNamed(statement.keys(span))?.isOwnName
  )
    return false;
  // "Will Young" and "Bryan Singer" are names when they are all that was typed.
  if (statement.length === 2)
    return trades.has(last)
      ? vocabulary.isNameWord(last) &&
          !isOrdinary(first) &&
          (cityNamed(first)?.population ?? 0) < LARGE_CITY
      : vocabulary.beginsNameWord(last);
  const isProse =
    isOrdinary(first) ||
    isFiller(last) ||
    trades.has(last) ||
    vocabulary.isSkillWord(first) ||
    PLACE_CUE.test(statement.before(span));
  return (
    !isProse &&
    vocabulary.isNameWord(last) &&
    !cityNamed(last)?.isOwnName &&
    statement.length <= FEW_WORDS + 2 &&
    !/\d/.test(statement.keys(statement.whole))
  );
}

/** These are taken first, so that "Paris Adams" and "Dawn French" stay whole. */
export function findWholeNames(statement: Statement, knowledge: Knowledge): WordFinding[] {
  const found = findCredits(statement);
  found.forEach((span) => statement.take(span));
  const names = statement.lookUp(
    2,
    (_, span) => mayBeFullName(statement, span, knowledge) || undefined,
  );
  found.push(
    ...findQuoted(statement, knowledge),
    ...names.map((span) => wordsAt(statement, span, 'q')),
  );
  found.forEach((span) => statement.take(span));
  return found;
}

function isName(statement: Statement, place: number, { vocabulary }: Knowledge) {
  const [word, span] = [statement.keyAt(place), wordAt(place)];
  if (!statement.isQuery) return false;
  if (NAMING.test(statement.before(span))) return true;
  if (
    /\d/.test(statement.keys(statement.whole)) ||
    statement.length > FEW_WORDS ||
    LIKENESS.test(statement.after(span)) ||
    PLACE_CUE.test(statement.before(span)) ||
    isArea(word)
  )
    return false;
  const isCapitalised = place > 0 && statement.isCapitalised(place);
  if (isOrdinary(word)) return isCapitalised && vocabulary.isNameWord(word);
  return (
    isCapitalised ||
    vocabulary.isNameWord(word) ||
    (word.length >= MIN_PREFIX && place === statement.length - 1 && vocabulary.beginsNameWord(word))
  );
}

/** What is left of a typed brief may be a name, or a skill that is misspelt or unfinished. */
export function findLeftovers(
  statement: Statement,
  knowledge: Knowledge,
  read: Span[],
): WordFinding[] {
  const { vocabulary } = knowledge;
  let tries = MAX_CORRECTIONS;
  return statement
    .lookUp(1, (word, { start }) =>
      isFiller(word) || /^\d/.test(word) || statement.zones[start] ? undefined : word,
    )
    .filter(
      (span) =>
        !read.some(({ start, end }) => start <= span.start && span.start < end) &&
        isWanted(statement, span),
    )
    .flatMap((span) => {
      const word = span.found;
      const isStrange = !isOrdinary(word) && !isArea(word) && !everydayLanguageNamed(word);
      const isLast =
        span.end === statement.length &&
        (statement.length === 1 || (isStrange && word.length >= MIN_PREFIX));
      if (
        isLast &&
        vocabulary.beginsSkillWord(word) &&
        !vocabulary.isSkillWord(word) &&
        !vocabulary.beginsNameWord(word)
      )
        return wordsAt(statement, span, 'skills', word);
      const to =
        isStrange && !vocabulary.beginsNameWord(word) && tries-- > 0
          ? vocabulary.correct(word, 'skills')
          : undefined;
      const [term] = (to && knowledge.skills.holding(to)?.terms) || [];
      if (to && term)
        return {
          ...wordsAt(statement, span, 'skills'),
          term,
          correction: { from: statement.text(span), to },
        };
      return isName(statement, span.start, knowledge) ? wordsAt(statement, span, 'q') : [];
    });
}
