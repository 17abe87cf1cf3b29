import * as z from 'zod';
import { id, instant, pageQuery, text } from '../common';
import { withCandidate } from './candidate';
import { artistIds, withArtist, withCall } from './shared';
import { slot, slotDetails } from './slot';

export const INVITE_STATUSES = ['sent', 'accepted', 'declined', 'expired', 'cancelled'] as const;
const status = z.enum(INVITE_STATUSES);
export type InviteStatus = z.infer<typeof status>;
export const MAX_INVITE_LENGTH = 1000;

export const inviteInput = z.object({
  callId: id,
  artistId: id,
  message: text(0, MAX_INVITE_LENGTH).optional(),
  /** A slot made earlier for this artist and call, or in `slot` a new one to propose. */
  slotId: id.nullish(),
  slot: slotDetails.nullish(),
});
export type InviteInput = z.infer<typeof inviteInput>;
export const inviteBulkInput = inviteInput
  .omit({ artistId: true, slotId: true })
  .extend({ artistIds });
export type InviteBulkInput = z.infer<typeof inviteBulkInput>;
export const inviteChange = z.object({ status: z.literal('cancelled') });
export const inviteQuery = pageQuery.extend({
  projectId: id.optional(),
  callId: id.optional(),
  artistId: id.optional(),
  status: status.optional(),
  /** Only invites that were accepted or declined. */
  answered: z.literal('true').optional(),
});
export type InviteQuery = z.output<typeof inviteQuery>;

export const invite = z.object({
  id: z.string(),
  ...withCall,
  ...withArtist,
  ...withCandidate,
  recruiterId: z.string(),
  message: z.string(),
  slotId: z.string().nullable(),
  slot: slot.omit({ artist: true }).nullable(),
  status,
  sentAt: instant,
  expiresAt: instant,
  respondedAt: instant.nullable(),
});
export type Invite = z.infer<typeof invite>;
