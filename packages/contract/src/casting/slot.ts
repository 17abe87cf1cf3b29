import * as z from 'zod';
import { id, instant, pageQuery, queryNumber, text, webLink, wholeNumber } from '../common';
import { plausibleInstant, withArtist, withCall } from './shared';

export const SLOT_TYPES = ['audition', 'interview'] as const;
export const SLOT_STATUSES = ['proposed', 'confirmed', 'declined', 'cancelled', 'done'] as const;
const status = z.enum(SLOT_STATUSES);
export type SlotStatus = z.infer<typeof status>;
/** Such a slot takes up the recruiter's time. */
export const isHeld = (slot: { status: SlotStatus }) =>
  slot.status === 'proposed' || slot.status === 'confirmed';
export const ATTENDANCES = ['came', 'no_show'] as const;
const attendance = z.enum(ATTENDANCES).nullable();
export type Attendance = z.infer<typeof attendance>;
export const UPCOMING_HOURS = 168;

export const MAX_SLOT_MINUTES = 240;

const durationMin = wholeNumber(15, MAX_SLOT_MINUTES);

export const slotDetails = z.object({
  type: z.enum(SLOT_TYPES, 'Choose audition or interview.'),
  start: plausibleInstant,
  durationMin,
  place: text(0, 300).nullish(),
  videoLink: webLink.nullish(),
  /** The artist sees these. */
  instructions: text(0, 1000).nullish(),
  /** Private. */
  notes: text(0, 1000).nullish(),
});
export type SlotDetails = z.infer<typeof slotDetails>;
export const slotInput = slotDetails.extend({ artistId: id, callId: id });
export type SlotInput = z.infer<typeof slotInput>;
export const slotChange = slotDetails
  .extend({ status: z.literal('cancelled'), attendance })
  .partial();
export type SlotChange = z.infer<typeof slotChange>;

export const slotQuery = pageQuery.extend({
  projectId: id.optional(),
  callId: id.optional(),
  artistId: id.optional(),
  status: status.optional(),
  withoutCancelled: z.literal('true').optional(),
  /** Only slots that start at or after `from`, and before `to`. */
  from: plausibleInstant.optional(),
  to: plausibleInstant.optional(),
  /** `upcoming` is the dashboard's count; `future` has no end; `past` runs backwards. */
  when: z.enum(['upcoming', 'future', 'past']).optional(),
});
export type SlotQuery = z.output<typeof slotQuery>;

export const overlapQuery = pageQuery.extend({
  start: plausibleInstant,
  durationMin: queryNumber(durationMin),
  exceptId: id.optional(),
});
export type OverlapQuery = z.output<typeof overlapQuery>;

export function startProblem(start: string, now: Date): string | undefined {
  return Date.parse(start) > now.getTime() ? undefined : 'A slot must start in the future.';
}

export const slot = z.object({
  id: z.string(),
  recruiterId: z.string(),
  ...withArtist,
  ...withCall,
  type: z.enum(SLOT_TYPES),
  start: instant,
  durationMin: z.int(),
  place: z.string().nullable(),
  videoLink: z.string().nullable(),
  instructions: z.string().nullable(),
  notes: z.string().nullable(),
  status,
  /** A marked slot is done, whatever the time. */
  attendance,
  createdAt: instant,
});
export type Slot = z.infer<typeof slot>;

/** The reply for one slot. `GET /slots/overlaps` gives a page of them before saving. */
export const slotWithOverlaps = slot.extend({ overlaps: z.array(slot) });
export type SlotWithOverlaps = z.infer<typeof slotWithOverlaps>;
