import { MAX_BREAKDOWN_ROLES, type BreakdownReading } from '@callboard/contract';
import { draftOf } from './call/draft';
import { projectTitle } from './call/titles';
import { readLines } from './findings';
import type { Knowledge } from './knowledge';
import { needsOf } from './needs';
import { pacer } from '../pacing';
import { proseAsList } from './roles/prose';
import { rolesOf } from './roles/split';
import { searchOf } from './search-of';
import { plainText } from './text/tokens';

/** The roles of a whole project, each as a search and as a draft call. */
export async function readBreakdown(text: string, knowledge: Knowledge): Promise<BreakdownReading> {
  let lines = await readLines(plainText(text), knowledge);
  let found = rolesOf(lines, MAX_BREAKDOWN_ROLES);
  const list = found.length === 1 ? proseAsList(lines) : undefined;
  if (list) {
    lines = await readLines(list, knowledge);
    found = rolesOf(lines, MAX_BREAKDOWN_ROLES);
  }
  const pause = pacer();
  const roles = [];
  for (const role of found) {
    await pause();
    const needs = needsOf(role, knowledge);
    const { params, places, evidence } = searchOf(needs);
    if (!role.hasHead && evidence.every(({ field }) => field === 'q')) continue;
    const call = draftOf(role, needs, knowledge.now);
    roles.push({ title: call.title, openings: call.openings, params, places, evidence, call });
  }
  return { title: projectTitle(lines, found), roles };
}
