import * as z from 'zod';
import { calendarDate, geo, text } from './common';
import { city } from './reference';
import { searchParams } from './search';
import { correction } from './search-results';
import { CALL_GENDERS, CALL_MODES, roleInput } from './casting/call';

export const MAX_BRIEF_LENGTH = 5000;
export const MAX_BREAKDOWN_LENGTH = 20_000;
export const MAX_BREAKDOWN_ROLES = 50;

export const briefRequest = z.object({ text: text(0, MAX_BRIEF_LENGTH).default('') });
export const breakdownRequest = z.object({ text: text(1, MAX_BREAKDOWN_LENGTH) });

/** The search parameter of the same name. `age`, `height` and `place` each stand for several. */
export const EVIDENCE_FIELDS = [
  ...['category', 'gender', 'age', 'height', 'exp', 'lang', 'place', 'skills', 'q', 'credit'],
  ...['prefer', 'preferLang', 'sort'],
] as const;
export type EvidenceField = (typeof EVIDENCE_FIELDS)[number];

/** The words that one filter or wish came from. */
export const evidence = z.object({
  field: z.enum(EVIDENCE_FIELDS),
  /** One item or term of the parameter, as it is spelt there; a city's name; a range as `20-30`. */
  value: z.string(),
  words: z.string(),
});
export type Evidence = z.infer<typeof evidence>;

const searchReading = z.object({
  params: searchParams,
  /** The city behind `params.lat` and `params.lng`, then those behind `params.near`. */
  places: z.array(city),
  evidence: z.array(evidence),
});

/** `GET` and `POST /artists/interpret` */
export const briefReading = searchReading.extend({
  /** The first of `places`. */
  place: city.nullable(),
  /** The brief said "near me": the app supplies the point, and this is its radius. */
  nearMeKm: z.number().nullable(),
  ignored: z.array(z.string()),
  corrections: z.array(correction),
  /** How many roles the text lists. With several, `params` are the first's. */
  roleCount: z.int(),
});
export type BriefReading = z.infer<typeof briefReading>;

/** `POST /skills/read`: a role's skills as search parameters. */
export const skillsRequest = roleInput.pick({ skills: true, niceSkills: true });
export type SkillsRequest = z.infer<typeof skillsRequest>;
export const skillsReading = z.object({ skills: z.string(), prefer: z.string() });

/** Fields for `POST /calls`. Those that the text does not give are absent. */
export const callFromNotice = z.object({
  title: z.string(),
  categoryId: z.string().optional(),
  description: z.string(),
  gender: z.enum(CALL_GENDERS),
  ageMin: z.int(),
  ageMax: z.int(),
  heightMin: z.int().optional(),
  heightMax: z.int().optional(),
  languages: z.array(z.string()),
  langMode: z.enum(['any', 'all']),
  skills: z.array(z.string()),
  niceSkills: z.array(z.string()),
  city: z.string().optional(),
  geo: geo.optional(),
  mode: z.enum(CALL_MODES),
  payNote: z.string().optional(),
  deadline: calendarDate.optional(),
  workStart: calendarDate.optional(),
  workEnd: calendarDate.optional(),
  openings: z.int(),
});
export type CallFromNotice = z.infer<typeof callFromNotice>;

export const breakdownRole = searchReading.extend({
  title: z.string(),
  openings: z.int(),
  call: callFromNotice,
});
export type BreakdownRole = z.infer<typeof breakdownRole>;

/** `POST /breakdowns/read` */
export const breakdownReading = z.object({
  /** The project's title, if the text gives one. */
  title: z.string().nullable(),
  roles: z.array(breakdownRole),
});
export type BreakdownReading = z.infer<typeof breakdownReading>;
