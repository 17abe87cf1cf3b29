import { FINDER_KINDS, type FinderKind, type FinderQuery } from '@callboard/contract';
import { and, desc, eq, like } from 'drizzle-orm';
import { readCards, withArtists } from '../artists/cards';
import type { Core } from '../core';
import { finderEntries } from '../db/schema';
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

/** The part of the best passage from just before its first match. */
function excerptOf(passages: string[], wanted: string[]) {
  const scores = passages.map((passage) => matchesIn(passage, wanted));
  const best = scores.reduce((most, score) => Math.max(most, score), 0);
  if (best === 0) return undefined;
  const words = passages[scores.indexOf(best)].split(/\s+/);
  const from = Math.max(
    0,
    words.findIndex((word) => matchesIn(word, wanted)) - EXCERPT.wordsBefore,
  );
  const to = from + EXCERPT.words;
  return `${from > 0 ? '…' : ''}${words.slice(from, to).join(' ')}${to < words.length ? '…' : ''}`;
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
  const hits = (await SOURCES[kind](core.db, ids))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ refId, artistId = null, title = null, passages, context = null }) => {
      const beyondTitle = wanted.filter((word) => !matchesIn(title ?? '', [word]));
      return { refId, artistId, title, excerpt: excerptOf(passages, beyondTitle) ?? context };
    });
  return withArtists(core, viewer, hits);
}

/** Every word must begin a word of the record, as in talent search. The latest come first. */
export async function find(core: Core, viewer: Viewer, { q, kind: only }: FinderQuery) {
  const wanted = [...new Set(wordsOf(q))];
  if (wanted.length === 0) return { groups: [] };
  if (wanted.length > MAX_WORDS) throw invalid({ q: `Use at most ${MAX_WORDS} words.` });
  await catchUpFinder(core, viewer.recruiterId);
  const limit = only ? HITS.ofOneKind : HITS.ofEveryKind;
  const hasWords = wanted.map((word) =>
    like(finderEntries.words, `% ${word.replace(/[\\%_]/g, '\\$&')}%`),
  );

  async function groupOf(kind: FinderKind) {
    const entries = await core.db
      .select({ id: finderEntries.refId })
      .from(finderEntries)
      .where(
        and(
          eq(finderEntries.recruiterId, viewer.recruiterId),
          eq(finderEntries.kind, kind),
          ...hasWords,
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
