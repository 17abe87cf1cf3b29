/** Holds no letter or digit, so it adds nothing to the search index. */
const MASK = '•••';
const MIN_PHONE_DIGITS = 7;

const MAY_HOLD_CONTACT = /[@＠]|[([{]at[)\]}]|\p{Nd}(?:\P{Nd}{0,3}\p{Nd}){6}/iu;

const MAILBOX = String.raw`[\p{L}\p{M}\p{N}._%+'’-]`;
const LABEL = String.raw`[\p{L}\p{M}\p{N}-]+`;
// "Follow @asha.rao" is a handle, so a space before the sign needs one after it too.
const AT = String.raw`(?:[@＠] ?| [@＠] | ?[([{]at[)\]}] ?)`;
const DOT = String.raw`(?:\.| ?[([{]dot[)\]}] ?)`;
const EMAIL = new RegExp(
  String.raw`(?<!${MAILBOX})${MAILBOX}+${AT}(?:${LABEL}${DOT})+\p{L}[\p{L}\p{M}]+`,
  'giu',
);

const DIGIT_RUN = /(?:\(?\+ ?\(?|\((?=\p{Nd}+\)))?\p{Nd}(?:[\p{Zs}\p{Pd}\p{Cf}./()]{0,3}\p{Nd})+/gu;
const DIGIT = /\p{Nd}/gu;
// A zero starts a phone number unless it starts a date or a time.
const DIALLING_PREFIX = /^\(?(?:\+|0(?!\d[./-]\d\d?\D|\d\/\d{4}(?!\d)))/;

const YEAR = String.raw`(?:19|20)\d\d`;
const TO = String.raw` ?[\p{Pd}/] ?`;
const DAY_AND_MONTH = String.raw`[0-3]?\d[./-][0-3]?\d`;
const DATE = String.raw`(?:${YEAR}[./-]${DAY_AND_MONTH}|${DAY_AND_MONTH}[./-](?:${YEAR}|\d\d))`;
const TIME = String.raw`[0-2]?\d\.[0-5][05]`;
/** Long numbers that belong in a profile: years, dates, hours, fees, audiences, measurements. */
const EVERYDAY_NUMBER = new RegExp(
  String.raw`(?<=^|[\s(])(${[
    `${DATE}(?:${TO}${DATE})?`,
    String.raw`${YEAR}(?:${TO}${YEAR})+|${YEAR}${TO}\d\d|${YEAR}(?:\.? ${YEAR})+`,
    String.raw`[01]?\d/${YEAR}${TO}[01]?\d/${YEAR}`,
    `${TIME}${TO}${TIME}`,
    String.raw`\d{1,4}00${TO}\d{1,4}00|[1-9]\d{0,3}0{5}|[1-9]\d{0,2}(?:[ .]\d00)(?:[ .]000)+`,
    String.raw`(?:1[0-4]\d|[5-9]\d)(?:-(?:1[0-4]\d|[5-9]\d)){2}`,
  ].join('|')})(?=$|[.)]*\s|\))`,
  'u',
);

const isLongEnough = (run: string) => (run.match(DIGIT)?.length ?? 0) >= MIN_PHONE_DIGITS;

function maskPhones(run: string) {
  if (!isLongEnough(run)) return run;
  if (DIALLING_PREFIX.test(run)) return MASK;
  // Splitting on a capturing group leaves the everyday numbers at the odd places.
  return run
    .split(EVERYDAY_NUMBER)
    .map((part, place) => (place % 2 || !isLongEnough(part) ? part : part.replace(DIGIT_RUN, MASK)))
    .join('');
}

/** Hides phone numbers and e-mail addresses, since all contact goes through messages. */
export function maskContacts(text: string): string {
  if (!MAY_HOLD_CONTACT.test(text)) return text;
  return text.replace(EMAIL, MASK).replace(DIGIT_RUN, maskPhones);
}
