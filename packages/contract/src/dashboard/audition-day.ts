import * as z from 'zod';
import { id, instant, MAX_BULK_ARTISTS, wholeNumber } from '../common';
import { artistIds, slotDetails } from '../casting';

const MINUTE_MS = 60_000;

export const gapMinutes = wholeNumber(0, 120);

export const auditionDayInput = slotDetails.extend({
  callId: id,
  artistIds,
  gapMin: gapMinutes,
  /** The starts that were previewed. Booking is refused if they would now differ. */
  expectedStarts: z.array(instant).max(MAX_BULK_ARTISTS).optional(),
});
export type AuditionDayInput = z.infer<typeof auditionDayInput>;

const span = z.object({ start: instant, durationMin: z.int() });
type Span = z.infer<typeof span>;

export const auditionDayPlan = z.object({
  results: z.array(
    z.object({
      artistId: z.string(),
      ok: z.boolean(),
      code: z.string().optional(),
      start: instant.optional(),
    }),
  ),
  /** The existing slots that the plan steps around. */
  busy: z.array(span),
});
export type AuditionDayPlan = z.infer<typeof auditionDayPlan>;

/** The starts of `count` back-to-back slots, each a gap clear of its neighbours and of `busy`. */
export function planBackToBack(first: Span & { gapMin: number }, count: number, busy: Span[]) {
  const stride = ({ durationMin }: Span) => (durationMin + first.gapMin) * MINUTE_MS;
  const taken = busy
    .map((slot) => ({ from: Date.parse(slot.start), to: Date.parse(slot.start) + stride(slot) }))
    .sort((a, b) => a.from - b.from);
  const starts: string[] = [];
  for (let next = Date.parse(first.start); starts.length < count; next += stride(first)) {
    for (const { from, to } of taken) {
      if (from < next + stride(first) && to > next) next = to;
    }
    starts.push(new Date(next).toISOString());
  }
  return starts;
}
