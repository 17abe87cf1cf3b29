import { fold } from '../../text/words';

export interface Token {
  /** What patterns match: a folded word, a number, or one of `, . : - / + < > " $ @ %`. */
  key: string;
  /** Where it stands in the text. The several keys of `5'7"` share one place. */
  from: number;
  to: number;
}

const MAX_KEY_LENGTH = 40;
const ONES = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const TEENS = 'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const SAME_AS = new Map<string, string>([
  ...[...ONES, ...TEENS].map((word, at): [string, string] => [word, `${at + 1}`]),
  ...TENS.flatMap((word, at): [string, string][] => [
    [word, `${at + 2}0`],
    [word.replace(/y$/, 'ies'), `${at + 2}0s`],
    ...ONES.slice(0, 9).map((one, unit): [string, string] => [word + one, `${at + 2}${unit + 1}`]),
  ]),
  ...[...'€£₹¥₦₱₩'].map((sign): [string, string] => [sign, '$']),
  ...[...'.!?。।…'].map((sign): [string, string] => [sign, '.']),
  ['&', 'and'],
  ['n', 'and'],
  ['~', 'around'],
  ['≤', 'upto'],
  ['≥', '>'],
  ['×', 'x'],
  ['=', ':'],
  ['artiste', 'artist'],
  ['artistes', 'artists'],
]);

const digitsOf = (text: string) => text.match(/\d+(?:\.\d+)?/g) ?? [];
const lettersOf = (text: string) => fold(text).replace(/[^\p{L}\p{M}\p{N}&+#]/gu, '');
const wordKey = (text: string) => SAME_AS.get(lettersOf(text)) ?? lettersOf(text);
const LETTERS = String.raw`\p{L}[\p{L}\p{M}\p{Cf}]*`;

/** Each kind of token, the most particular first, with the keys that it gives. */
const KINDS: [pattern: string, keys: (text: string) => string[]][] = [
  [String.raw`(?:https?://|www\.|[\w.+-]{1,64}@(?=[\w-]+\.)|@(?=\p{L}))\S*[\w/]`, () => ['@']],
  [
    String.raw`(?<![\d.])[3-7] ?(?:['’‘′\x60] ?\.?|["”])(?:1[01]|0?\d)(?:\.\d)?(?!\d) ?(?:["”“″]|['’′]{1,2})?`,
    (text) => [text[0], 'ft', String(Number(digitsOf(text.slice(1))[0]))],
  ],
  [String.raw`(?<![\d.])[3-7](?:\.\d\d?)?['’′\x60](?!\p{L})`, (text) => [...digitsOf(text), 'ft']],
  [String.raw`\b(?:[12]m\d\d\b|1,\d\d ?m\b)`, (text) => [digitsOf(text).join('.'), 'm']],
  [String.raw`(?<!\d)["“„«][^"“”„«»\n]{1,80}["“”»]`, () => ['"']],
  [String.raw`(?<!\S)['‘][^\s'‘’](?:[^'‘’\n]|['’](?=\p{L})){1,60}['’](?!\p{L})`, () => ['"']],
  [String.raw`(?<=(?:over|under)[ -])\d[1-9]s\b`, (text) => digitsOf(text)],
  [String.raw`\d{1,3}0['’]?s\b|\d\d?(?:st|nd|rd|th)\b`, (text) => [lettersOf(text)]],
  [String.raw`\d\d?:\d\d\b`, (text) => [text]],
  [
    String.raw`\d+(?:(?:,\d\d){0,3}(?:,\d{3})+(?!\d))?(?:\.\d+)?`,
    (text) => [text.replaceAll(',', '')],
  ],
  [
    String.raw`(?:${TENS.join('|')})(?:[ -](?:${ONES.slice(0, 9).join('|')})\b|(?=something|ish))`,
    (text) => [wordKey(text)],
  ],
  [String.raw`y/o\b|\p{L}\.\p{L}(?!\p{L})\.?`, (text) => [lettersOf(text)]],
  [String.raw`w/(?!o)`, () => ['with']],
  [
    String.raw`${LETTERS}(?:['’‘\x60&]${LETTERS}){0,3}(?:\+\+|#)?|\p{N}+`,
    (text) => [wordKey(text)],
  ],
  // A hyphen inside a word only separates: "Hindi-speaking", "mid-30s", "25-year-old".
  [
    String.raw`(?<=\p{L})(?<!\b(?:ft|yrs?|years?|teens)|\d ?(?:s|cm|m|in|k))[-‐‑](?=[\p{L}\d])|[-‐‑](?=olds?\b)|(?<=\d)[-‐‑](?=\p{L})(?!early|mid|late)`,
    () => [],
  ],
  [String.raw`(?<=\d ?)~(?= ?\d)|:-|[\p{Pd}−]+`, (text) => [text === ':-' ? ':' : '-']],
  [String.raw`<=`, () => ['upto']],
  [String.raw`[.!?…]+|[。।:=/+<>≤≥~&$€£₹¥₦₱₩%×]`, (text) => [SAME_AS.get(text[0]) ?? text[0]]],
  [String.raw`[,;()[\]|•·、،\t\p{Extended_Pictographic}]`, () => [',']],
];
const TOKEN = new RegExp(KINDS.map(([pattern]) => `(${pattern})`).join('|'), 'giu');

/** Plain forms for styled letters and digits. What would grow, such as a ligature, stays as it is. */
export const plainText = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/(\d)\ufe0f?\u20e3/g, '$1. ')
    .replace(/[*_]/g, '')
    .replace(/[^\p{ASCII}º]/gu, (sign) => {
      const plain = sign.normalize('NFKC');
      return plain.length === 1 ? plain : sign;
    });

/** The tokens of one line, which begins at `offset` in the text. */
export function tokenize(line: string, offset: number): Token[] {
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(line); match; match = TOKEN.exec(line)) {
    const [, keysOf] = KINDS[match.indexOf(match[0], 1) - 1];
    const from = offset + match.index;
    for (const key of keysOf(match[0].slice(0, MAX_KEY_LENGTH))) {
      if (key) tokens.push({ key, from, to: from + match[0].trimEnd().length });
    }
  }
  return tokens;
}
