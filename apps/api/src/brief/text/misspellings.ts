import type { Correction } from '@callboard/contract';
import { cityNamed, isArea } from '../../reference/cities';
import { everydayLanguageNamed } from '../../reference/languages';
import type { Knowledge } from '../knowledge';
import type { Statement } from '../structure/statement';
import { isOrdinary } from './english';
import { wordAt } from './sentence';
import { nearestSpelling } from './spelling';

/** Respells mistyped trades, languages and the like. Cities and skills are respelt as they are read. */
export function correctSpelling(statement: Statement, { trades, vocabulary, ownWords }: Knowledge) {
  const corrections: Correction[] = [];
  statement.tokens.forEach(({ key }, at) => {
    // In a notice, a strange word with a capital is a name.
    const mayBeName = !statement.isTyped && at > 0 && statement.isCapitalised(at) && key.length < 7;
    if (mayBeName || !/^[a-z]{5,}$/.test(key) || isOrdinary(key) || trades.has(key)) return;
    const spelling = nearestSpelling(key, ownWords);
    if (!spelling || spelling === key) return;
    const isKnown =
      vocabulary.beginsSkillWord(key) ||
      vocabulary.isNameWord(key) ||
      everydayLanguageNamed(key) ||
      isArea(key) ||
      [0, 1].some((back) =>
        [1, 2].some(
          (on) => cityNamed(statement.keys({ start: at - back, end: at + on }))?.isOwnName,
        ),
      );
    if (isKnown) return;
    corrections.push({ from: statement.text(wordAt(at)), to: spelling });
    statement.respell(at, spelling);
  });
  return corrections;
}
