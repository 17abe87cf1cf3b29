import { isArea, cityNamed } from '../reference/cities';
import { everydayLanguageNamed, everydayLanguages } from '../reference/languages';
import type { Draft } from './draft';
import { isOrdinary } from './english';
import { isPlainlyALanguage } from './language';
import { nearestSpelling } from './spelling';

const BRIEF_WORDS =
  'female females woman women experienced experience professional beginner newcomer speaks speaking fluent between within teenager artist'.split(
    ' ',
  );

/** Respells mistyped trades, languages and the like. Cities and skills are respelt as they are read. */
export function correctBriefWords({ sentence, trades, vocabulary, corrections }: Draft) {
  const unknown = sentence.tokens.filter(
    ({ key }) =>
      /^[a-z]+$/.test(key) &&
      !isOrdinary(key) &&
      !trades.has(key) &&
      !vocabulary.beginsSkillWord(key) &&
      !vocabulary.isNameWord(key) &&
      !everydayLanguageNamed(key) &&
      !cityNamed(key)?.isOwnName &&
      !isArea(key),
  );
  if (unknown.length === 0) return;
  const languages = everydayLanguages().filter(({ code }) => isPlainlyALanguage(code));
  const known = [
    ...trades.keys(),
    ...BRIEF_WORDS,
    ...languages.map(({ name }) => name.toLowerCase()),
  ].filter((word) => !word.includes(' '));
  for (const token of unknown) {
    const spelling = nearestSpelling(token.key, known);
    if (!spelling || spelling === token.key) continue;
    corrections.push({ from: token.text, to: spelling });
    token.key = spelling;
  }
}
