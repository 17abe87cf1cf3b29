import { isNegated, isOptional, NEGATION } from './negation';
import type { Sentence } from './sentence';

/**
 * Reads a filter with a few fixed values, as a comma list. Negated words rule their values out, so
 * "no beginners" leaves the other levels. Nothing is returned when every value would do.
 */
export function chooseAmong<Value extends string>(
  sentence: Sentence,
  all: readonly Value[],
  phrases: { pattern: RegExp; values: Value[] }[],
): string | undefined {
  const wanted = new Set<Value>();
  const unwanted = new Set<Value>();
  for (const { pattern, values } of phrases) {
    for (const span of sentence.find(pattern)) {
      if (isOptional(sentence, span)) {
        sentence.ignore(span);
        continue;
      }
      for (const value of values) (isNegated(sentence, span) ? unwanted : wanted).add(value);
      sentence.read(sentence.withCue(span, NEGATION));
    }
  }
  const chosen = all.filter(
    (value) => !unwanted.has(value) && (wanted.size === 0 || wanted.has(value)),
  );
  return chosen.length > 0 && chosen.length < all.length ? chosen.join() : undefined;
}
