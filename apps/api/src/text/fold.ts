import { Converter } from 'opencc-js/t2cn';

const PLAIN_ASCII = /^[ -&(-_a-~]*$/;
const APOSTROPHES = /['`´‘’‛ʹʻʼʾʿ′＇׳״]/g;
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}ـ]/gu;
/** Marks that writers leave out. Others, such as Devanagari's vowel signs, are letters. */
const OPTIONAL_MARKS = new RegExp(
  [
    String.raw`(?<=[\p{sc=Latin}\p{sc=Greek}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}])\p{M}+`,
    // Stress, and the dots of ё.
    String.raw`(?<=\p{sc=Cyrillic})[\u0300\u0301\u0308]+`,
    // The nukta of Indian scripts.
    String.raw`\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u0cbc`,
  ].join('|'),
  'gu',
);

/** Each spelling, and the letters that other keyboards and hands put in its place. */
const VARIANTS = {
  // Latin letters that Unicode does not take apart into a base and an accent, and Greek's last s.
  ...{ l: 'ł', d: 'đðɗ', i: 'ı', ss: 'ß', o: 'øɔ', ae: 'æ', oe: 'œ', th: 'þ', h: 'ħ', t: 'ŧ' },
  ...{ n: 'ŋ', e: 'əɛ', b: 'ɓ', k: 'ƙ', σ: 'ς', г: 'ґ' },
  // Arabic, Persian and Urdu.
  ...{ ا: 'ٱ', ي: 'ىیے', ك: 'کڪ', ه: 'ةہۃەھ', ن: 'ں' },
  // Hebrew's last letters.
  ...{ כ: 'ך', מ: 'ם', נ: 'ן', פ: 'ף', צ: 'ץ' },
  // Devanagari's nasal signs, and letters that Malayalam and Bengali can type in two ways.
  ...{ न्: 'ंँ', ണ്: 'ൺ', ന്: 'ൻ', ര്: 'ർ', ല്: 'ൽ', ള്: 'ൾ', ত্: 'ৎ' },
  // Forms of Japanese surnames that OpenCC does not list.
  ...{ 高: '髙', 崎: '﨑嵜', 辺: '邉', 島: '嶋', 吉: '𠮷' },
};
const SPELLING_OF = new Map(
  Object.entries(VARIANTS).flatMap(([spelling, letters]) =>
    [...letters].map((letter) => [letter, spelling]),
  ),
);
const VARIANT = new RegExp([...SPELLING_OF.keys()].join('|'), 'gu');
/** हिन्दी is also हिंदी, and चम्पा also चंपा. */
const NASAL_BEFORE_STOP = /[ङञणम]्(?=[क-घच-झट-ढत-धप-भ])/gu;

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;
/** Arabic, Persian, and the Indian scripts'. Each set of ten starts at a multiple of 16, or 6 later. */
const OTHER_DIGIT = /[٠-٩۰-۹]|(?=\p{Nd})[\u0966-\u0def]/gu;
const digitOf = (code: number) => (code % 16) - (code < 0x900 ? 0 : 6);

const HAN = /\p{sc=Han}/gu;
let simplify: ((text: string) => string) | undefined;
/** Letter by letter, so that the start of a name folds as the whole does. */
const simplified = (letter: string) => (simplify ??= Converter({ from: 'jp', to: 'cn' }))(letter);

/** The spelling that text is compared in, whichever keyboard typed it and however carefully. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANT, (letter) => SPELLING_OF.get(letter) ?? letter)
    .replace(NASAL_BEFORE_STOP, 'न्')
    .replaceAll('เเ', 'แ')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(OTHER_DIGIT, (digit) => String(digitOf(digit.charCodeAt(0))))
    .replace(HAN, simplified)
    .normalize('NFC');
}
