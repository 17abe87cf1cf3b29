import { and, eq, sql, type Column } from 'drizzle-orm';
import type { Db } from '../db/database';
import {
  applications,
  calls,
  invites,
  shortlistCalls,
  shortlistEntries,
  slots,
} from '../db/schema';
import { among } from '../records';
import { inviteStatus, slotStatus } from '../casting/status';

export const aboutArtists = (
  table: { recruiterId: Column; artistId: Column },
  recruiterId: string,
  artistIds: string[],
) => and(eq(table.recruiterId, recruiterId), among(table.artistId, artistIds));

/** Every application, shortlisting, invite and slot between a recruiter and these artists. */
export async function readRecords(db: Db, recruiterId: string, artistIds: string[]) {
  const about = (table: Parameters<typeof aboutArtists>[0]) =>
    aboutArtists(table, recruiterId, artistIds);
  const roleOf = (table: typeof applications | typeof invites | typeof slots) => ({
    id: table.id,
    artistId: table.artistId,
    callId: table.callId,
    projectId: calls.projectId,
  });
  return {
    applications: await db
      .select({
        ...roleOf(applications),
        status: applications.status,
        createdAt: applications.createdAt,
        statusAt: applications.statusAt,
      })
      .from(applications)
      .leftJoin(calls, eq(calls.id, applications.callId))
      .where(about(applications)),
    shortlistings: await db
      .select({
        artistId: shortlistEntries.artistId,
        callId: shortlistCalls.callId,
        projectId: shortlistEntries.projectId,
        createdAt: sql`coalesce(${shortlistCalls.linkedAt}, ${shortlistEntries.addedAt})`.mapWith(
          shortlistEntries.addedAt,
        ),
      })
      .from(shortlistEntries)
      .leftJoin(shortlistCalls, eq(shortlistCalls.entryId, shortlistEntries.id))
      .where(about(shortlistEntries)),
    invites: await db
      .select({
        ...roleOf(invites),
        status: inviteStatus,
        slotId: invites.slotId,
        createdAt: invites.sentAt,
        expiresAt: invites.expiresAt,
        respondedAt: invites.respondedAt,
      })
      .from(invites)
      .leftJoin(calls, eq(calls.id, invites.callId))
      .where(about(invites))
      .orderBy(invites.sentAt, invites.id),
    slots: await db
      .select({
        ...roleOf(slots),
        status: slotStatus,
        start: slots.start,
        isAhead: sql<boolean>`${slots.start} > app_now()`,
        createdAt: slots.createdAt,
        updatedAt: slots.updatedAt,
      })
      .from(slots)
      .leftJoin(calls, eq(calls.id, slots.callId))
      .where(about(slots))
      .orderBy(slots.start, slots.id),
  };
}

export type Records = Awaited<ReturnType<typeof readRecords>>;

/** The records of one artist for one call, or for a project when they are linked to no call. */
export interface Dealings extends Records {
  id: string;
  artistId: string;
  projectId: string;
  callId: string | null;
}

/** Records whose call has been deleted belong to no role, and are left out. */
export function groupByRole(records: Records): Dealings[] {
  const roles = new Map<string, Dealings>();
  function roleOf(record: { artistId: string; projectId: string | null; callId: string | null }) {
    const { artistId, projectId, callId } = record;
    if (!projectId) return undefined;
    const id = `${callId ?? projectId}:${artistId}`;
    if (!roles.has(id)) {
      const none = { applications: [], shortlistings: [], invites: [], slots: [] };
      roles.set(id, { id, artistId, projectId, callId, ...none });
    }
    return roles.get(id);
  }
  for (const record of records.applications) roleOf(record)?.applications.push(record);
  for (const record of records.shortlistings) roleOf(record)?.shortlistings.push(record);
  for (const record of records.invites) roleOf(record)?.invites.push(record);
  for (const record of records.slots) roleOf(record)?.slots.push(record);
  return [...roles.values()];
}
