import type { Language } from '@callboard/contract';
import { iso6393 } from 'iso-639-3';
import { nameKey } from './name-key';

/** Names to show where the standard's and Unicode's are not what a casting brief would say. */
const SHOWN_AS: Record<string, string> = {
  bn: 'Bengali',
  tl: 'Tagalog',
  zh: 'Chinese (Mandarin)',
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

/** Widely spoken or signed, though Unicode has no display name for them. */
const ALSO_EVERYDAY = 'ase bfi ins asf gbm kfy hne tcy raj mwr nan hak skr syl pcm'.split(' ');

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
  everyday.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return { names, codesByCode, codesByKey, everyday, everydayByKey };
}

let loaded: ReturnType<typeof load> | undefined;
const languages = () => (loaded ??= load());

/** The stored code for an ISO 639 code or an English name, in any case. */
export function languageCode(codeOrName: string): string | undefined {
  const { codesByCode, codesByKey, everydayByKey } = languages();
  const key = nameKey(codeOrName);
  // Irish's code is also the name of Ghana's Ga.
  if (key.length === 2 && codesByCode.has(key)) return key;
  return everydayByKey.get(key) ?? codesByCode.get(key) ?? codesByKey.get(key);
}

/** The code of a widely used language of this name. Codes, such as "to" and "in", don't count. */
export const everydayLanguageNamed = (name: string) => languages().everydayByKey.get(nameKey(name));

export const languageName = (code: string): string => languages().names.get(code) ?? code;

/** Widely used languages, by name. */
export const everydayLanguages = (): Language[] => languages().everyday;
