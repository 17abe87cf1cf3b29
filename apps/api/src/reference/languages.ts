import type { Language } from '@callboard/contract';
import { iso6393 } from 'iso-639-3';
import { nameKey } from './name-key';

/** Names to show where the standard's and Unicode's are not what a casting brief would say. */
const SHOWN_AS: Record<string, string> = {
  bn: 'Bengali',
  tl: 'Tagalog',
  zh: 'Chinese (Mandarin)',
  nan: 'Hokkien (Taiwanese)',
  tw: 'Twi',
  sh: 'Serbo-Croatian',
};

const OTHER_NAMES: Record<string, string> = {
  asl: 'ase',
  bsl: 'bfi',
  bangla: 'bn',
  farsi: 'fa',
  flemish: 'nl',
  gaelic: 'gd',
  oriya: 'or',
  odiya: 'or',
  meitei: 'mni',
  mizo: 'lus',
  pidgin: 'pcm',
  panjabi: 'pa',
  sinhalese: 'si',
  kiswahili: 'sw',
  chinese: 'zh',
  mandarin: 'zh',
  'mandarin chinese': 'zh',
  cmn: 'zh',
};

/** Names that give way to a language of the same name in the standard. */
const NICKNAMES: Record<string, string> = {
  nan: 'Taiwanese, Taiwanese Hokkien, Hokkien, Minnan, Min Nan, Southern Min, Teochew',
  hak: 'Hakka',
  wuu: 'Shanghainese',
  zh: 'Putonghua, Simplified Chinese, Traditional Chinese, Chinese Mandarin',
  es: 'Castilian',
  ca: 'Valencian',
  ro: 'Moldovan, Moldavian',
  sl: 'Slovene',
  ga: 'Irish Gaelic',
  gd: 'Scots Gaelic',
  km: 'Cambodian',
  lo: 'Laotian',
  ps: 'Pushto, Pashtu',
  ky: 'Kirgiz',
  kmr: 'Kurmanji',
  ckb: 'Sorani',
  ary: 'Darija',
  ceb: 'Bisaya, Visayan',
  hil: 'Ilonggo',
  ilo: 'Ilocano',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu, Bahasa Malaysia',
  ht: 'Kreyol',
  jam: 'Patois, Patwa, Jamaican Patois',
  pcm: 'Pidgin English, Naija',
  zu: 'isiZulu',
  xh: 'isiXhosa',
  st: 'Sesotho, Sotho',
  tn: 'Setswana',
  nso: 'Sepedi',
  ny: 'Chichewa',
  lg: 'Luganda',
  ff: 'Fulani',
  mni: 'Meiteilon',
  asf: 'Australian Sign Language',
};

/** "Brazilian Portuguese" and "Mexican Spanish" are stored as their language. */
const REGIONAL =
  /^(american|australian|austrian|belgian|brazilian|british|canadian|castilian|european|indian|irish|latin american|mexican|colombian|argentin(e|ian)|nigerian|quebec(ois)?|scottish|south african|sri lankan|swiss|taiwanese|hong kong|lebanese|syrian|standard|us|uk) /;
