const PLAIN_ASCII = /^[ -&(-_a-~]*$/;
const APOSTROPHES = /['`´‘’‛ʹʻʼ′＇]/g;
// Marks of other scripts, such as Devanagari's vowel signs, are letters in their own right.
const ACCENTS = /(?<=[\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]/gu;
/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ς: 'σ',
};
const SPELT_OTHERWISE = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');
// Any other sign belongs to its word, so "R&B" is one word and "%" is no wildcard.
const SEPARATORS = /[\s,/.;:!?|"“”„«»·•、。،।\p{Pd}\p{Ps}\p{Pe}\p{Cc}]+/u;
const QUOTED = /["“”„«»＂]([^"“”„«»＂]*)["“”„«»＂]/g;

/** The spelling that text is compared in: no case, Latin accents or apostrophes. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(SPELT_OTHERWISE, (letter) => PLAIN_SPELLINGS[letter])
    .replace(ACCENTS, '')
    .normalize('NFC');
}

/** The folded words of a text. */
export const wordsOf = (text: string) => fold(text).split(SEPARATORS).filter(Boolean);

/** What two spellings of one skill or name have in common. */
export const phraseOf = (text: string) => wordsOf(text).join(' ');

/** Search text that matches this whole skill and no other. */
export const quote = (skill: string) => `"${skill.replace(/["“”„«»＂]/g, ' ').trim()}"`;

export interface SearchText {
  /** Each must begin a word. */
  words: string[];
  /** Each was in double quotes, and must equal a whole skill or name. */
  phrases: string[];
}

export function readSearchText(text: string): SearchText {
  const phrases = [...text.matchAll(QUOTED)].map(([, phrase]) => phraseOf(phrase));
  return {
    words: [...new Set(wordsOf(text.replace(QUOTED, ' ')))],
    phrases: [...new Set(phrases.filter(Boolean))],
  };
}

/** The words and quoted phrases of search text as they were typed, with straight quotes. */
export function splitTerms(text: string): string[] {
  // Splitting on a capturing group leaves the phrases at the odd places.
  return text
    .split(QUOTED)
    .flatMap((part, at) => (at % 2 ? [quote(part)] : part.split(SEPARATORS)))
    .filter((term) => wordsOf(term).length > 0);
}
