import * as z from 'zod';
import { id, instant, pageOf, pageQuery } from '../common';
import { withCandidate } from './candidate';
import { plausibleInstant, withArtist, withCall } from './shared';

export const APPLICATION_STATUSES = [
  'new',
  'viewed',
  'shortlisted',
  'rejected',
  'withdrawn',
] as const;
const status = z.enum(APPLICATION_STATUSES);
export type ApplicationStatus = z.infer<typeof status>;

export const applicationChange = z.object({ status });
export const applicationQuery = pageQuery.extend({
  callId: id.optional(),
  projectId: id.optional(),
  artistId: id.optional(),
  status: status.optional(),
  /** Applied at or after `from`, and before `to`. */
  from: plausibleInstant.optional(),
  to: plausibleInstant.optional(),
  sort: z.enum(['newest', 'distance']).default('newest'),
});
export type ApplicationQuery = z.output<typeof applicationQuery>;

export const application = z.object({
  id: z.string(),
  ...withCall,
  ...withArtist,
  ...withCandidate,
  recruiterId: z.string(),
  coverNote: z.string(),
  /** What the artist lacks of the role's needs, each fit to show. */
  misses: z.array(z.string()),
  createdAt: instant,
  status,
  /** From the call's place, or the business's when the call is remote. */
  distanceKm: z.number().nullable(),
});
export type Application = z.infer<typeof application>;

/** `counts` ignores the status filter, for the chips above the list. */
export const applicationPage = pageOf(application).extend({ counts: z.record(status, z.int()) });
export type ApplicationPage = z.infer<typeof applicationPage>;
