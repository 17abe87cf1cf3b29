import type { SearchParams } from '@callboard/contract';
import type { Core } from '../context';

/** What visible artists' skills and names hold. Words are folded, as `wordsOf` gives them. */
export interface Vocabulary {
  beginsSkillWord(word: string): boolean;
  beginsNameWord(word: string): boolean;
  isSkillWord(word: string): boolean;
  isNameWord(word: string): boolean;
  /** The everyday spelling of the whole skill that this text names, if any artist has it. */
  findSkill(text: string): string | undefined;
  /** The nearest known word, for a word of five or more letters that begins none. */
  correct(word: string, among: 'skills' | 'names and skills'): string | undefined;
}

export interface SearchService {
  vocabulary: Vocabulary;
  /** Throws the 422 that `GET /artists` would answer these parameters with. */
  check(params: SearchParams): Promise<void>;
  /** A search's total; with `newSince`, only artists who first became visible after that instant. */
  count(params: SearchParams, options: { recruiterId: string; newSince?: string }): Promise<number>;
  /** Resolves once every artist change committed before the call is searchable. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

export async function startSearch(_core: Core): Promise<SearchService> {
  const no = () => false;
  const none = () => undefined;
  return {
    vocabulary: {
      beginsSkillWord: no,
      beginsNameWord: no,
      isSkillWord: no,
      isNameWord: no,
      findSkill: none,
      correct: none,
    },
    check: async () => {},
    count: async () => 0,
    catchUp: async () => {},
    stop: async () => {},
  };
}
