import type { ArtistIndex } from './index/artist-index';
import { isEndingKey } from './index/dictionary';
import { phraseOf } from '../text/words';

export type TextField = 'skills' | 'name' | 'credit';
export const SCOPES = {
  skills: ['skills'],
  names: ['name'],
  credits: ['credit'],
  'names and skills': ['skills', 'name'],
} as const satisfies Record<string, TextField[]>;
export type Scope = keyof typeof SCOPES;

/** Looking for a word's neighbours takes time with the square of its length. */
const CORRECTABLE = /^[\p{L}\p{M}]{5,64}$/u;
const LETTERS_FOR_TWO_EDITS = 9;

/** The codes of the skills or name words that hold this word. */
export const codesWithWord = ({ table }: ArtistIndex, field: TextField, word: string): number[] =>
  [table.dictionaries[field].words.get(word) ?? []].flat();

/** The codes of the skills or name words that hold a word which begins so. */
export function* codesWithPrefix({ table }: ArtistIndex, field: TextField, prefix: string) {
  for (const codes of table.dictionaries[field].words.atPrefix(prefix).values()) {
    if (typeof codes === 'number') yield codes;
    else yield* codes;
  }
}

function swapsOf(word: string) {
  const letters = [...word];
  return letters.slice(1).map((next, at) => letters.toSpliced(at, 2, next, letters[at]).join(''));
}

/** What visible artists' skills and names hold. Words are folded, as `wordsOf` gives them. */
export function vocabularyOf(currentIndex: () => ArtistIndex) {
  function begins(field: TextField, word: string) {
    const index = currentIndex();
    for (const code of codesWithPrefix(index, field, word)) {
      if (index.fields[field].totalOf(code) > 0) return true;
    }
    return false;
  }

  function uses(field: TextField, word: string) {
    const index = currentIndex();
    const codes = codesWithWord(index, field, word);
    return codes.reduce((sum, code) => sum + index.fields[field].totalOf(code), 0);
  }

  /** The most used word within so many edits. Swapping two neighbouring letters is one edit. */
  function nearest(word: string, fields: readonly TextField[], edits: number) {
    const { dictionaries } = currentIndex().table;
    const near = fields.flatMap((field) => [
      ...dictionaries[field].words.fuzzyGet(word, edits).keys(),
    ]);
    const [best] = [...near.filter((text) => !isEndingKey(text)), ...swapsOf(word)]
      .map((text) => ({ text, total: fields.reduce((sum, field) => sum + uses(field, text), 0) }))
      .filter(({ total }) => total > 0)
      .sort((a, b) => b.total - a.total || (a.text < b.text ? -1 : 1));
    return best?.text as string | undefined;
  }

  return {
    beginsSkillWord: (word: string) => begins('skills', word),
    beginsNameWord: (word: string) => begins('name', word),
    isSkillWord: (word: string) => uses('skills', word) > 0,
    isNameWord: (word: string) => uses('name', word) > 0,

    /** The everyday spelling of the whole skill that this text names, if any artist has it. */
    findSkill(text: string): string | undefined {
      const { table, fields } = currentIndex();
      const code = table.dictionaries.skills.find(phraseOf(text));
      const isHeld = code !== undefined && fields.skills.totalOf(code) > 0;
      return isHeld ? table.dictionaries.skills.label(code) : undefined;
    },

    /** The nearest known word, for a word of five or more letters that begins none. */
    correct(word: string, scope: Scope): string | undefined {
      const fields = SCOPES[scope];
      if (!CORRECTABLE.test(word) || fields.some((field) => begins(field, word))) return undefined;
      const allowsTwo = [...word].length >= LETTERS_FOR_TWO_EDITS;
      return nearest(word, fields, 1) ?? (allowsTwo ? nearest(word, fields, 2) : undefined);
    },
  };
}

export type Vocabulary = ReturnType<typeof vocabularyOf>;
