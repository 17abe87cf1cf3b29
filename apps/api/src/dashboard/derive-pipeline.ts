import { coarsePoint, distanceKm } from '@callboard/contract';
import { and, eq, sql } from 'drizzle-orm';
import { maskContacts } from '../artists/mask-contacts';
import type { Core } from '../core';
import { artists, messages, pipeline, threads } from '../db/schema';
import { phraseOf } from '../text/words';
import { among } from '../records';
import { aboutArtists, readRecords } from './dealings';
import { insertMany, replaceEntries } from './derived-rows';
import { describeRoles } from './roles';
import { inTimeOrder, isOut, standingsOf } from './stage';

export const WARNING_MS = 3 * 24 * 3_600_000;
const SORT_NAME_CHARACTERS = 100;

type Standing = ReturnType<typeof standingsOf>[number];

/** A message in an invite's last days is the reminder that the queue asks for. */
function isReminded({ need, since }: Standing, wroteAt: string | null | undefined) {
  if (need?.kind !== 'expiring_invite' || !wroteAt) return false;
  return wroteAt >= since && Date.parse(wroteAt) >= Date.parse(need.at) - WARNING_MS;
}

/** Makes these artists' pipeline rows and finder entries anew from their records. */
export async function derivePeople({ db, settings }: Core, recruiterId: string, ids: string[]) {
  const records = await readRecords(db, recruiterId, ids);
  const conversations = await db
    .select({
      artistId: threads.artistId,
      createdAt: threads.lastMessageAt,
      wroteAt: sql`(select max(sent_at) from messages
        where thread_id = threads.id and sender_role = 'recruiter')`.mapWith(messages.sentAt),
    })
    .from(threads)
    .where(aboutArtists(threads, recruiterId, ids));
  const visible = await db
    .select({ id: artists.id, name: artists.stageName, lat: artists.lat, lng: artists.lng })
    .from(artists)
    .where(and(among(artists.id, ids), eq(artists.visible, true)));
  const threadOf = new Map(conversations.map((thread) => [thread.artistId, thread]));
  const people = new Map(visible.map((row) => [row.id, { ...row, name: maskContacts(row.name) }]));

  const all = standingsOf(records);
  const describe = await describeRoles(db, recruiterId, all);
  const standings = all.filter((standing) => !describe(standing).isArchived);
  const roleCounts = new Map<string, number>();
  for (const { artistId, callId, stage } of standings) {
    if (callId && !isOut(stage)) roleCounts.set(artistId, (roleCounts.get(artistId) ?? 0) + 1);
  }

  const pointDecimals = settings.artistPointDecimals;
  const rows = standings.map((standing): typeof pipeline.$inferInsert => {
    const { artistId, stage, activityAt } = standing;
    const [artist, thread] = [people.get(artistId), threadOf.get(artistId)];
    const { origin } = describe(standing);
    const need = artist && !isReminded(standing, thread?.wroteAt) ? standing.need : undefined;
    return {
      ...standing,
      recruiterId,
      roleCount: roleCounts.get(artistId) ?? 0,
      applicationId: standing.applications.at(0)?.id,
      applicationStatus: standing.applications.at(0)?.status,
      activityAt: inTimeOrder([activityAt, thread?.createdAt]).at(-1) ?? activityAt,
      isOut: isOut(stage),
      sortName: artist && [...phraseOf(artist.name)].slice(0, SORT_NAME_CHARACTERS).join(''),
      distanceKm: artist && origin && distanceKm(origin, coarsePoint(artist, pointDecimals)),
      pointDecimals,
      need: need?.kind,
      needRefId: need?.refId,
      needAt: need?.at,
    };
  });
  await db.delete(pipeline).where(aboutArtists(pipeline, recruiterId, ids));
  await insertMany(db, pipeline, rows);

  // A hidden artist keeps an entry without words, which is how their return is noticed.
  const lastMet = new Map<string, string>();
  for (const { artistId, createdAt } of [...Object.values(records).flat(), ...conversations]) {
    if (createdAt > (lastMet.get(artistId) ?? '')) lastMet.set(artistId, createdAt);
  }
  const entries = [...lastMet].map(([id, at]) => ({ id, at, text: people.get(id)?.name ?? '' }));
  await replaceEntries(db, recruiterId, 'person', ids, entries);
}
