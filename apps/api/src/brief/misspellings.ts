import { isArea, cityNamed } from '../reference/cities';
import { everydayLanguageNamed, everydayLanguages } from '../reference/languages';
import type { Draft } from './draft';
import { isOrdinary } from './english';
import { isPlainlyALanguage } from './language';
import { spanHolding } from './sentence';
import { nearestSpelling } from './spelling';

const BRIEF_WORDS =
  'female females woman women experienced experience professional beginner newcomer speaks speaking fluent between within teenager artist'.split(
    ' ',
  );

/** Respells mistyped trades, languages and the like. Cities and skills are respelt as they are read. */
export function correctBriefWords({ sentence, trades, vocabulary, corrections }: Draft) {
  const towns = sentence.lookUp(3, (keys) => cityNamed(keys)?.isOwnName || undefined);
  const unknown = sentence.tokens.filter(
    ({ key }, at) =>
      /^[a-z]+$/.test(key) &&
      !isOrdinary(key) &&
      !trades.has(key) &&
      !vocabulary.beginsSkillWord(key) &&
      !vocabulary.isNameWord(key) &&
      !everydayLanguageNamed(key) &&
      !spanHolding(towns, at) &&
      !isArea(key),
  );
  if (unknown.length === 0) return;
  const languages = everydayLanguages().filter(({ code }) => isPlainlyALanguage(code));
  const known = [
    ...[...trades].filter(([, { isPerson }]) => isPerson).map(([noun]) => noun),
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