const BRACKETED = /^(.+)\((.+)\)\s*$/;
/** A BCP 47 tag or a POSIX locale: its language, an extended language, a script and a region. */
const TAG =
  /^([a-z]{2,3})(?:-([a-z]{3}))*(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?(?:[.@].+|-[a-z]-.+)?$/;
const SIGN_LANGUAGES: Record<string, string> = { us: 'ase', gb: 'bfi', in: 'ins', au: 'asf' };
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

/** Widely spoken or signed, though Unicode has no display name for them. */
const ALSO_EVERYDAY = 'ase bfi ins asf gbm kfy hne tcy raj mwr nan hak skr syl pcm wuu jam'.split(
  ' ',
);

function load() {
  const displayNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
  const names = new Map<string, string>();
  const codesByKey = new Map<string, string>();
  const codesByCode = new Map<string, string>();
  const everyday: Language[] = [];
  const everydayByKey = new Map(Object.entries(OTHER_NAMES));

  for (const entry of iso6393) {
    if (entry.type === 'special') continue;
    const code = entry.iso6391 ?? entry.iso6393;
    for (const spelling of [code, entry.iso6393, entry.iso6392B]) {
      if (spelling) codesByCode.set(spelling, code);
    }
    const standardName = entry.name.replace(/ \((macrolanguage|\d+-|individual language)\)$/, '');
    // Intl names some codes after their macrolanguage, which would list one name twice.
    const hasOwnName = entry.iso6391 || entry.iso6392B || entry.type === 'living';
    const display = hasOwnName ? displayNames.of(code) : undefined;
    const ownDisplay = display && Intl.getCanonicalLocales(code)[0] === code ? display : undefined;
    const name = SHOWN_AS[code] ?? ownDisplay ?? standardName;
    names.set(code, name);
    const isEveryday =
      entry.iso6391 || (ownDisplay && entry.type === 'living') || ALSO_EVERYDAY.includes(code);
    if (isEveryday) everyday.push({ code, name });
    for (const key of new Set([name, standardName].map(nameKey))) {
      const index = isEveryday ? everydayByKey : codesByKey;
      if (!index.has(key) || code.length === 2) index.set(key, code);
    }
  }
  for (const [code, nicknames] of Object.entries(NICKNAMES)) {
    for (const key of nicknames.split(', ').map(nameKey)) {
      if (!codesByKey.has(key) && !everydayByKey.has(key)) everydayByKey.set(key, code);
    }
  }
  everyday.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return { names, codesByCode, codesByKey, everyday, everydayByKey };
}

let loaded: ReturnType<typeof load> | undefined;
const languages = () => (loaded ??= load());

function codeNamed(codeOrName: string): string | undefined {
  const { codesByCode, codesByKey, everydayByKey } = languages();
  const key = nameKey(codeOrName);
  // Irish's code is also the name of Ghana's Ga.
  if (key.length === 2 && codesByCode.has(key)) return key;
  return everydayByKey.get(key) ?? codesByCode.get(key) ?? codesByKey.get(key);
}

function codeTagged(text: string) {
  const tag = text.trim().toLowerCase().replaceAll('_', '-');
  const [, language, extended, region] = TAG.exec(tag) ?? [];
  // What only looks like a tag may be two languages, as "hi-en" is.
  if (!language || (region && !regionNames.of(region.toUpperCase()))) return undefined;
  const { codesByCode } = languages();
  if (extended) return ['zh', 'ar', 'sgn'].includes(language) ? codeNamed(extended) : undefined;
  if (language === 'sgn') return SIGN_LANGUAGES[region];
  // Android still writes codes that were withdrawn, such as "iw" for Hebrew.
  return codesByCode.get(language) ?? codesByCode.get(new Intl.Locale(language).language);
}

/** "Portuguese (Brazil)" is Portuguese, but "Chinese (Cantonese)" is Cantonese. */
function codeQualified(text: string) {
  const [, name = text, qualifier] = BRACKETED.exec(text) ?? [];
  const code =
    everydayLanguageNamed(name) ?? everydayLanguageNamed(nameKey(name).replace(REGIONAL, ''));
  return (code === 'zh' && qualifier && everydayLanguageNamed(qualifier)) || code;
}

/** The stored code for an ISO 639 code, a language tag or an English name, in any case. */
export const languageCode = (text: string) =>
  codeNamed(text) ?? codeTagged(text) ?? codeQualified(text);

/** The code of a widely used language of this name. Codes, such as "to" and "in", don't count. */
export const everydayLanguageNamed = (name: string) => languages().everydayByKey.get(nameKey(name));

export const languageName = (code: string): string => languages().names.get(code) ?? code;

/** Widely used languages, by name. */
export const everydayLanguages = (): Language[] => languages().everyday;
