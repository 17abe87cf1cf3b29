import { en, type ParsedComponents } from 'chrono-node';
import type { Findings } from '../findings';
import type { Statement } from '../structure/statement';
import { holds } from '../text/sentence';
import { CURRENCY, MONTH } from '../text/words';

const MAX_PAY_NOTE = 300;
const MAX_DATED_SENTENCES = 8;
const MAX_DATED_LENGTH = 240;
const DAY_MS = 86_400_000;

const PAYS = holds(
  `(?:${CURRENCY}) \\d\\S*|\\d\\S* (?:${CURRENCY}|/ -)|unpaid|(?:budget|pay|pays|payment|fee|salary|stipend|remuneration|per day|rate) (?:\\S+ ){0,2}\\d\\S*|\\d\\S* (?:k )?(?:per|a|/) (?:day|show|week|month|hour)|` +
    'expenses only|(?:is|are) paid|^paid|tfp|profit share|copy , credit',
);

/** The sentences about pay: the role's own, or else the project's. */
export function payNoteOf(own: Findings[], shared: Findings[]): string | undefined {
  const ofPay = (findings: Findings[]) =>
    findings
      .map(({ statement }) => statement)
      .filter(
        (each) =>
          each.label === 'pay' ||
          (!each.zones.includes('story') && PAYS.test(each.keys(each.whole))),
      );
  const statements = [ofPay(own), ofPay(shared)].find(({ length }) => length > 0) ?? [];
  const sentences = statements.map((each) => each.text(each.whole));
  return sentences.join('. ').slice(0, MAX_PAY_NOTE).toWellFormed() || undefined;
}

const DATED = holds(`${MONTH}|\\d\\d? / \\d\\d?|\\d{4} - \\d\\d - \\d\\d`);
const CUES = {
  deadline:
    /\b(?:deadline|last date|closing date|closes?|expires?|due|no later than|(?:apply|send|submi\w+|register|mail|email|tapes?|applications?|entries|dm|share|reply)\b.*\b(?:by|before|until|till))\b/gi,
  other:
    /\b(?:auditions?|callbacks?|recalls?|casting|interviews?|posted|workshop|fitting|wardrobe)\b/gi,
  work: /\b(?:shoots?|shooting|film(?:s|ing)|rehears\w+|record\w+|perform\w*|runs?|contracts?|tour\w*|shows?|event|works?|dates?|season|opens|gig)\b/gi,
};
type Kind = keyof typeof CUES;

interface Dated {
  kind: Kind | undefined;
  first: string;
  last: string;
}

const dayOf = (parts: ParsedComponents) =>
  new Date(Date.UTC(parts.get('year') ?? 0, (parts.get('month') ?? 1) - 1, parts.get('day') ?? 1))
    .toISOString()
    .slice(0, 10);

/** What the nearest cue before a date, or else its label, says that it is. */
function kindOf(before: string, { label }: Statement): Kind | undefined {
  const ends = Object.entries(CUES).map(([kind, cue]) => {
    const last = [...before.matchAll(cue)].at(-1);
    return { kind: kind as Kind, end: last ? last.index + last[0].length : -1 };
  });
  const nearest = ends.reduce((best, each) => (each.end > best.end ? each : best));
  if (label === 'deadline') return label;
  return nearest.end >= 0 ? nearest.kind : label === 'dates' ? 'work' : undefined;
}

/**
 * V8 compiles chrono's patterns on their first two uses, for Latin-1 text and again for wider text.
 * That would hold up every request for as long as the first breakdown takes.
 */
export function compileDatePatterns() {
  for (const reader of [en.GB, en.casual]) {
    for (const text of ['3 May', '3 May', '3 May ₹', '3 May ₹']) reader.parse(`Shoot on ${text}`);
  }
}

const datedIn = new WeakMap<Statement, Dated[]>();

function datesIn(statement: Statement, now: Date): Dated[] {
  const text = statement
    .text(statement.whole)
    .slice(0, MAX_DATED_LENGTH)
    .replace(/(?<=\d(?:st|nd|rd|th)?) ?(?:&|and) ?(?=\d)/g, '-');
  // 4/6 is April to some and June to others, so it is read only where another date settles it.
  const pairs = [...text.matchAll(/\b(\d\d?)\/(\d\d?)\b/g)];
  const isDayFirst = pairs.some(([, first]) => Number(first) > 12);
  const isSettled = isDayFirst || pairs.some(([, , second]) => Number(second) > 12);
  const isNamedDayFirst = new RegExp(`\\d(?:st|nd|rd|th)? (?:of )?(?:${MONTH})`, 'i').test(text);
  // Work that began last week is not next year's.
  const since = new Date(now.getTime() - 30 * DAY_MS);
  return (isDayFirst || isNamedDayFirst ? en.GB : en.casual)
    .parse(text, since, { forwardDate: true })
    .filter(
      ({ start, text: words }) =>
        start.isCertain('day') &&
        start.isCertain('month') &&
        /\d/.test(words) &&
        (isSettled || !words.includes('/')) &&
        !/today|tomorrow|\b(?:days?|weeks?|months?|years?|hours?)\b/i.test(words),
    )
    .map(({ start, end, index }) => ({
      kind: kindOf(text.slice(0, index), statement),
      first: dayOf(start),
      last: dayOf(end ?? start),
    }));
}

/** The deadline and the working dates, where the text gives them to the day. */
export function datesOf(findings: Findings[], now: Date) {
  const dates = findings
    .map(({ statement }) => statement)
    .filter((each) => each.label !== 'story' && DATED.test(each.keys(each.whole)))
    .slice(0, MAX_DATED_SENTENCES)
    .flatMap((each) => datedIn.get(each) ?? datedIn.set(each, datesIn(each, now)).get(each) ?? []);
  const days = dates
    .filter(({ kind }) => kind === 'work')
    .flatMap(({ first, last }) => [first, last])
    .sort();
  return {
    deadline: dates.find(({ kind }) => kind === 'deadline')?.last,
    workStart: days.at(0),
    workEnd: days.at(-1),
  };
}
