import * as z from 'zod';
import { id, instant, MAX_BULK_ARTISTS, wholeNumber } from '../common';
import { artistIds, plausibleInstant, slot, slotDetails } from '../casting';
import { pipelineRow } from './pipeline';

const MINUTE_MS = 60_000;

export const gapMinutes = wholeNumber(0, 120);

export const auditionDayInput = slotDetails.extend({
  callId: id,
  artistIds,
  gapMin: gapMinutes,
  /** How many artists share each start. */
  groupSize: wholeNumber(1, MAX_BULK_ARTISTS).optional(),
  break: z.object({ start: plausibleInstant, durationMin: wholeNumber(5, 240) }).nullish(),
  /** Whoever would finish later is left out. */
  end: plausibleInstant.nullish(),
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

export const endOf = ({ start, durationMin }: Span) => Date.parse(start) + durationMin * MINUTE_MS;

type Timing = Span & Pick<AuditionDayInput, 'gapMin' | 'groupSize' | 'break' | 'end'>;

/**
 * A start for each of `count` artists, or for as many as fit before the end. Groups follow each
 * other a gap apart, and a gap clear of `busy`. The break needs no gap.
 */
export function planBackToBack(first: Timing, count: number, busy: Span[]) {
  const { groupSize = 1, break: pause, end } = first;
  const gapMs = first.gapMin * MINUTE_MS;
  const stride = first.durationMin * MINUTE_MS + gapMs;
  const taken = busy
    .map((slot) => ({ from: Date.parse(slot.start), to: endOf(slot) + gapMs }))
    .concat(pause ? { from: Date.parse(pause.start) + gapMs, to: endOf(pause) } : [])
    .sort((a, b) => a.from - b.from);
  const starts: string[] = [];
  for (let next = Date.parse(first.start); starts.length < count; next += stride) {
    for (const { from, to } of taken) {
      if (from < next + stride && to > next) next = to;
    }
    if (end && next + stride - gapMs > Date.parse(end)) break;
    starts.push(...Array<string>(groupSize).fill(new Date(next).toISOString()));
  }
  return starts.slice(0, count);
}

const MAX_DAY_HOURS = 48;

export const runningOrderQuery = z
  .object({ from: plausibleInstant, to: plausibleInstant })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) <= MAX_DAY_HOURS * 60 * MINUTE_MS, {
    path: ['to'],
    message: `Ask for at most ${MAX_DAY_HOURS} hours.`,
  });
export type RunningOrderQuery = z.infer<typeof runningOrderQuery>;

/** The held and done slots that share time with a day, and in `items` their candidates. */
export const runningOrder = z.object({ slots: z.array(slot), items: z.array(pipelineRow) });
export type RunningOrder = z.infer<typeof runningOrder>;

export const delayInput = z.object({
  /** Each with the start that was previewed. */
  slots: z
    .array(z.object({ slotId: id, start: plausibleInstant }))
    .min(1, 'Choose at least one slot.')
    .max(MAX_BULK_ARTISTS, `Move at most ${MAX_BULK_ARTISTS} slots at once.`),
  minutes: wholeNumber(1, 240),
});
export type DelayInput = z.infer<typeof delayInput>;

export const delayed = (start: string, minutes: number) =>
  new Date(Date.parse(start) + minutes * MINUTE_MS).toISOString();
