import * as z from 'zod';
import { id, instant, pageQuery, queryNumber, text, wholeNumber } from '../common';
import { application } from './application';
import { castingCall } from './call';
import { invite } from './invite';
import { message, messageBody } from './message';
import { artistRequest } from './request';
import { plausibleInstant } from './shared';
import { slot } from './slot';

// What the artist app sends and sees. It never gets a recruiter's private notes.

export const applicationInput = z.object({
  callId: id,
  artistId: id,
  coverNote: text(0, 2000).optional(),
});
export type ApplicationInput = z.infer<typeof applicationInput>;
export const withdrawal = z.object({ status: z.literal('withdrawn') });
/** The slot's start as the artist saw it. */
const start = plausibleInstant.optional();
export const inviteAnswer = z.object({ status: z.enum(['accepted', 'declined']), start });
export type InviteAnswer = z.infer<typeof inviteAnswer>['status'];
export const slotAnswer = z.object({ status: z.enum(['confirmed', 'declined']), start });
export type SlotAnswer = z.infer<typeof slotAnswer>['status'];
export const replyInput = z.object({ threadId: id, body: messageBody });
export type ReplyInput = z.infer<typeof replyInput>;

const sender = { companyName: z.string().nullable() };

export const callForArtist = castingCall.extend(sender);
export const applicationForArtist = application.omit({
  artist: true,
  candidate: true,
  distanceKm: true,
  misses: true,
});
/** An invite or request carries it, since an invite-only call is in no list. */
export const roleForArtist = castingCall.pick({
  projectTitle: true,
  description: true,
  city: true,
  mode: true,
  payNote: true,
  deadline: true,
  workStart: true,
  workEnd: true,
});
export type RoleForArtist = z.infer<typeof roleForArtist>;
export const inviteForArtist = invite
  .omit({ artist: true, candidate: true, slot: true })
  .extend({ ...sender, role: roleForArtist.nullable() });
export const requestForArtist = artistRequest.omit({ artist: true, seen: true }).extend({
  ...sender,
  role: roleForArtist.nullable(),
  takes: z.array(z.object({ path: z.string() })),
});
export const slotForArtist = slot
  .omit({ artist: true, notes: true, attendance: true })
  .extend(sender);
export const messageForArtist = message.extend({ recruiterId: z.string(), ...sender });

export const MAX_INBOX_ITEMS = 1000;
export const inboxQuery = z.object({
  page: pageQuery.shape.page,
  pageSize: queryNumber(wholeNumber(1, MAX_INBOX_ITEMS).default(MAX_INBOX_ITEMS)),
});

/** The first page holds the latest records of each list, oldest first. */
export const artistInbox = z.object({
  applications: z.array(applicationForArtist),
  invites: z.array(inviteForArtist),
  requests: z.array(requestForArtist),
  slots: z.array(slotForArtist),
  messages: z.array(messageForArtist),
  /** Some list has older records on the next page. */
  hasMore: z.boolean(),
});

export const feedQuery = z.object({
  /** The `next` of the previous reply. */
  after: z
    .string()
    .regex(/^\d{0,15}$/, 'Use the `next` of the previous reply.')
    .optional(),
});
export const artistFeedPage = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      kind: z.string(),
      artistId: z.string(),
      refId: z.string().nullable(),
      at: instant,
    }),
  ),
  next: z.string(),
});
