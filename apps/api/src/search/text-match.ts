import type { TypedFastBitSet } from 'typedfastbitset';
import type { ArtistIndex } from './index/artist-index';
import { emptySet, type Selection } from './index/selection';
import { codesWithPrefix, codesWithWord, SCOPES, type Scope, type TextField } from './vocabulary';
import type { SearchText } from '../text/words';

function holdersIn(index: ArtistIndex, scope: Scope, codesIn: (field: TextField) => number[]) {
  const holders = emptySet(index.table.size);
  for (const field of SCOPES[scope]) index.fields[field].addHolders(codesIn(field), holders);
  return holders;
}

export const holdersOfWord = (index: ArtistIndex, scope: Scope, word: string) =>
  holdersIn(index, scope, (field) => codesWithWord(index, field, word));

function named(index: ArtistIndex, among: Selection, phrase: string): TypedFastBitSet {
  const { name } = index.fields;
  const words = phrase.split(' ');
  const codes = name.dictionary.findAll(words);
  if (codes.length < words.length) return emptySet(0);
  const { starts, codes: held } = index.table.lists.name;
  const isWholeName = (slot: number) =>
    starts[slot + 1] - starts[slot] === codes.length &&
    codes.every((code, at) => held[starts[slot] + at] === code);
  return among
    .and(name.holders(codes.slice(-1)))
    .where(isWholeName)
    .toSet();
}

/** Holds those of the selected artists with a whole skill or name that equals the phrase. */
export function holdersOfPhrase(
  index: ArtistIndex,
  among: Selection,
  scope: Scope,
  phrase: string,
) {
  const { skills } = index.fields;
  const holders = scope === 'skills' ? emptySet(index.table.size) : named(index, among, phrase);
  holders.resize(index.table.size);
  return scope === 'names'
    ? holders
    : skills.addHolders(skills.dictionary.findAll([phrase]), holders);
}

/** Keeps the artists who match every word and phrase. */
export function matchText(index: ArtistIndex, among: Selection, scope: Scope, text: SearchText) {
  let left = among;
  for (const phrase of text.phrases) {
    if (left.blockCount > 0) left = left.and(holdersOfPhrase(index, left, scope, phrase));
  }
  // Longer words match fewer, so a hopeless search ends before its costly short ones.
  for (const word of text.words.toSorted((a, b) => b.length - a.length)) {
    if (left.blockCount === 0) break;
    left = left.and(holdersIn(index, scope, (field) => [...codesWithPrefix(index, field, word)]));
  }
  return left;
}
