import { randomBytes } from 'node:crypto';
import type { PageQuery, ReviewLink, ReviewLinkInput } from '@callboard/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { requireProfile } from '../accounts/profile';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { artists, candidates, recruiters, reviewEntries, reviewLinks } from '../db/schema';
import { notFound } from '../http/errors';
import { publicLink } from '../http/public-link';
import { among, found, lockRecruiter, onePage, owned, pageWith, type Viewer } from '../records';
import { REFUSALS } from '../records/outcomes';

/** Hexadecimal, since chat apps cut a link that ends in a hyphen or an underscore. */
const newToken = () => randomBytes(20).toString('hex');
const TOKEN = /^[\da-f]{40}$/;

const STATUS = sql<ReviewLink['status']>`(case
  when review_links.revoked_at is not null then 'revoked'
  when review_links.expires_at <= app_now() then 'expired' else 'active' end)`;

/** A link that never was, and one that was revoked, expired or orphaned, all read the same. */
export const linkEnded = () =>
  notFound('This link has ended or is incomplete. Ask its sender for a new one.');

export async function findLiveLink(db: Db, token: string) {
  if (!TOKEN.test(token)) throw linkEnded();
  const [link] = await db
    .select({ id: reviewLinks.id })
    .from(reviewLinks)
    .innerJoin(recruiters, eq(recruiters.id, reviewLinks.recruiterId))
    .where(
      and(eq(reviewLinks.token, token), eq(STATUS, 'active'), eq(recruiters.status, 'active')),
    );
  if (!link) throw linkEnded();
  return link.id;
}

/** Those of the chosen who can be shown, once each and in the order chosen. */
export async function findShareable(db: Db, recruiterId: string, pipelineIds: string[]) {
  await requireProfile(db, recruiterId);
  const rows = await db
    .select({ id: candidates.id, artistId: candidates.artistId, visible: artists.visible })
    .from(candidates)
    .leftJoin(artists, eq(artists.id, candidates.artistId))
    .where(and(among(candidates.id, pipelineIds), eq(candidates.recruiterId, recruiterId)));
  const own = (id: string) => rows.filter((row) => row.id === id);
  const chosen = [...new Set(pipelineIds)].map((id) => found('candidate', own(id)));
  const shown = chosen.filter(({ visible }) => visible);
  if (shown.length === 0) throw REFUSALS.not_found();
  return shown;
}

export async function createLink(tx: Db, recruiterId: string, input: ReviewLinkInput) {
  await lockRecruiter(tx, recruiterId);
  const shown = await findShareable(tx, recruiterId, input.pipelineIds);
  const expiresAt = sql`app_now() + make_interval(hours => ${input.expiresInDays * 24})`;
  const [{ linkId }] = await tx
    .insert(reviewLinks)
    .values({ recruiterId, title: input.title, token: newToken(), expiresAt })
    .returning({ linkId: reviewLinks.id });
  await tx
    .insert(reviewEntries)
    .values(
      shown.map(({ id, artistId }, position) => ({ linkId, candidateId: id, artistId, position })),
    );
  return linkId;
}

/** Its votes stay. */
export async function revokeLink(tx: Db, recruiterId: string, id: string) {
  const revoked = await tx
    .update(reviewLinks)
    .set({ revokedAt: sql`coalesce(revoked_at, app_now())` })
    .where(owned(reviewLinks, recruiterId, id))
    .returning({ id: reviewLinks.id });
  found('link', revoked);
}

const ITS_ENTRIES = sql`review_entries.link_id = review_links.id`;

const selectLinks = (db: Db) =>
  db
    .select({
      id: reviewLinks.id,
      title: reviewLinks.title,
      token: reviewLinks.token,
      status: STATUS,
      createdAt: reviewLinks.createdAt,
      expiresAt: reviewLinks.expiresAt,
      openedAt: reviewLinks.openedAt,
      callId: sql<string | null>`(
        select case when count(distinct coalesce(call_id, '')) = 1 then min(call_id) end
        from review_entries join candidates on candidates.id = candidate_id where ${ITS_ENTRIES})`,
      candidateCount: sql<number>`(select count(*)::int from review_entries
        join artists on artists.id = artist_id and visible where ${ITS_ENTRIES})`,
      reviewers: sql<ReviewLink['reviewers']>`(select coalesce(json_agg(reviewer), '[]') from (
        select min(reviewer) as name, count(*) as votes from review_entries
        join artists on artists.id = artist_id and visible
        join votes on entry_id = review_entries.id where ${ITS_ENTRIES}
        group by reviewer_key order by reviewer_key) as reviewer)`,
    })
    .from(reviewLinks)
    .$dynamic();

function withUrls<Link extends { token: string }>({ settings }: Core, viewer: Viewer, link: Link) {
  const url = publicLink(settings, viewer, `/review/${link.token}`);
  return { ...link, url, previewUrl: `${url}?preview` };
}

export async function readLink(core: Core, viewer: Viewer, id: string) {
  const links = await selectLinks(core.db).where(owned(reviewLinks, viewer.recruiterId, id));
  return withUrls(core, viewer, found('link', links));
}

export function listLinks(core: Core, viewer: Viewer, query: PageQuery) {
  const own = eq(reviewLinks.recruiterId, viewer.recruiterId);
  const newestFirst = selectLinks(core.db)
    .where(own)
    .orderBy(desc(reviewLinks.createdAt), reviewLinks.id);
  return pageWith(
    query,
    onePage(newestFirst, query).then((links) => links.map((link) => withUrls(core, viewer, link))),
    core.db.$count(reviewLinks, own),
  );
}
