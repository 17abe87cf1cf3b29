import { kindOfNumber } from './number-context';
import { FULL_DIGITS, MIN_DIGITS } from './phones';
import { anyOf, type Span } from './plain-text';

/** English, Hindi in both scripts, Spanish, French and German, from zero to nine. */
const DIGIT_NAMES = [
  'zero oh o nought naught nil shunya shoonya sunya sifar cero zéro null शून्य ज़ीरो जीरो',
  'one ek uno un eins एक',
  'two do dos deux zwei दो',
  'three teen tin tres trois drei तीन',
  'four char chaar cuatro quatre vier चार',
  'five panch paanch paach cinco cinq fünf पांच पाँच',
  'six che chhe cheh chheh chah chhah chhai seis sechs छह छः छे',
  'seven saat sat siete sept sieben सात',
  'eight aath aat ath ocho huit acht आठ',
  'nine nau nao nueve neuf neun नौ',
];
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';

const standingFor = (digits: string, names: string) =>
  names.split(' ').map((name) => [name, digits] as const);
/** Only the count of digits matters for a word that is no single digit; `t` awaits its units. */
const DIGITS_OF = new Map([
  ...DIGIT_NAMES.flatMap((names, digit) => standingFor(String(digit), names)),
  ...standingFor('t', TENS),
  ...standingFor('##', `${TEENS} triple treble hundred`),
  ...standingFor('#', 'double'),
  ...standingFor('###', 'thousand'),
  ...standingFor('', 'plus dash hyphen dot space then phir x'),
]);
const NAME = anyOf([...DIGITS_OF.keys()].sort((a, b) => b.length - a.length).join(' '));
const NAMES = new RegExp(NAME, 'g');
const LONG_NAME = anyOf([...DIGITS_OF.keys()].filter((name) => name.length > 2).join(' '));

export const SPELT_HINT = String.raw`${LONG_NAME}(?:[^\p{L}]{0,12}${NAME}){2}|\d[oli]+\W?\d|\d\W?${NAME}\W?\d|\d{4}\W?${NAME}|${NAME}\W?\d{4}`;

const PIECE = /\d+|[\p{L}\p{M}]+/gu;
const DECIMALS = /^(?:\d\.\d[\s/,]+){2}/;
const YEARS_OR_SUMS = /(?:19|20)\d\d\D+(?:19|20)\d\d|,\d{3}\b.*,\d{3}\b/;
const GAP = /^[^\0:]{0,3}$/;

/** Also reads names run together, and letters typed for the digits that they look like. */
function digitsIn(piece: string, touchesDigit: boolean) {
  if (/^\d/.test(piece)) return piece;
  if (touchesDigit && /^[oli]+$/.test(piece)) return piece.replace(/o/g, '0').replace(/\D/g, '1');
  const known = DIGITS_OF.get(piece);
  if (known !== undefined || piece.length < 6) return known;
  const names = piece.match(NAMES) ?? [];
  return names.join('') === piece ? names.map((name) => DIGITS_OF.get(name)).join('') : undefined;
}

interface Piece {
  span: Span;
  digits: string;
  isWord: boolean;
}

function* chainsIn(text: string) {
  let chain: Piece[] = [];
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    const end = index + piece.length;
    const digits = digitsIn(piece, /\d/.test(text.charAt(index - 1) + text.charAt(end)));
    const last = chain.at(-1);
    if (last && (digits === undefined || !GAP.test(text.slice(last.span[1], index)))) {
      yield chain;
      chain = [];
    }
    if (digits !== undefined) chain.push({ span: [index, end], digits, isWord: /^\D/.test(piece) });
  }
  yield chain;
}

/** A dancer's "five, six, seven, eight": each is one more than the last, or starts again. */
const isCounting = (digits: string) =>
  [...digits].every(
    (digit, place) => '15'.includes(digit) || Number(digit) === Number(digits[place - 1]) + 1,
  );

function isPhone(text: string, chain: Piece[], span: Span) {
  const digits = chain
    .map((piece) => piece.digits)
    .join('')
    .replace(/t[1-9]?/g, '##');
  if (digits.length < MIN_DIGITS || isCounting(digits)) return false;
  const kind = kindOfNumber(text, span);
  if (kind === 'other') return false;
  const words = chain.filter((piece) => piece.isWord && piece.digits).length;
  const isWordy = words >= 3 || chain.some((piece) => piece.isWord && piece.digits.length > 3);
  const written = text.slice(...span);
  const isDigitByDigit =
    chain.every((piece) => piece.digits.length <= 1) && !DECIMALS.test(written);
  if (isWordy) return digits.length >= FULL_DIGITS || words > MIN_DIGITS || kind === 'phone';
  if (isDigitByDigit) return digits.length >= FULL_DIGITS;
  // With few words or none, only a number that is whole with them and broken without counts.
  const isWhole = digits.length === FULL_DIGITS && !YEARS_OR_SUMS.test(written);
  return isWhole && (kind === 'phone' || (words > 0 && /^[6-9]/.test(digits)));
}

/** Phone numbers in words, in words and digits mixed, or in pieces with anything between them. */
export function findSpeltPhones(text: string): Span[] {
  return [...chainsIn(text)].flatMap((pieces) => {
    const chain = pieces.slice(0, pieces.findLastIndex((piece) => piece.digits) + 1);
    if (!chain.some((piece) => piece.isWord) && chain.length < 2) return [];
    const span: Span = [chain[0].span[0], chain[chain.length - 1].span[1]];
    return isPhone(text, chain, span) ? [span] : [];
  });
}
