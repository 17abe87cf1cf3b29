import type { Term } from '@callboard/contract';
import type { ArtistIndex } from '../../search/index/artist-index';
import { pacer } from '../../pacing';
import { isOrdinary } from '../text/english';

/** A skill that artists have, with the search terms that find its spellings and no other skill. */
export interface Skill {
  id: string;
  label: string;
  terms: Term[];
  /** False where the words are only part of a skill's name. */
  isWhole: boolean;
}

const MAX_SPELLINGS = 4;
const LETTERS_OF_LONG_WORD = 9;

/** Says what kind of skill it is and no more: "Kathak dance" is Kathak. */
const KIND_WORDS = new Set(
  `dance dancing dancer singing singer vocal music makeup photography photographer modelling modeling model acting
  comedy technique skill playing player style styling editing writing adobe`.split(/\s+/),
);
const SPELLINGS: Record<string, string> = {
  color: 'colour',
  theater: 'theatre',
  licence: 'license',
  jewelry: 'jewellery',
  modeling: 'modelling',
  catalog: 'catalogue',
  horseback: 'horse',
  improvisation: 'improv',
  rapping: 'rap',
  drumming: 'drum',
  acrobatic: 'acro',
  shakespearean: 'shakespeare',
  sax: 'saxophone',
};

function plain(word: string) {
  const singular = /^(?:news|blues|.{1,3}|.*[su]s)$/.test(word)
    ? word
    : word.replace(/ies$/, 'y').replace(/s$/, '');
  return Object.hasOwn(SPELLINGS, singular) ? SPELLINGS[singular] : singular;
}

/** What the spellings of one skill share. Long borrowed words vary in their later vowels. */
function keyOf(words: string[]) {
  const key = words
    .map(plain)
    .join('')
    .replace(/^drivinglicense$/, 'driverlicense');
  const isBorrowed =
    key.length >= LETTERS_OF_LONG_WORD && words.length === 1 && /^[a-z]+am$|^[a-z]+u$/.test(key);
  return isBorrowed ? key.slice(0, 4) + key.slice(4).replace(/[aeiouh]/g, '') : key;
}

function coreOf(words: string[]) {
  const core = words
    .join(' ')
    .replace('make up', 'makeup')
    .split(' ')
    .filter((word) => !KIND_WORDS.has(plain(word)));
  return core.length > 0 ? core : words;
}

interface Groups {
  byCore: Map<string, number[]>;
  size: number;
}
const groupsOf = new WeakMap<object, Groups>();

/** The index's skills, grouped by what they plainly are. Only those new since the last call are read. */
export async function skillIndexOf({ table, fields }: ArtistIndex) {
  const lexicon = table.dictionaries.skills;
  const groups = groupsOf.get(lexicon) ?? { byCore: new Map<string, number[]>(), size: 0 };
  groupsOf.set(lexicon, groups);
  const pause = pacer();
  while (groups.size < lexicon.texts.length) {
    const key = keyOf(coreOf(lexicon.texts[groups.size].split(' ')));
    groups.byCore.set(key, [...(groups.byCore.get(key) ?? []), groups.size++]);
    if (groups.size % 256 === 0) await pause();
  }

  const holdersOf = (code: number) => fields.skills.totalOf(code);
  const wordsAt = (code: number) => lexicon.texts[code].split(' ');
  const heldWith = (word: string) =>
    [lexicon.words.get(word) ?? []].flat().filter((code) => holdersOf(code) > 0);
  const commonest = (codes: number[]) =>
    codes.sort((a, b) => holdersOf(b) - holdersOf(a)).slice(0, MAX_SPELLINGS);
  const wholeTerms = (codes: number[]) =>
    codes.map((code) => ({ text: lexicon.label(code), whole: true }));

  /** A bare word is matched as a prefix, so "kathak" would also find Kathakali. */
  function beginsAnother(word: string) {
    for (const other of lexicon.words.atPrefix(word).keys()) {
      if (plain(other) !== plain(word) && heldWith(other).length > 0) return true;
    }
    return false;
  }

  return {
    /** The skill that these words name. With `isCued`, "belly" is enough for "Belly dance". */
    named(words: string[], isCued: boolean): Skill | undefined {
      const core = coreOf(words);
      const id = keyOf(core);
      const codes = commonest((groups.byCore.get(id) ?? []).filter((code) => holdersOf(code) > 0));
      if (codes.length === 0) return undefined;
      const standsAlone =
        codes.some((code) => keyOf(wordsAt(code)) === id) ||
        core.length > 1 ||
        !isOrdinary(core[0]);
      const kind = words
        .filter((word) => !core.includes(word))
        .join('')
        .slice(0, 4);
      const alike = standsAlone
        ? codes
        : codes.filter((code) => (kind ? wordsAt(code).join('').includes(kind) : isCued));
      if (alike.length === 0) return undefined;
      const label = lexicon.label(alike.find((code) => keyOf(wordsAt(code)) === id) ?? alike[0]);
      const spellings = [...new Set(alike.map((code) => coreOf(wordsAt(code)).join(' ')))];
      const isSafe =
        standsAlone && spellings.every((text) => text.includes(' ') || !beginsAnother(text));
      const shortest = spellings.filter(
        (text) => !spellings.some((other) => other !== text && text.startsWith(other)),
      );
      return {
        id,
        label,
        isWhole: true,
        terms: isSafe ? shortest.map((text) => ({ text, whole: false })) : wholeTerms(alike),
      };
    },

    /** The skills that have this among their words: "aerial" for "Aerial silks". */
    holding(word: string): Skill | undefined {
      const codes = commonest(heldWith(word));
      if (codes.length === 0) return undefined;
      const terms = beginsAnother(word) ? wholeTerms(codes) : [{ text: word, whole: false }];
      return { id: keyOf([word]), label: word, isWhole: false, terms };
    },
  };
}

export type SkillIndex = Awaited<ReturnType<typeof skillIndexOf>>;
