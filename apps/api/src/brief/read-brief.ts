import { MAX_BREAKDOWN_ROLES, printTerm, type BriefReading } from '@callboard/contract';
import { ignoredOf } from './evidence';
import { readLines } from './findings';
import type { Knowledge } from './knowledge';
import { needsOf } from './needs';
import { rolesOf } from './roles/split';
import { searchOf } from './search-of';
import { plainText } from './text/tokens';

const MAX_NAME = { words: 4, length: 120 };

/** Turns a typed brief or a pasted notice into a valid search. */
export async function readBrief(text: string, knowledge: Knowledge): Promise<BriefReading> {
  const lines = await readLines(plainText(text), knowledge);
  const roles = rolesOf(lines, MAX_BREAKDOWN_ROLES);
  const needs = needsOf(roles[0], knowledge);
  const { used, ...search } = searchOf(needs);
  const statements = roles[0].own.map(({ statement }) => statement);
  const reading = {
    ...search,
    place: search.places.at(0) ?? null,
    nearMeKm: needs.places.nearMe?.value ?? null,
    ignored: ignoredOf(statements, used),
    corrections: roles[0].own.flatMap(({ corrections }) => corrections),
    roleCount: roles.length,
  };

  // A few words that say nothing else are a name, and a name that nobody has finds nobody.
  const words = text
    .split(/\s+/)
    .map((word) => printTerm({ text: word, whole: false }))
    .filter(Boolean);
  const isOnlyAName =
    search.evidence.every(({ field }) => field === 'q') && !search.params.q?.startsWith('"');
  if (
    !isOnlyAName ||
    words.length === 0 ||
    words.length > MAX_NAME.words ||
    text.length > MAX_NAME.length
  )
    return reading;
  const evidence = words.map((word) => ({ field: 'q' as const, value: word, words: word }));
  return { ...reading, params: { q: words.join(' ') }, evidence, ignored: [] };
}
