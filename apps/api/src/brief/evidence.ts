import type { Finding } from './facets/finding';
import type { Statement } from './structure/statement';
import { isGlue } from './text/english';
import { oneOf, type Span } from './text/sentence';

const MAX_LENGTH = 80;
const MAX_IGNORED = 20;

/** Words that say how a thing is wanted, and so belong with it. */
const CUE = oneOf(
  'must|should|needed|required|essential|only|no|not|able|knows?|speaks?|speaking|speakers?|fluent|fluently|native|either|any|trained|' +
    'based|near|within|lives?|living|locals?|area|named|called|plays?|plus|bonus|advantage|preferred|preferably|ideally|desirable|helpful|useful|experience|years?',
);

const TRAILS = oneOf('based|speaking|speakers?|only|experience');

function withCues(finding: Finding): Span {
  const { statement } = finding;
  const clause = statement.clauseOf(finding);
  const isCue = (at: number) => CUE.test(statement.keyAt(at));
  const isPassed = (at: number) => isCue(at) || isGlue(statement.keyAt(at));
  let { start, end } = finding;
  for (
    let at = start - 1;
    at >= clause.start &&
    isPassed(at) &&
    !(at === finding.start - 1 && TRAILS.test(statement.keyAt(at)));
    at--
  )
    if (isCue(at)) start = at;
  for (let at = end; at < clause.end && isPassed(at); at++) {
    // A cue that has words after it belongs to them.
    const isOwn = at + 1 === clause.end || TRAILS.test(statement.keyAt(at));
    if (isCue(at) && isOwn) end = at + 1;
  }
  return { start, end };
}

const shortened = (text: string) =>
  text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH - 1).toWellFormed()}…` : text;

/** The recruiter's own words for a filter or a wish. */
export const wordsOf = (finding: Finding) => shortened(finding.statement.text(withCues(finding)));

function unusedRuns(statement: Statement, used: Span[]) {
  const runs: Span[] = [];
  for (let at = 0; at < statement.length; at++) {
    if (statement.keyAt(at) === ',' || used.some(({ start, end }) => start <= at && at < end))
      continue;
    const last = runs.at(-1);
    if (last?.end === at) last.end++;
    else runs.push({ start: at, end: at + 1 });
  }
  return runs.filter(
    (run) =>
      !statement
        .keys(run)
        .split(' ')
        .every((key) => isGlue(key) || key === ':'),
  );
}

/** Of a typed brief, the words that went unused. Of a notice, the sentences. */
export function ignoredOf(statements: Statement[], used: Finding[]): string[] {
  return statements
    .flatMap((statement) => {
      const own = used.filter((each) => each.statement === statement).map(withCues);
      const spans = statement.isTyped
        ? unusedRuns(statement, own)
        : own.length > 0
          ? []
          : [statement.whole];
      return spans.map((span) => shortened(statement.text(span)));
    })
    .slice(0, MAX_IGNORED);
}
