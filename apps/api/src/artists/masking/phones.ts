import { isPossiblePhoneNumber, isValidPhoneNumber, type CountryCode } from 'libphonenumber-js/max';
import { EVERYDAY_NUMBER, kindOfNumber } from './number-context';
import { spanOf, without, type Span } from './plain-text';

export const MIN_DIGITS = 7;
/** With this many digits and no other meaning, a number can be dialled almost anywhere. */
export const FULL_DIGITS = 10;
/** Numbers without a country code are tried as these countries', by their length. */
const LONG_PLANS: CountryCode[] = ['IN', 'US', 'GB'];
const SHORT_PLANS: CountryCode[] = ['SG', 'HK', 'ES'];
/** A text with more long numbers than this loses the rest unexamined, which bounds its cost. */
const MAX_LOOKUPS = 8;

const SEPARATOR = String.raw`[\s\p{Pd}\p{Extended_Pictographic}−./\\()[\]_*|~·•=#]`;
const RUN = new RegExp(String.raw`(?:\(?\+ ?\(?|\((?=\d+\)))?\d(?:${SEPARATOR}{0,3}\d)+`, 'gu');
// A zero starts a phone number unless it starts a date, a time or a fraction.
const TRUNK_PREFIX =
  /^\(?0(?!\.|\d[./-]\d\d?(?:[./-](?:20)?\d\d(?![./-]?\d)| ?\p{Pd})|\d[./](?:19|20)\d\d(?! \d)|\d[03]0 ?\p{Pd} ?\d\d[03]0$)/u;

const USUAL_GROUPS =
  /(?<!\d)(?:\d{10,11}|\d{5}\D+\d{5,6}|\d{3,4}\D+\d{6,7}|\d{3}\D+\d{3}\D+\d{4}|\d{4,5}-\d{4})(?!\d)/;

const digitsOf = (run: string) => run.replace(/\D/g, '');

/** Lenses, sizes and days come in order, and rates and stops with decimals. */
function isList(run: string) {
  const items = run.match(/\d+(?:\.\d{1,3}(?![\d.]))?/g) ?? [];
  if (items.length < 3 || /^\D*\d{3}\D+\d{3}\D+\d{4}$/.test(run)) return false;
  const steps = items.slice(1).map((item, place) => Math.sign(Number(item) - Number(items[place])));
  const isCountdown = digitsOf(run).includes('987654');
  const isOrdered =
    !isCountdown && Math.abs(steps.reduce((sum, step) => sum + step)) === steps.length;
  const isRanges = /^\d{1,4}\p{Pd}\d{1,4}(?:[\s/|]+\d{1,4}\p{Pd}\d{1,4})+$/u.test(run);
  const hasDecimals = /\d\.\d{1,3}[\s/]/.test(run) && !/\.\d+\./.test(run);
  return (isOrdered && items.every((item) => Number(item) < 100_000)) || isRanges || hasDecimals;
}

/** Phone numbers written in digits, in plain text. */
export function findPhones(text: string): Span[] {
  let lookups = 0;
  const isValid = (number: string, plans: CountryCode[]) =>
    ++lookups > MAX_LOOKUPS || plans.some((plan) => isValidPhoneNumber(number, plan));

  /** Leaves out an age or an hour that stands beside a whole number. */
  function trimmed(run: string, start: number): Span {
    const lead = /^\d\d?\W*\s/.exec(run)?.[0].length ?? 0;
    const tail = /\s\W*\d\d?$/.exec(run)?.[0].length ?? 0;
    const core = run.slice(lead, run.length - tail);
    const isWhole = core !== run && digitsOf(core).length >= FULL_DIGITS && USUAL_GROUPS.test(core);
    return isWhole && !isValid(run, LONG_PLANS)
      ? [start + lead, start + run.length - tail]
      : [start, start + run.length];
  }

  function isPhone(run: string, span: Span) {
    const digits = digitsOf(run);
    if (digits.length < MIN_DIGITS) return false;
    const kind = kindOfNumber(text, span);
    if (kind) return kind === 'phone';
    if (isList(run)) return false;
    if (digits.length < FULL_DIGITS) {
      const isGrouped = /^(?:\d{4} \d{4}|\d{3} \d{3} \d{3})$/.test(run);
      return /^[2-9]\d\d-(?!1)\d{4}$/.test(run) || (isGrouped && isValid(digits, SHORT_PLANS));
    }
    const isPartOfCode = /\p{L}/u.test(text.charAt(span[0] - 1));
    return (!isPartOfCode && USUAL_GROUPS.test(run)) || isValid(digits, LONG_PLANS);
  }

  function hasDiallingPrefix(run: string, span: Span) {
    const digits = digitsOf(run);
    if (
      digits.length < MIN_DIGITS ||
      /\d[,:]?$/.test(text.slice(Math.max(0, span[0] - 2), span[0]))
    )
      return false;
    if (run.includes('+'))
      return digits.length >= FULL_DIGITS || isPossiblePhoneNumber(`+${digits}`);
    return (
      digits.length >= FULL_DIGITS - 1 &&
      TRUNK_PREFIX.test(run) &&
      kindOfNumber(text, span) !== 'other'
    );
  }

  return [...text.matchAll(RUN)].flatMap((whole) => {
    const { 0: run, index } = whole;
    if (run.length < MIN_DIGITS) return [];
    if (hasDiallingPrefix(run, spanOf(whole))) return [trimmed(run, index)];
    const rest = without(run, [...run.matchAll(EVERYDAY_NUMBER)].map(spanOf));
    return [...rest.matchAll(RUN)].flatMap(({ 0: part, index: offset }) => {
      const start = index + offset;
      return isPhone(part, [start, start + part.length]) ? [trimmed(part, start)] : [];
    });
  });
}
