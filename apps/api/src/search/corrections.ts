import type { Correction, SearchParams } from '@callboard/contract';
import { spacedOtherwise } from './name-match';
import { readQuery, type Query } from './query';
import type { Run } from './run';
import { typedAround } from './text-match';
import { vocabularyOf, type Scope } from './vocabulary';
import { plainWordsOf, type Clause, type Wanted } from './wording';

export const SCOPE_OF = {
  q: 'names and skills',
  skills: 'skills',
  credit: 'credits',
  prefer: 'skills',
} as const satisfies Record<string, Scope>;

/** Replaces misspelt words, and notes each correction. */
export async function corrected(run: Run, wanted: Wanted, scope: Scope, made: Correction[]) {
  if (wanted.needs.length + wanted.excludes.length === 0) return wanted;
  const vocabulary = vocabularyOf(() => run.index);

  async function correct(from: string, typed: readonly string[]) {
    const to = await run.once(['correction', scope, from], () => vocabulary.correct(from, scope));
    if (to === undefined) return from;
    const named = scope === 'names and skills' && spacedOtherwise(run, from, typed);
    if (named && run.everyone.countIn(named) > 0) return from;
    if (!made.some((each) => each.from === from && each.to === to)) made.push({ from, to });
    return to;
  }

  async function correctAll(clauses: Clause[], plain: string[]) {
    const copies = clauses.map(({ patterns, terms }) => ({
      terms,
      patterns: patterns.map((pattern) => ({ ...pattern })),
    }));
    for (const pattern of copies.flatMap(({ patterns }) => patterns)) {
      if (pattern.whole) continue;
      const typed = typedAround(pattern, plain);
      const words = [];
      for (const word of pattern.words) words.push(await correct(word, typed));
      pattern.words = words;
    }
    return copies;
  }

  const needs = await correctAll(wanted.needs, wanted.plain);
  return { needs, excludes: await correctAll(wanted.excludes, []), plain: plainWordsOf(needs) };
}

/** The checked search, with its words corrected. */
export async function readSearch(run: Run, params: SearchParams): Promise<Query> {
  const query = readQuery(params, run.around.categoryIds);
  for (const name of ['q', 'skills', 'credit', 'prefer'] as const) {
    query[name] = await corrected(run, query[name], SCOPE_OF[name], query.corrections);
  }
  return query;
}
