import * as z from 'zod';
import { GENDERS } from '../artist';
import { calendarDate, geo, id, instant, pageQuery, text, wholeNumber } from '../common';
import { projectInput } from './project';
import { plausibleYear } from './shared';

export const CALL_STATUSES = ['draft', 'published', 'closed'] as const;
const status = z.enum(CALL_STATUSES);
export type CallStatus = z.infer<typeof status>;
export const CALL_MODES = ['in_person', 'remote'] as const;
export const CALL_GENDERS = ['any', ...GENDERS] as const;
const MAX_CALL_AGE = 99;

export const LANGUAGE_MODES = ['any', 'all'] as const;
export const MAX_ROLE_SKILLS = 12;
export const MAX_DRAFTS = 50;

const skills = z
  .array(z.string().trim())
  .max(MAX_ROLE_SKILLS, `Name at most ${MAX_ROLE_SKILLS} skills.`)
  .refine((all) => all.every(({ length }) => length <= 80), 'Keep each skill to 80 characters.');
const height = wholeNumber(30, 300).nullish();
const workDate = calendarDate.check(plausibleYear).nullish();
const draftAge = z.int('Enter an age in years.').min(-999).max(999);

/** A draft may hold a wrong range; `rangeProblems` is the check for publishing. */
export const callInput = z.object({
  projectId: id,
  title: text(1, 120),
  categoryId: id,
  description: text(0, 3000).optional(),
  gender: z.enum(CALL_GENDERS, 'Choose a gender, or any.'),
  ageMin: draftAge,
  ageMax: draftAge,
  languages: z.array(text(1, 80)).max(30).optional(),
  langMode: z.enum(LANGUAGE_MODES, 'Choose any or all.').optional(),
  skills: skills.optional(),
  niceSkills: skills.optional(),
  heightMin: height,
  heightMax: height,
  workStart: workDate,
  workEnd: workDate,
  /** False makes the call invite-only. */
  listed: z.boolean().optional(),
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
export const roleInput = callInput.omit({ projectId: true });
export type RoleInput = z.infer<typeof roleInput>;
/** Draft calls for the project with that id, or else for a new one with that title. */
export const draftsInput = z.object({
  projectId: id.optional(),
  projectTitle: projectInput.shape.title.default('New project'),
  calls: z
    .array(roleInput)
    .min(1, 'Add a role.')
    .max(MAX_DRAFTS, `Add at most ${MAX_DRAFTS} roles.`),
});
export type DraftsInput = z.output<typeof draftsInput>;
export const callChange = roleInput.extend({ status }).partial();
export type CallChange = z.infer<typeof callChange>;
export const callQuery = pageQuery.extend({ projectId: id.optional(), status: status.optional() });
export type CallQuery = z.output<typeof callQuery>;

type RangeEnd = 'ageMin' | 'ageMax' | 'heightMin' | 'heightMax' | 'workStart' | 'workEnd';

export function rangeProblems(call: Pick<CallInput, RangeEnd>) {
  const { ageMin, ageMax, heightMin, heightMax, workStart, workEnd } = call;
  const problems: Partial<Record<RangeEnd, string>> = {};
  const outOfRange = `The age range must lie within 0–${MAX_CALL_AGE}.`;
  if (ageMin > ageMax)
    problems.ageMin = 'The age range is backwards: the minimum is above the maximum.';
  if (ageMin < 0 || ageMin > MAX_CALL_AGE) problems.ageMin = outOfRange;
  if (ageMax < 0 || ageMax > MAX_CALL_AGE) problems.ageMax = outOfRange;
  if (heightMin && heightMax && heightMin > heightMax)
    problems.heightMin = 'The height range is backwards: the minimum is above the maximum.';
  if (workStart && workEnd && workStart > workEnd)
    problems.workEnd = 'The last working day is before the first.';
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
  langMode: z.enum(LANGUAGE_MODES),
  skills: z.array(z.string()),
  niceSkills: z.array(z.string()),
  heightMin: z.int().nullable(),
  heightMax: z.int().nullable(),
  workStart: calendarDate.nullable(),
  workEnd: calendarDate.nullable(),
  listed: z.boolean(),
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
