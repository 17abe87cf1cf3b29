import * as z from 'zod';
import { GENDERS } from '../artist';
import { calendarDate, geo, id, instant, pageQuery, text, wholeNumber } from '../common';
import { plausibleYear } from './shared';

export const CALL_STATUSES = ['draft', 'published', 'closed'] as const;
const status = z.enum(CALL_STATUSES);
export type CallStatus = z.infer<typeof status>;
export const CALL_MODES = ['in_person', 'remote'] as const;
export const CALL_GENDERS = ['any', ...GENDERS] as const;
const MAX_CALL_AGE = 99;

const draftAge = z.int('Enter an age in years.').min(-999).max(999);

/** A draft may hold a wrong range; `ageRangeProblems` is the check for publishing. */
export const callInput = z.object({
  projectId: id,
  title: text(1, 120),
  categoryId: id,
  description: text(0, 3000).optional(),
  gender: z.enum(CALL_GENDERS, 'Choose a gender, or any.'),
  ageMin: draftAge,
  ageMax: draftAge,
  languages: z.array(text(1, 80)).max(30).optional(),
  geo,
  city: text(1, 120),
  mode: z.enum(CALL_MODES, 'Choose in person or remote.'),
  payNote: text(0, 300).nullish(),
  deadline: calendarDate.check(plausibleYear),
  openings: wholeNumber(1, 500),
});
export type CallInput = z.infer<typeof callInput>;
/** With `publish`, a call that cannot be published is not kept either. */
export const newCall = callInput.extend({ publish: z.boolean().optional() });
export type NewCall = z.infer<typeof newCall>;
export const callChange = callInput.omit({ projectId: true }).extend({ status }).partial();
export type CallChange = z.infer<typeof callChange>;
export const callQuery = pageQuery.extend({ projectId: id.optional(), status: status.optional() });
export type CallQuery = z.output<typeof callQuery>;

export function ageRangeProblems({ ageMin, ageMax }: Pick<CallInput, 'ageMin' | 'ageMax'>) {
  const problems: { ageMin?: string; ageMax?: string } = {};
  const outOfRange = `The age range must lie within 0–${MAX_CALL_AGE}.`;
  if (ageMin > ageMax)
    problems.ageMin = 'The age range is backwards: the minimum is above the maximum.';
  if (ageMin < 0 || ageMin > MAX_CALL_AGE) problems.ageMin = outOfRange;
  if (ageMax < 0 || ageMax > MAX_CALL_AGE) problems.ageMax = outOfRange;
  return problems;
}

export const castingCall = z.object({
  id: z.string(),
  projectId: z.string(),
  projectTitle: z.string(),
  recruiterId: z.string(),
  title: z.string(),
  categoryId: z.string(),
  description: z.string(),
  gender: z.enum(CALL_GENDERS),
  ageMin: z.int(),
  ageMax: z.int(),
  languages: z.array(z.string()),
  geo,
  city: z.string(),
  mode: z.enum(CALL_MODES),
  payNote: z.string().nullable(),
  deadline: calendarDate,
  timeZone: z.string(),
  closesAt: instant,
  openings: z.int(),
  status,
  applicationCount: z.int(),
  createdAt: instant,
});
export type CastingCall = z.infer<typeof castingCall>;
