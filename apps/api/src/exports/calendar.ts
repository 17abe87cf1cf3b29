import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Slot } from '@callboard/contract';
import { and, eq } from 'drizzle-orm';
import ical, { foldLines, ICalEventStatus, type ICalEventData } from 'ical-generator';
import { withArtists } from '../artists/cards';
import { selectSlots } from '../casting/slots/queries';
import { slotIsHeld } from '../casting/status';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { recruiters, slots } from '../db/schema';
import { notFound } from '../http/errors';
import type { Site } from '../media/urls';
import { NO_PROFILE } from './wording';

/** Few enough that other requests get their turn. */
const BATCH = 25;
const END = 'END:VCALENDAR';
const TYPE_NAMES = { audition: 'Audition', interview: 'Interview' };

export const newCalendarToken = () => randomBytes(32).toString('base64url');

export const setCalendarToken = (db: Db, recruiterId: string, calendarToken: string | null) =>
  db
    .update(recruiters)
    .set({ calendarToken })
    .where(and(eq(recruiters.id, recruiterId), eq(recruiters.status, 'active')));

export async function readCalendarToken(db: Db, recruiterId: string) {
  const [{ token }] = await db
    .select({ token: recruiters.calendarToken })
    .from(recruiters)
    .where(eq(recruiters.id, recruiterId));
  return token;
}

function toEvent(slot: Slot & { updatedAt: string }, now: Date): ICalEventData {
  const isConfirmed = slot.status === 'confirmed';
  const kind = `${TYPE_NAMES[slot.type]}${isConfirmed ? '' : ' (proposed)'}`;
  const start = new Date(slot.start);
  return {
    id: `${slot.id}@callboard`,
    // This grows with a move or an answer. For other changes, the later stamp wins.
    sequence: Math.max(
      0,
      Math.ceil((Date.parse(slot.updatedAt) - Date.parse(slot.createdAt)) / 1000),
    ),
    stamp: now,
    start,
    end: new Date(start.getTime() + slot.durationMin * 60_000),
    status: isConfirmed ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE,
    summary: `${kind}: ${slot.artist?.stageName ?? NO_PROFILE} for ${slot.callTitle}`,
    location: slot.place || slot.videoLink,
    description: slot.videoLink,
  };
}

export async function calendarFeed(core: Core, site: Site, token: string) {
  const [owner] = await core.db
    .select({ id: recruiters.id })
    .from(recruiters)
    .where(eq(recruiters.calendarToken, token));
  if (!owner) throw notFound('This calendar link has ended.');
  const held = await selectSlots(core.db, and(eq(slots.recruiterId, owner.id), slotIsHeld)).orderBy(
    slots.start,
    slots.id,
  );
  const calendar = ical({ name: 'Callboard', prodId: '//Callboard//Schedule//EN', ttl: 15 * 60 });

  // Written whole, a full diary would hold the event loop while its lines are folded.
  async function* parts() {
    yield calendar.toString().replace(END, '');
    for (let from = 0; from < held.length; from += BATCH) {
      const batch = await withArtists(core, site, held.slice(from, from + BATCH));
      yield foldLines(
        batch.map((slot) => calendar.createEvent(toEvent(slot, core.now())).toString()).join(''),
      );
    }
    yield `${END}\r\n`;
  }
  return Readable.from(parts(), { objectMode: false });
}
