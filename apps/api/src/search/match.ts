import type { SearchParams } from '@callboard/contract';
import { conditionsOf, type Choice, type Condition } from './conditions';
import { readSearch } from './corrections';
import type { Selection } from './index/selection';
import type { Query } from './query';
import type { Run } from './run';

export interface Matches {
  all: Selection;
  conditions: Condition[];
  /** Who would match if this one filter were dropped. */
  ignoring(choice: Choice): Selection;
}

export const meeting = (conditions: Condition[], among: Selection) =>
  conditions.reduce((left, { keep }) => keep(left), among);

/** Those who first became visible after the instant. */
export function newAmong({ index }: Run, among: Selection, since: string) {
  const { firstVisibleAt } = index.table.columns;
  const sinceMs = Date.parse(since);
  return among.where((slot) => firstVisibleAt[slot] > sinceMs);
}

export async function match(run: Run, query: Query, newSince?: string): Promise<Matches> {
  const conditions = await conditionsOf(run, query);
  if (newSince) conditions.push({ keep: (among) => newAmong(run, among, newSince) });
  const choices = conditions.filter(({ choice }) => choice);
  const narrowed = meeting(
    conditions.filter(({ choice }) => !choice),
    run.everyone,
  );
  const all = meeting(choices, narrowed);
  function ignoring(ignored: Choice) {
    const others = choices.filter(({ choice }) => choice !== ignored);
    return others.length < choices.length ? meeting(others, narrowed) : all;
  }
  await run.pace();
  return { all, conditions, ignoring };
}

export const countMatches = async (run: Run, params: SearchParams, newSince?: string) =>
  (await match(run, await readSearch(run, params), newSince)).all.size;
