import { setImmediate as breathe } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Geo, SearchHit, SearchRequest, SearchResults } from '@callboard/contract';
import type { FastifyRequest } from 'fastify';
import { artistIdsByTag } from '../annotations/tags';
import { toCard } from '../artists/cards';
import { invalid } from '../http/errors';
import { offsetOf } from '../http/routes';
import { readSearch } from './corrections';
import { printCursor, readCursor } from './cursor';
import { countFacets, countTags } from './facets';
import { preciseNow } from './index/activity';
import { countMatches, match, newAmong } from './match';
import { matcherFor } from './matched';
import { describeMiss, FEW, findNearMisses } from './near-misses';
import { readBusinessPoint, readCredits, readPage } from './page';
import { orderFor, rank, type Placed } from './rank';
import { relax } from './relax';
import { endOfDay } from './relevance';
import { Run } from './run';
import type { SearchContext } from './service';

const MAX_ATTEMPTS = 3;

/** What the index answers, before the database has had its say. */
async function find(
  { search }: SearchContext,
  run: Run,
  asked: SearchRequest,
  business: Geo | null,
) {
  const { page, pageSize, after, newSince, newOnly, nearMisses, facets: _, ...params } = asked;
  const cursor = after === undefined ? undefined : readCursor(after, params.sort);
  const { begunAt, today } = cursor ?? { begunAt: preciseNow(), today: endOfDay(run.around.now) };
  const earlierActivity = await search.activity.asOf(begunAt, run.index.table);
  const onlySince = newOnly ? newSince : undefined;

  const query = await readSearch(run, params);
  const matches = await match(run, query, onlySince);
  const order = await orderFor(run, query, business, today);
  const offset = cursor ? 0 : offsetOf({ page, pageSize });
  const slice = { offset, size: pageSize + 1, after: cursor, earlierActivity };
  const placed = await rank(run, order, matches.all, slice);
  const hasMore = placed.splice(pageSize).length > 0;
  const { key, id } = placed[pageSize - 1] ?? {};
  const wantsMisses = nearMisses && !cursor && offset === 0 && matches.all.size < FEW;
  return {
    query,
    matches,
    placed,
    next: hasMore ? printCursor({ sort: query.sort, key, id, begunAt, today }) : null,
    misses: wantsMisses ? await findNearMisses(run, query, matches, order) : undefined,
    countFacets: () => countFacets(run, query, matches, onlySince),
    relax: () => relax(params, (looser) => countMatches(run, looser, onlySince)),
  };
}

export async function searchArtists(
  context: SearchContext,
  request: FastifyRequest,
  asked: SearchRequest,
): Promise<SearchResults> {
  const { search, db } = context;
  const { recruiterId } = request;
  const { page, pageSize, newSince } = asked;
  if (asked.newOnly && !newSince) throw invalid({ newSince: 'Say since when artists are new.' });
  const around = await search.surroundingsOf(asked, recruiterId);
  let business = search.businessPoints.get(recruiterId);
  if (business === undefined) business = await readBusinessPoint(db, recruiterId);

  for (let attempt = 1; ; attempt++) {
    const run = new Run(search.index(), around);
    const found = await find(context, run, asked, business);
    const { query, matches, placed, misses } = found;
    const ids = [...placed, ...(misses ?? [])].map(({ id }) => id);

    // The pause lets the reads leave, so the database works while the rest is counted.
    const [stored, credits, facets, looser] = await Promise.all([
      readPage(db, recruiterId, ids),
      query.credit.needs.length > 0 ? readCredits(db, ids) : undefined,
      asked.facets ? breathe().then(found.countFacets) : undefined,
      matches.all.size === 0 ? breathe().then(found.relax) : undefined,
    ]);
    search.businessPoints.set(recruiterId, stored.business);
    const hasMoved = !isDeepStrictEqual(business, stored.business);
    if ((stored.rows.size < ids.length || hasMoved) && attempt < MAX_ATTEMPTS) {
      // The database is ahead of this process. Catching up gives a full page and a true total.
      business = stored.business;
      await search.applyChanges();
      continue;
    }
    if (facets && stored.hasTags) {
      facets.tag = await countTags(run, matches, await artistIdsByTag(db, recruiterId));
    }

    const matched = await matcherFor(run, query);
    const { firstVisibleAt } = run.index.table.columns;
    async function hitsOf<Found extends Placed>(all: Found[]) {
      const hits: [SearchHit, Found][] = [];
      for (const each of all) {
        const row = stored.rows.get(each.id);
        if (!row) continue;
        const card = toCard(context, request, row, query.centres);
        const hit = Object.assign(card, {
          matched: matched(card, each.slot, credits?.get(each.id)),
          tags: row.tags ?? undefined,
          isNew: newSince ? firstVisibleAt[each.slot] > Date.parse(newSince) : undefined,
        });
        hits.push([hit, each]);
        if (run.isTurnOver) await run.pace();
      }
      return hits;
    }
    const items = (await hitsOf(placed)).map(([hit]) => hit);
    return {
      items,
      total: matches.all.size - (placed.length - items.length),
      page,
      pageSize,
      next: found.next,
      corrections: query.corrections,
      facets,
      relax: looser,
      nearMisses:
        misses &&
        (await hitsOf(misses)).map(([hit, { miss }]) => ({
          ...hit,
          lacks: describeMiss(miss, hit),
        })),
      like: around.liked && { id: around.liked.id, stageName: around.liked.stageName },
      newTotal: newSince ? newAmong(run, matches.all, newSince).size : undefined,
    };
  }
}
