import * as z from 'zod';
import { artistCard } from '../artist';
import { stage } from '../casting';
import { instant, pageOf, pageQuery } from '../common';

/** In order of urgency, except that whatever lapses within a day comes first. */
export const NEED_KINDS = [
  'dropout',
  'unread_reply',
  'accepted_invite',
  'declined_slot',
  'new_answers',
  'new_applications',
  'undecided',
  'standing_decision',
  'expiring_invite',
  'closing_call',
] as const;
const kind = z.enum(NEED_KINDS);
export type NeedKind = z.infer<typeof kind>;

export const needsQuery = pageQuery.extend({ kind: kind.optional() });
export type NeedsQuery = z.output<typeof needsQuery>;

export const need = z.object({
  id: z.string(),
  kind,
  /** The thread, invite, slot, call or candidate to act on. */
  refId: z.string(),
  /** When it lapses, for an invite or call that is about to; else when it began to wait. */
  at: instant,
  artistId: z.string().nullable(),
  artist: artistCard.nullable(),
  candidateId: z.string().nullable(),
  stage: stage.nullable(),
  /** For a dropout: the role's backups. */
  backups: z.array(artistCard),
  callId: z.string().nullable(),
  callTitle: z.string().nullable(),
  openings: z.int().nullable(),
  /** Unread messages, new answers or applications, undecided auditions, or openings that nobody is in the running for. */
  count: z.int(),
  /** The start of the latest reply. */
  excerpt: z.string().nullable(),
});
export type Need = z.infer<typeof need>;

/** `counts` ignores the kind filter. */
export const needsPage = pageOf(need).extend({ counts: z.record(kind, z.int()) });
export type NeedsPage = z.infer<typeof needsPage>;
