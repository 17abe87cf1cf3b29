import { printTerm } from '@callboard/contract';
import { fold } from './fold';

export { fold };

// Any other sign belongs to its word, so "R&B" is one word and "%" is no wildcard.
const SEPARATORS = /[\s,/.;:!?|"“”„«»·•・、。،؛؟۔।॥፡።\p{Pd}\p{Ps}\p{Pe}\p{Cc}]+/u;

/** The folded words of a text. */
export const wordsOf = (text: string) => fold(text).split(SEPARATORS).filter(Boolean);

/** What two spellings of one skill or name have in common. */
export const phraseOf = (text: string) => wordsOf(text).join(' ');

/** Search text that matches this whole skill and no other. */
export const quote = (text: string) => printTerm({ text, whole: true });
