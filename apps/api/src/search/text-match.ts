import type { TypedFastBitSet } from 'typedfastbitset';
import { emptySet, Selection } from './index/selection';
import { addNamed, spacedOtherwise } from './name-match';
import type { Run } from './run';
import { codesWithPrefix, codesWithWord, SCOPES, type Scope, type TextField } from './vocabulary';
import type { Clause, Pattern } from './wording';

/** Where words are looked for, and how. */
export interface Reading {
  scope: Scope;
  /** The words around them, with which they may form one name. */
  typed?: readonly string[];
  /** Words must be there in full, not only begun. */
  inFull?: boolean;
}

const fieldsOf = (scope: Scope): readonly TextField[] => SCOPES[scope];

/** Makes each item's set in turn, and folds it into the first. */
export async function combine<Item>(
  run: Run,
  items: Iterable<Item>,
  how: 'union' | 'intersection',
  setOf: (item: Item) => TypedFastBitSet | Promise<TypedFastBitSet>,
) {
  let combined: TypedFastBitSet | undefined;
  for (const item of items) {
    const set = await setOf(item);
    combined = combined?.[how](set) ?? set;
    await run.pace();
  }
  return combined ?? emptySet(run.index.table.size);
}

function holdersOfWord(run: Run, word: string, { scope, typed = [], inFull }: Reading) {
  const { index } = run;
  const respaced = fieldsOf(scope).includes('name') ? spacedOtherwise(run, word, typed) : undefined;
  const holders = respaced ?? emptySet(index.table.size);
  for (const field of SCOPES[scope]) {
    const codes = inFull ? codesWithWord(index, field, word) : codesWithPrefix(index, field, word);
    index.fields[field].addHolders(codes, holders);
  }
  return holders;
}

/** Adds those with a credit whose whole title or role is these words. */
async function addCredited(run: Run, words: string[], holders: TypedFastBitSet) {
  const { fields, table } = run.index;
  const codes = fields.credit.dictionary.findAll(words);
  if (codes.length < words.length) return;
  const [rarest] = codes.toSorted((a, b) => fields.credit.totalOf(a) - fields.credit.totalOf(b));
  const candidates = Selection.of(fields.credit.holders([rarest]), run.everyone.slotCount);
  for (const part of candidates.parts()) {
    part.forEach((slot) => table.hasCreditText(slot, codes) && holders.add(slot));
    await run.pace();
  }
}

export async function holdersOfPhrase(run: Run, words: string[], scope: Scope) {
  const { fields, table } = run.index;
  const holders = emptySet(table.size);
  for (const field of SCOPES[scope]) {
    if (field === 'name') addNamed(run, words, holders);
    else if (field === 'credit') await addCredited(run, words, holders);
    else fields.skills.addHolders(fields.skills.dictionary.findAll([words.join(' ')]), holders);
  }
  return holders;
}

/** The words that each word of a pattern may be joined to. */
export const typedAround = ({ words }: Pattern, plain: readonly string[] = []) =>
  words.every((word) => plain.includes(word)) ? plain : words;

function holdersOfPattern(run: Run, pattern: Pattern, reading: Reading) {
  if (pattern.whole) return holdersOfPhrase(run, pattern.words, reading.scope);
  const typed = typedAround(pattern, reading.typed);
  return combine(run, new Set(pattern.words), 'intersection', (word) =>
    holdersOfWord(run, word, { ...reading, typed }),
  );
}

/** A new set of those who meet the clause. */
export const holdersOf = (run: Run, { patterns }: Clause, reading: Reading) =>
  combine(run, patterns, 'union', (pattern) => holdersOfPattern(run, pattern, reading));
