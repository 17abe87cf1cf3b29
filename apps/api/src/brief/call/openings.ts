import type { Findings } from '../findings';
import { STANDING } from '../structure/standing';
import { GENDERED, PEOPLE } from '../text/words';

const MAX_OPENINGS = 500;
const COUNT = String.raw`(?<![/+$] |\d (?:- |to )?)(\d{1,3})`;
const OF_PEOPLE = `(?:(?!k |years?|yrs?|days?|ft|to|and|or|for|of|with)[a-z]+ ){0,3}?(?:${PEOPLE}|${GENDERED}|kids|children|extras|[a-z]+(?:ers|ors|ists|els|ians|ends|ents))`;

/** "x6", "3 needed", "MODELS (2)" and "4 performers". */
const ANYWHERE = [
  / x (\d{1,3}) /,
  new RegExp(
    ` ${COUNT} (?:x|needed|required|wanted|nos|openings?|positions?|vacancies|spots|pax) `,
  ),
];
const AFTER_PLURAL = /^ [^,:]*(?:s|men|ensemble|chorus) [,:-] (\d{1,3}) (?:, |$)/;
const BEFORE_PEOPLE = new RegExp(
  `(?:^ |[,:] |[a-z] - |(?:need|needs|seeking|hiring|casting|for|require|want|wanted) )(\\d{1,3}) (?:(?:-|to) \\d{1,3} )?${OF_PEOPLE} `,
);

export function openingsOf(own: Findings[]): number {
  for (const [place, { statement, trades, ages }] of own.entries()) {
    const keys = ` ${statement.tokens.map(({ key }, at) => (ages.some(({ start, end }) => start <= at && at < end) || statement.zones[at] ? '§' : key)).join(' ')} `;
    const asksForPeople = place < 2 || trades.some(({ standing }) => standing >= STANDING.stated);
    const patterns = [
      ...ANYWHERE,
      ...(asksForPeople ? [AFTER_PLURAL, BEFORE_PEOPLE] : []),
      ...(statement.label === 'openings' ? [/(\d{1,3})/] : []),
    ];
    const count = Number(patterns.map((pattern) => pattern.exec(keys)?.[1]).find(Boolean));
    if (count >= 1) return Math.min(count, MAX_OPENINGS);
  }
  return 1;
}
