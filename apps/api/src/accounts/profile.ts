import type {
  BusinessProfileChanges,
  BusinessProfileInput,
  Me,
  NotifyPrefs,
} from '@callboard/contract';
import { eq, sql } from 'drizzle-orm';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { businessProfiles, recruiters } from '../db/schema';
import { HttpError, invalid, unauthorized } from '../http/errors';
import { holdsUploadsOf } from '../media/access';
import { mediaUrl, type Site } from '../media/urls';

const MAX_PUSH_TOKENS = 20;

export async function readMe({ db, settings }: Core, site: Site, recruiterId: string): Promise<Me> {
  const [row] = await db
    .select({ recruiter: recruiters, profile: businessProfiles })
    .from(recruiters)
    .leftJoin(businessProfiles, eq(businessProfiles.recruiterId, recruiters.id))
    .where(eq(recruiters.id, recruiterId));
  if (!row?.recruiter.email) throw unauthorized();
  const { id, authUid, emailConfirmed, createdAt, pushTokens, notifyPrefs, status } = row.recruiter;
  const profile = row.profile && {
    ...row.profile,
    geo: { lat: row.profile.lat, lng: row.profile.lng },
    logoUrl: row.profile.logoPath && mediaUrl(site, row.profile.logoPath, 'card'),
    complete: true,
  };
  return {
    id,
    authUid,
    email: row.recruiter.email,
    emailConfirmed,
    createdAt,
    pushTokens,
    notifyPrefs,
    mailDigest: { enabled: row.recruiter.mailDigest, available: settings.smtpUrl !== undefined },
    status,
    profile,
  };
}

async function holdLogo(tx: Db, recruiterId: string, logoPath?: string | null) {
  if (logoPath && !(await holdsUploadsOf(tx, recruiterId, 'image', [logoPath]))) {
    throw invalid({ logoPath: 'Choose the logo again.' });
  }
}

const storedLink = (link?: string | null) => (link === '' ? null : link);

export function saveProfile(db: Db, recruiterId: string, { geo, ...input }: BusinessProfileInput) {
  const profile = { ...input, ...geo, website: storedLink(input.website) };
  return db.transaction(async (tx) => {
    await holdLogo(tx, recruiterId, input.logoPath);
    await tx
      .insert(businessProfiles)
      .values({ recruiterId, ...profile })
      .onConflictDoUpdate({ target: businessProfiles.recruiterId, set: profile });
  });
}

/** Writes only the given fields, so that what another device saved meanwhile stays. */
export function changeProfile(
  db: Db,
  recruiterId: string,
  { geo, ...input }: BusinessProfileChanges,
) {
  return db.transaction(async (tx) => {
    await requireProfile(tx, recruiterId);
    await holdLogo(tx, recruiterId, input.logoPath);
    await tx
      .update(businessProfiles)
      .set({ recruiterId, ...input, ...geo, website: storedLink(input.website) })
      .where(eq(businessProfiles.recruiterId, recruiterId));
  });
}

export async function findProfile(db: Db, recruiterId: string) {
  const found = await db
    .select()
    .from(businessProfiles)
    .where(eq(businessProfiles.recruiterId, recruiterId));
  return found.at(0);
}

/** The gate before publishing, inviting, scheduling and messaging. */
export async function requireProfile(db: Db, recruiterId: string) {
  const profile = await findProfile(db, recruiterId);
  if (profile) return profile;
  throw new HttpError(403, 'profile_incomplete', 'Complete your business profile first.');
}

export async function saveNotifyPrefs(db: Db, recruiterId: string, changed: Partial<NotifyPrefs>) {
  const [{ notifyPrefs }] = await db
    .update(recruiters)
    .set({ notifyPrefs: sql`${recruiters.notifyPrefs} || ${JSON.stringify(changed)}::text::jsonb` })
    .where(eq(recruiters.id, recruiterId))
    .returning({ notifyPrefs: recruiters.notifyPrefs });
  return notifyPrefs;
}

export async function saveMailDigest(db: Db, recruiterId: string, mailDigest: boolean) {
  await db.update(recruiters).set({ mailDigest }).where(eq(recruiters.id, recruiterId));
}

/** Keeps the newest tokens, each once. */
export async function addPushToken(db: Db, recruiterId: string, token: string) {
  const tokens = sql`array_prepend(${token}::text, array_remove(${recruiters.pushTokens}, ${token}::text))`;
  await db
    .update(recruiters)
    .set({ pushTokens: sql`(${tokens})[1:${MAX_PUSH_TOKENS}::int]` })
    .where(eq(recruiters.id, recruiterId));
}
