import { DateTime } from 'luxon';
import * as z from 'zod';

/** The usual spelling, which skips the slow parsers. PostgreSQL refuses offsets past 15 hours. */
const ISO_INSTANT = z.regexes.datetime({ offset: true, precision: null });
const PLAUSIBLE = /^(19|2\d)\d\d-(?!.*[+-](1[6-9]|2\d):\d\d$)/;

const OPTIONS = { zone: 'utc', locale: 'en' };
// 01/02/2027 is January in one country and February in the next, so it is not among these.
const DAYS = ['yyyy/M/d', 'yyyy.M.d', 'd MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy'];
const FORMATS = ['', ' H:mm:ss', ' H:mm', ' h:mm:ss a', ' h:mm a'].flatMap((time) =>
  [...DAYS, 'd-MMM-yyyy', 'yyyy-M-d'].map((day) => DateTime.buildFormatParser(day + time, OPTIONS)),
);

function* readings(text: string) {
  yield DateTime.fromISO(text.toUpperCase(), OPTIONS);
  yield DateTime.fromSQL(text, OPTIONS);
  yield DateTime.fromRFC2822(text, OPTIONS);
  const plain = text.replace(/[,\s]+/g, ' ');
  for (const format of FORMATS) yield DateTime.fromFormatParser(plain, format, OPTIONS);
}

/** An unambiguous date, with or without a time, as ISO 8601. With no offset it is in UTC. */
export function parseInstant(given: string): string | undefined {
  if (ISO_INSTANT.test(given) && PLAUSIBLE.test(given)) return given;
  const text = given.trim();
  // A bare time or year would borrow the rest from today.
  if (text.length < 8 || /^\d\d:/.test(text)) return undefined;
  for (const reading of readings(text)) {
    const instant = reading.toISO();
    if (instant) return PLAUSIBLE.test(instant) ? instant : undefined;
  }
  return undefined;
}
