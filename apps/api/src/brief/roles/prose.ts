import { MAX_BREAKDOWN_ROLES } from '@callboard/contract';
import type { Finding } from '../facets/finding';
import type { Findings, ReadLine } from '../findings';
import { STANDING } from '../structure/standing';
import { oneOf } from '../text/sentence';
import { BILLING, GENDERED } from '../text/words';

const ONLY_DESCRIBES = oneOf(
  `(?:(?:${GENDERED}|${BILLING}|[mf]|an?|in|her|his|their|any|gender|or|/|aged?|playing|screen|actual|range|years?|yrs?|old|early|mid|late|about|around|between|to|and|[\\d+-]\\S*)(?: |$))*`,
);
const GOES_ON = /^(?:she|he|her|his|they|must|should|needs?)$/;

/** What each person in a sentence is known by: an age, or else a trade that is asked for. */
function anchorsOf({ ages, trades, statement }: Findings, byAge: boolean): Finding[] {
  if (byAge)
    return ages
      .filter(({ kind, standing }) => kind === 'number' && standing > STANDING.aside)
      .filter(({ standing }, at) => at === 0 || standing !== STANDING.character);
  return trades.filter(
    ({ trade, standing, isAbility, start }) =>
      trade.isPerson &&
      !isAbility &&
      (standing === STANDING.sought ||
        (standing > STANDING.aside &&
          /(?:^|, |: |and |plus )(?:an?|\d+) (?:\S+ ){0,3}$/.test(
            `${statement.before({ start, end: start })} `,
          ))) &&
      !/(?:or|\/)$/.test(statement.before({ start, end: start })),
  );
}

/** Where the words about this person begin: at their name, and after the last person's anchor. */
function startOf(anchor: Finding, previous: Finding | undefined, byAge: boolean) {
  const { statement } = anchor;
  const floor = previous?.statement === statement ? previous.end : 0;
  let { start } = statement.clauseOf(anchor);
  while (
    byAge &&
    start > floor + 1 &&
    ONLY_DESCRIBES.test(statement.keys({ start, end: anchor.start }).replace(/[,:]( |$)/g, ''))
  ) {
    start = statement.clauseOf({ start: start - 2, end: start - 1 }).start;
  }
  for (let at = Math.max(start, floor); at < anchor.start; at++) {
    if (
      /^(?:and|plus)$/.test(statement.keyAt(at)) &&
      (floor > 0 || at === start) &&
      !/^\d/.test(statement.keyAt(at + 2))
    )
      start = at + 1;
    if (statement.keyAt(at) === 'and' && floor > 0 && start <= floor) start = at + 1;
  }
  const isNamed =
    !ONLY_DESCRIBES.test(statement.keys({ start, end: anchor.start })) ||
    !byAge ||
    statement.keys({ start, end: anchor.end + 2 }).match(GENDERED);
  return start >= floor && isNamed ? statement.tokens[start].from : undefined;
}

/** Rewrites prose that names several people as a list of them, if it does. */
export function proseAsList(lines: ReadLine[]): string | undefined {
  const all = lines
    .flatMap(({ findings }) => findings)
    .filter(({ statement }) => statement.label !== 'age');
  const [starts] = [true, false]
    .map((byAge) => {
      const anchors = all
        .flatMap((findings) => anchorsOf(findings, byAge))
        .slice(0, MAX_BREAKDOWN_ROLES);
      const kinds = anchors.map((each) => each.statement.keys(each).replace(/s$/, ''));
      const distinct = byAge ? anchors : anchors.filter((_, at) => kinds.indexOf(kinds[at]) === at);
      return distinct.flatMap((anchor, at) => {
        const from = startOf(anchor, distinct[at - 1], byAge);
        return from === undefined ? [] : { from, statement: anchor.statement };
      });
    })
    .filter(({ length }) => length >= 2);
  if (!starts) return undefined;

  const { source } = starts[0].statement;
  const last = all.findIndex(({ statement }) => statement === starts[starts.length - 1].statement);
  const closing = all.slice(last + 1).find(({ statement }) => !GOES_ON.test(statement.keyAt(0)));
  const cuts = [
    0,
    ...starts.map(({ from }) => from),
    closing?.statement.tokens[0].from ?? source.length,
  ];
  const parts = cuts.map((from, at) => source.slice(from, cuts[at + 1]));
  const roles = parts.slice(1, -1).map(
    (part, at) =>
      `Role ${at + 1}: ${part
        .trim()
        .replace(/\s+/g, ' ')
        .replace(/(?:[,;]| and| plus)+$/, '')}`,
  );
  return [parts[0], roles.join('\n'), parts[parts.length - 1]].join('\n\n');
}
