import * as z from 'zod';
import { text } from '../common';
import { MAX_MESSAGE_LENGTH, messageBody } from './message';

/** The decisions that an artist may be told of. */
export const ANNOUNCED = ['callback', 'hold', 'offered', 'booked', 'released', 'rejected'] as const;
export type Announced = (typeof ANNOUNCED)[number];

export const WORDING_KINDS = [...ANNOUNCED, 'regrets'] as const;
export type WordingKind = (typeof WORDING_KINDS)[number];

/** The recruiter's own message for each decision, where they have written one. */
export const wordings = z.partialRecord(z.enum(WORDING_KINDS), messageBody);
export type Wordings = z.infer<typeof wordings>;

export const regretsInput = z.object({
  /** Has `{name}` and `{role}` filled in. Without it, nobody is written to. */
  message: text(0, MAX_MESSAGE_LENGTH).optional(),
  keepBackups: z.boolean().default(true),
});
export type RegretsInput = z.output<typeof regretsInput>;

/** How many candidates this request ended, and how many of those it wrote to. */
export const regretsOutcome = z.object({ ended: z.int(), told: z.int() });
export type RegretsOutcome = z.infer<typeof regretsOutcome>;
