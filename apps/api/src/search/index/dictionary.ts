import type { Credit } from '@callboard/contract';
import SearchableMap from 'minisearch/SearchableMap';
import { maskContacts } from '../../artists/mask-contacts';
import type { Pause } from '../../pacing';
import { phraseOf, wordsOf } from '../../text/words';

/** A Map that grows copies itself in one step, which past 250,000 texts is over a turn's time. */
const SHARDS = 64;

/** Numbers each distinct text. */
export class Dictionary {
  readonly texts: string[] = [];
  private readonly shards = Array.from({ length: SHARDS }, () => new Map<string, number>());

  constructor(private readonly onAdd?: (text: string, code: number) => void) {}

  private shardOf(text: string) {
    const { length } = text;
    const mixed = text.charCodeAt(length - 1) * 7 + text.charCodeAt(length >> 1) * 3 + length;
    return this.shards[mixed & (SHARDS - 1)];
  }

  find(text: string) {
    return this.shardOf(text).get(text);
  }

  /** The codes of those texts that are known. */
  findAll(texts: readonly string[]) {
    return texts.flatMap((text) => this.find(text) ?? []);
  }

  add(text: string): number {
    const shard = this.shardOf(text);
    const known = shard.get(text);
    if (known !== undefined) return known;
    const code = this.texts.push(text) - 1;
    shard.set(text, code);
    this.onAdd?.(text, code);
    return code;
  }
}

/** Chinese, Japanese and Korean names run the given name on from the family's. */
const UNSPACED_NAME = /^[\p{scx=Han}\p{scx=Hiragana}\p{sc=Hangul}]{3,}$/u;
const FAMILY_NAME_LENGTHS = [1, 2, 3];

/** No word starts with a space, so an ending is found only when it is looked for, and whole. */
export const endingKey = (ending: string) => ` ${ending}`;
export const isEndingKey = (key: string) => key.startsWith(' ');

/** A word of a name, and the given names that may end it. */
export function keysOfName(word: string) {
  if (!UNSPACED_NAME.test(word)) return [word];
  const letters = [...word];
  const cuts = FAMILY_NAME_LENGTHS.filter((cut) => letters.length - cut > 1);
  return [word, ...cuts.map((cut) => endingKey(letters.slice(cut).join('')))];
}

/** Numbers phrases, and finds them by their words. */
export class Lexicon extends Dictionary {
  /** Most words belong to one phrase, and a bare number saves an array for each. */
  readonly words: SearchableMap<number | number[]>;

  constructor(keysOf = (phrase: string) => phrase.split(' ')) {
    const words = new SearchableMap<number | number[]>();
    super((phrase, code) => {
      for (const word of new Set(keysOf(phrase))) {
        words.update(word, (known) => {
          if (known === undefined) return code;
          if (typeof known === 'number') return [known, code];
          known.push(code);
          return known;
        });
      }
    });
    this.words = words;
  }
}

interface Spelling {
  text: string;
  code: number;
  uses: number;
}

/** Spellings that fold alike are one skill, shown the way that most artists write it. */
export class SkillLexicon extends Lexicon {
  private readonly spellings = new Map<string, Spelling | null>();
  private readonly commonest: Spelling[] = [];

  /** A skill with no words, such as a masked phone number, has no code. */
  addSpelling(written: string): number | undefined {
    let spelling = this.spellings.get(written);
    if (spelling === undefined) {
      const text = maskContacts(written);
      const phrase = phraseOf(text);
      spelling = phrase ? { text, code: this.add(phrase), uses: 0 } : null;
      this.spellings.set(written, spelling);
    }
    if (!spelling) return undefined;
    const { code } = spelling;
    if (++spelling.uses > (this.commonest[code]?.uses ?? 0)) this.commonest[code] = spelling;
    return code;
  }

  label(code: number) {
    return this.commonest[code].text;
  }
}

const REMEMBERED_TEXTS = 20_000;

/** Numbers the words of credits. Whole titles are too many to keep, but the commonest recur. */
export class CreditLexicon extends Lexicon {
  /** Follows each title and role. */
  readonly end = this.add('');
  private readonly recent = new Map<string, number[]>();

  /** Masking one artist's credits can take longer than a turn. */
  async codesOfAll(credits: readonly Credit[], pause: Pause) {
    const codes: number[] = [];
    for (const { title, role } of credits) {
      const isKnown = this.recent.has(title) && this.recent.has(role);
      codes.push(...this.codesOf(title), ...this.codesOf(role));
      if (!isKnown) await pause();
    }
    return codes;
  }

  codesOf(written: string): number[] {
    let codes = this.recent.get(written);
    if (!codes) {
      codes = wordsOf(maskContacts(written)).map((word) => this.add(word));
      if (codes.length > 0) codes.push(this.end);
      if (this.recent.size === REMEMBERED_TEXTS) this.recent.clear();
      this.recent.set(written, codes);
    }
    return codes;
  }
}
