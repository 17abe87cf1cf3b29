import * as z from 'zod';
import { city } from './reference';
import { correction, searchParams } from './search';

export const MAX_BRIEF_LENGTH = 1000;

/** `GET /artists/interpret?text` */
export const briefReading = z.object({
  params: searchParams,
  /** The city behind `params.lat` and `params.lng`. */
  place: city.nullable(),
  /** The brief said "near me": the app supplies the point, and this is its radius. */
  nearMeKm: z.number().nullable(),
  ignored: z.array(z.string()),
  corrections: z.array(correction),
});
export type BriefReading = z.infer<typeof briefReading>;
