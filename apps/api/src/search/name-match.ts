import type { TypedFastBitSet } from 'typedfastbitset';
import { endingKey } from './index/dictionary';
import { emptySet } from './index/selection';
import type { Run } from './run';
import { codesWithPrefix, codesWithWord } from './vocabulary';

// A name is found with or without its spaces: 山田はる and 山田 はる, DeSouza and De Souza.

const MAX_WORD_LENGTH = 64;
const MAX_NAME_LENGTH = 256;
const MAX_WORDS_JOINED = 3;
/** In other scripts only whole words are joined, or `kath` would find Kat Hill. */
const JOINS_UNFINISHED = /[\p{scx=Han}\p{scx=Hiragana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Arabic}]$/u;

/** The codes of the name words that can open these letters, with the rest spelt by others. */
function openings({ index }: Run, letters: string, mayBeUnfinished: boolean) {
  const { name } = index.table.dictionaries;
  const spellable = new Map([[letters.length, true]]);
  function codesFrom(start: number): number[] {
    const codes = [];
    for (let end = start + 1; end <= Math.min(letters.length, start + MAX_WORD_LENGTH); end++) {
      const code = name.find(letters.slice(start, end));
      if (code !== undefined && canSpell(end)) codes.push(code);
    }
    return codes;
  }
  function canSpell(start: number): boolean {
    if (!spellable.has(start)) {
      const isBegun =
        mayBeUnfinished && !codesWithPrefix(index, 'name', letters.slice(start)).next().done;
      spellable.set(start, isBegun || codesFrom(start).length > 0);
    }
    return spellable.get(start) === true;
  }
  return letters.length > MAX_NAME_LENGTH ? [] : codesFrom(0);
}

/** Where the words from `at` on stop spelling these letters, or -1 if they spell something else. */
function endOfSpelling(run: Run, at: number, end: number, letters: string, unfinished: boolean) {
  const { codes } = run.index.table.lists.name;
  const { texts } = run.index.table.dictionaries.name;
  for (let spelt = 0; at < end;) {
    const word = texts[codes[at++]];
    if (!letters.startsWith(word, spelt)) {
      return unfinished && word.startsWith(letters.slice(spelt)) ? at : -1;
    }
    if ((spelt += word.length) === letters.length) return at;
  }
  return -1;
}

/** Adds those whose whole name is these words, however either is spaced. */
export function addNamed(run: Run, words: string[], holders: TypedFastBitSet) {
  const letters = words.join('');
  const { name } = run.index.table.lists;
  const first = openings(run, letters, false);
  // Spaced as it is stored, a name of any length is found.
  const codes = [...new Set([...first, ...run.index.fields.name.dictionary.findAll([words[0]])])];
  run.index.fields.name.forEachHolder(codes, (slot) => {
    const end = name.endOf(slot);
    if (endOfSpelling(run, name.startOf(slot), end, letters, false) === end) holders.add(slot);
  });
}

/** The runs of neighbouring typed words that hold this one, without their spaces. */
function joinsAround(word: string, typed: readonly string[]) {
  const at = typed.indexOf(word);
  const joins = [];
  for (let length = 2; at >= 0 && length <= MAX_WORDS_JOINED; length++) {
    for (let from = Math.max(0, at - length + 1); from <= at; from++) {
      const last = typed[from + length - 1];
      // A last letter on its own is a word still being typed.
      if (last?.length > 1 || JOINS_UNFINISHED.test(last ?? '')) {
        joins.push(typed.slice(from, from + length).join(''));
      }
    }
  }
  return joins;
}

/** Those whose name holds this word only once spaces are added or left out. */
export function spacedOtherwise(run: Run, word: string, typed: readonly string[]) {
  const { index } = run;
  const { name } = index.table.lists;
  const holding = [
    ...codesWithWord(index, 'name', endingKey(word)),
    ...joinsAround(word, typed).flatMap((joined) =>
      JOINS_UNFINISHED.test(joined)
        ? [...codesWithPrefix(index, 'name', joined)]
        : codesWithWord(index, 'name', joined),
    ),
  ];
  const unfinished = JOINS_UNFINISHED.test(word);
  const opening = openings(run, word, unfinished).filter(
    (code) => index.fields.name.dictionary.texts[code] !== word,
  );
  if (holding.length + opening.length === 0) return undefined;

  const holders = index.fields.name.addHolders(holding, emptySet(index.table.size));
  index.fields.name.forEachHolder(opening, (slot) => {
    for (let at = name.startOf(slot), end = name.endOf(slot); at < end; at++) {
      if (endOfSpelling(run, at, end, word, unfinished) >= 0) holders.add(slot);
    }
  });
  return holders;
}
