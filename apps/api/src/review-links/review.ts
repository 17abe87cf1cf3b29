import { sharedCandidate, type SharedReview } from '@callboard/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { toCard } from '../artists/cards';
import { describeWork, PROFILE_COLUMNS } from '../artists/profile';
import { readTakes } from '../casting/requests/takes';
import type { Core } from '../core';
import type { Db } from '../db/database';
import {
  artists,
  businessProfiles,
  calls,
  candidates,
  projects,
  reviewEntries,
  reviewLinks,
} from '../db/schema';
import type { ImageSize, Site } from '../media/urls';
import { shownOn } from './entries';
import { aliasOf } from './files';
import { linkEnded } from './links';

const readEntries = (db: Db, linkId: string) =>
  db
    .select({
      ...PROFILE_COLUMNS,
      entryId: reviewEntries.id,
      candidateId: candidates.id,
      roleId: sql<string>`coalesce(calls.id, projects.id)`,
      roleTitle: sql<string>`coalesce(calls.title, projects.title)`,
    })
    .from(reviewEntries)
    .innerJoin(artists, shownOn(linkId))
    .innerJoin(candidates, eq(candidates.id, reviewEntries.candidateId))
    .innerJoin(projects, eq(projects.id, candidates.projectId))
    .leftJoin(calls, eq(calls.id, candidates.callId))
    .orderBy(reviewEntries.position);

/** All that a reviewer sees. Files are at `origin`, which a page of the same site leaves empty. */
export async function readReview(
  core: Core,
  reviewer: Site & { reviewLinkId: string },
  origin = `${reviewer.protocol}://${reviewer.host}`,
): Promise<SharedReview> {
  const { db } = core;
  const { title, token, expiresAt } = reviewLinks;
  const [link] = await db
    .select({ title, token, expiresAt, companyName: businessProfiles.companyName })
    .from(reviewLinks)
    .innerJoin(businessProfiles, eq(businessProfiles.recruiterId, reviewLinks.recruiterId))
    .where(eq(reviewLinks.id, reviewer.reviewLinkId));
  if (!link) throw linkEnded();

  const entries = await readEntries(db, reviewer.reviewLinkId);
  const candidateIds = entries.map((entry) => entry.candidateId);
  const [workOf, takes] = await Promise.all([
    describeWork(db, entries),
    readTakes(db, candidateIds),
  ]);

  const roles = new Map<string, SharedReview['roles'][number]>();
  for (const entry of entries) {
    const url = (path: string, size: ImageSize) =>
      `${origin}/api/review/${link.token}/files/${aliasOf(entry.entryId, path, size)}`;
    const photoUrl = entry.photoPath && url(entry.photoPath, 'card');
    const role = roles.get(entry.roleId) ?? { title: entry.roleTitle, candidates: [] };
    roles.set(entry.roleId, role);
    // The schema drops whatever else a card holds.
    role.candidates.push(
      sharedCandidate.parse({
        ...toCard(core, reviewer, entry),
        ...workOf(entry, url),
        id: entry.entryId,
        photoUrl,
        takes: (takes.get(entry.candidateId) ?? []).map(({ path, durationSec, hasPoster }) => ({
          url: url(path, 'full'),
          thumbUrl: hasPoster ? url(path, 'poster') : photoUrl,
          durationSec,
        })),
      }),
    );
  }
  return { ...link, roles: [...roles.values()] };
}

export async function listShown(db: Db, linkId: string) {
  const shown = await db
    .select({ id: reviewEntries.id })
    .from(reviewEntries)
    .innerJoin(artists, shownOn(linkId))
    .orderBy(reviewEntries.position);
  return shown.map(({ id }) => id);
}

export async function markOpened(db: Db, linkId: string) {
  await db
    .update(reviewLinks)
    .set({ openedAt: sql`app_now()` })
    .where(and(eq(reviewLinks.id, linkId), isNull(reviewLinks.openedAt)));
}
