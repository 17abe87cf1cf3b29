import { fold } from '../text/words';

export interface Token {
  /** As typed, to show back. */
  text: string;
  /** What patterns match: a folded word, a number, or one of `, - / + < > " $`. */
  key: string;
}

const UNITS = 'cms?|kms?|mi|miles?|m|mtrs?|ft|feet|foot|in|inch(?:es)?|yo|y|yrs?|years?|f|to|ish';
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
  ['&', 'and'],
  ['~', 'around'],
  ['≤', 'upto'],
  ['≥', '>'],
  ['€', '$'],
  ['£', '$'],
  ['₹', '$'],
]);

/** Rewrites that make every spelling of a number and its unit into separate, regular words. */
const RESPELLINGS: [RegExp, string][] = [
  [/(\d0)['’`]s\b/gi, '$1s'],
  [/(?<![\d.])([3-7]) ?['’‘′`] ?(\d{1,2}(?:\.\d)?)(?!\d) ?(?:["”“]|['’′]{1,2})?/g, '$1 ft $2 '],
  [/(?<![\d.])([3-7])["”](\d{1,2})(?!\d)["”]?/g, '$1 ft $2 '],
  [/(?<![\d.])([3-7](?:\.\d{1,2})?)['’′`](?!\p{L})/gu, '$1 ft '],
  [/\b([12])m(\d\d)\b/gi, '$1.$2 m'],
  [/\b(1),(\d\d) ?(?=m\b)/gi, '$1.$2 '],
  [/(?<=\d),(?=\d{3}\b)/g, ''],
  [new RegExp(`(?<=\\d)(${UNITS})(?!\\p{L})`, 'giu'), ' $1 '],
  [/\b([fm]|aged?|under|over|early|mid|late|rs|inr|usd)(?=\d\d)/gi, '$1 '],
  [new RegExp(`\\b(${TENS.join('|')})[ -](?=(?:${ONES.slice(0, 9).join('|')})\\b)`, 'gi'), '$1'],
  [new RegExp(`\\b(${TENS.join('|')})(?=something|ish)`, 'gi'), '$1 '],
  [/\by[/.]o\b\.?/gi, 'yo'],
  [/\b(ft|yrs?|cms?|kms?|approx|min|max|st|mt|rs|exp)\./gi, '$1 '],
  [/(?<!\p{L})(\p{L})\.(\p{L})(?!\p{L})\.?/gu, '$1$2'],
  [/\b((?:over|under)[ -]\d\d)(?<!0)s\b/gi, '$1'],
  [/<=/g, '≤'],
];

const WORD_PART = String.raw`[\p{L}\p{M}\p{N}\p{Cf}]+`;
const TOKEN = new RegExp(
  [
    '["“”„«][^"“”„«»]*["“”»]',
    String.raw`(?:https?://|www\.|[\w.+-]{1,64}@)\S+`,
    String.raw`\d+\.\d+`,
    String.raw`${WORD_PART}(?:['’‘\u0060&]${WORD_PART})*(?:(?<=\p{L})(?:\+\+|#))?`,
    // A hyphen inside a word only separates: "Hindi-speaking", "25-year-old".
    String.raw`(?<=[\d\s])\p{Pd}|\p{Pd}(?=\s)|(?<=\b(?:ft|cm|m|\d0s|in))\p{Pd}(?=\d)`,
    String.raw`[,.;:!?()[\]|•\n\r/+<>≤≥~&$€£₹、。،।]`,
  ].join('|'),
  'giu',
);

const LABEL =
  /^(ages?|range|group|height|location|city|place|languages?|experience|exp|budget|pay|fee|size|dates?|radius|name|contact)$/;
const AFTER_NUMBER = new RegExp(
  `^(${UNITS}|something|plus|days?|seconds?|minutes?|hours?|weeks?)$`,
);

function keyOf(text: string) {
  if (/^["“”„«]/.test(text)) return '"';
  if (/^\p{Pd}$/u.test(text)) return '-';
  const key = fold(text).replace(/\s/g, '');
  return SAME_AS.get(key) ?? (/[\p{L}\p{N}/+<>$]/u.test(key) ? key : ',');
}

export function tokenize(brief: string): Token[] {
  const text = RESPELLINGS.reduce(
    (respelt, [pattern, replacement]) => respelt.replace(pattern, replacement),
    brief.normalize('NFKC'),
  );
  const tokens = (text.match(TOKEN) ?? []).map((each) => ({ text: each, key: keyOf(each) }));
  // In "Age: 25" and "25-year-old" the mark joins rather than separates.
  return tokens.filter(({ text: mark, key }, at) => {
    const [previous, next] = [tokens[at - 1]?.key ?? '', tokens[at + 1]?.key ?? ''];
    if (LABEL.test(previous)) return mark !== ':' && key !== '-';
    return !(key === '-' && /^\d/.test(previous) && AFTER_NUMBER.test(next));
  });
}
