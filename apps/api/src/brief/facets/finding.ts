import type { Statement } from '../structure/statement';
import type { Span } from '../text/sentence';

/** Words that may say something of the person wanted. */
export interface Finding extends Span {
  statement: Statement;
}

export const at = (statement: Statement, { start, end }: Span): Finding => ({
  statement,
  start,
  end,
});

/** A filter or a wish, and the words that it came from. */
export interface Choice<Value> {
  value: Value;
  from: Finding;
}

/** What a role's own lines say, and what is said of every role in its project. */
export interface Scoped<Found> {
  own: Found[];
  shared: Found[];
}

/** Those with the highest score, in their order. A score of zero rules one out. */
export function best<Found>(findings: Found[], scoreOf: (finding: Found) => number): Found[] {
  const scores = findings.map(scoreOf);
  const top = scores.reduce((most, score) => Math.max(most, score), 0);
  return top > 0 ? findings.filter((_, place) => scores[place] === top) : [];
}
