import { FINDER_KINDS, type FinderKind, type FinderQuery } from '@callboard/contract';
import { and, desc, eq, isNotNull, like, or, sql, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { readCards, withArtists } from '../artists/cards';
import type { Core } from '../core';
import { artists, candidates, finderEntries } from '../db/schema';
import { invalid } from '../http/errors';
import { wordsOf } from '../text/words';
import type { Viewer } from '../records';
import { catchUpFinder } from './backlog';
import { SOURCES } from './finder-sources';

const HITS = { ofEveryKind: 4, ofOneKind: 50 };
const MAX_WORDS = 100;
const EXCERPT = { wordsBefore: 4, words: 30 };

function matchesIn(text: string, wanted: string[]) {
  const words = wordsOf(text);
  return wanted.filter((start) => words.some((word) => word.startsWith(start))).length;
}

/** The place of the best passage, and its part from just before its first match. */
function bestOf(passages: string[], wanted: string[]) {
  const scores = passages.map((passage) => matchesIn(passage, wanted));
  const best = scores.reduce((most, score) => Math.max(most, score), 0);
  if (best === 0) return undefined;
  const place = scores.indexOf(best);
  const words = passages[place].split(/\s+/);
  const from = Math.max(
    0,
    words.findIndex((word) => matchesIn(word, wanted)) - EXCERPT.wordsBefore,
  );
  const to = from + EXCERPT.words;
  const excerpt = `${from > 0 ? '…' : ''}${words.slice(from, to).join(' ')}${to < words.length ? '…' : ''}`;
  return { place, excerpt };
}

async function hitsFor(
  core: Core,
  viewer: Viewer,
  kind: FinderKind,
  ids: string[],
  wanted: string[],
) {
  if (ids.length === 0) return [];
  if (kind === 'person') {
    const cards = await readCards(core, viewer, ids);
    return cards.map((artist) => ({ refId: artist.id, artist, title: null, excerpt: null }));
  }
  const sources = (await SOURCES[kind](core.db, ids))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((source) => ({ ...source, artistId: source.artistId ?? null }));
  return (await withArtists(core, viewer, sources)).map((source) => {
    const { refId, artist, title = null, passages, messageIds, context = null } = source;
    const heading = title ?? artist?.stageName ?? '';
    const beyondHeading = wanted.filter((word) => !matchesIn(heading, [word]));
    const best = bestOf(passages, beyondHeading) ?? (artist && bestOf(passages, wanted));
    const messageId = best ? messageIds?.[best.place] : undefined;
    return { refId, artist, title, messageId, excerpt: best?.excerpt ?? context };
  });
}

const person = alias(finderEntries, 'person');

/** What must hold besides, for a hit of that kind to be shown and opened. */
const IS_SHOWN: Partial<Record<FinderKind, SQL>> = {
  // A cover note goes with the artist's profile.
  application: sql`exists (select from ${artists} where ${artists.id} = ${finderEntries.artistId} and ${artists.visible})`,
  candidate: sql`exists (select from ${candidates} where ${candidates.id} = ${finderEntries.refId} and ${isNotNull(candidates.stage)})`,
};

/**
 * Every word must begin a word of the record or of its artist's name, and one at least of the
 * record. The latest come first.
 */
export async function find(core: Core, viewer: Viewer, { q, kind: only }: FinderQuery) {
  const wanted = [...new Set(wordsOf(q))];
  if (wanted.length === 0) return { groups: [] };
  if (wanted.length > MAX_WORDS) throw invalid({ q: `Use at most ${MAX_WORDS} words.` });
  await catchUpFinder(core, viewer.recruiterId);
  const limit = only ? HITS.ofOneKind : HITS.ofEveryKind;
  const has = (words: Column, word: string) => like(words, `% ${word.replace(/[\\%_]/g, '\\$&')}%`);
  const hasWords = [
    or(...wanted.map((word) => has(finderEntries.words, word))),
    ...wanted.map((word) => or(has(finderEntries.words, word), has(person.words, word))),
  ];

  async function groupOf(kind: FinderKind) {
    const entries = await core.db
      .select({ id: finderEntries.refId })
      .from(finderEntries)
      .leftJoin(
        person,
        and(
          eq(person.refId, finderEntries.artistId),
          eq(person.kind, 'person'),
          eq(person.recruiterId, viewer.recruiterId),
        ),
      )
      .where(
        and(
          eq(finderEntries.recruiterId, viewer.recruiterId),
          eq(finderEntries.kind, kind),
          ...hasWords,
          IS_SHOWN[kind],
        ),
      )
      .orderBy(desc(finderEntries.at), finderEntries.refId)
      .limit(limit + 1);
    const ids = entries.slice(0, limit).map(({ id }) => id);
    return {
      kind,
      hits: await hitsFor(core, viewer, kind, ids, wanted),
      more: entries.length > limit,
    };
  }

  const groups = await Promise.all((only ? [only] : FINDER_KINDS).map(groupOf));
  return { groups: groups.filter(({ hits }) => hits.length > 0) };
}
