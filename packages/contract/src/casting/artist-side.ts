import * as z from 'zod';
import { id, text } from '../common';
import { application } from './application';
import { castingCall } from './call';
import { invite } from './invite';
import { message, messageBody } from './message';
import { slot } from './slot';

// What the artist app sends and sees. It never gets a recruiter's private notes.

export const applicationInput = z.object({
  callId: id,
  artistId: id,
  coverNote: text(0, 2000).optional(),
});
export type ApplicationInput = z.infer<typeof applicationInput>;
export const withdrawal = z.object({ status: z.literal('withdrawn') });
export const inviteAnswer = z.object({ status: z.enum(['accepted', 'declined']) });
export type InviteAnswer = z.infer<typeof inviteAnswer>['status'];
export const slotAnswer = z.object({ status: z.enum(['confirmed', 'declined']) });
export type SlotAnswer = z.infer<typeof slotAnswer>['status'];
export const replyInput = z.object({ threadId: id, body: messageBody });
export type ReplyInput = z.infer<typeof replyInput>;

const sender = { companyName: z.string().nullable() };

export const callForArtist = castingCall.extend(sender);
export const applicationForArtist = application.omit({ artist: true, distanceKm: true });
export const inviteForArtist = invite.omit({ artist: true, slot: true }).extend(sender);
export const slotForArtist = slot.omit({ artist: true, notes: true }).extend(sender);
export const messageForArtist = message.extend({ recruiterId: z.string(), ...sender });

/** Each list holds the latest records, oldest first. */
export const artistInbox = z.object({
  applications: z.array(applicationForArtist),
  invites: z.array(inviteForArtist),
  slots: z.array(slotForArtist),
  messages: z.array(messageForArtist),
});
