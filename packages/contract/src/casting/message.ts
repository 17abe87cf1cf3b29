import * as z from 'zod';
import { id, instant, pageOf, pageQuery, text } from '../common';
import { artistIds, withArtist } from './shared';

export const SENDER_ROLES = ['recruiter', 'artist'] as const;
export const MAX_MESSAGE_LENGTH = 2000;
export const messageBody = text(1, MAX_MESSAGE_LENGTH);

export const messageInput = z.object({ artistId: id, body: messageBody });
export type MessageInput = z.infer<typeof messageInput>;
/** `callId` names the call whose title fills `{role}`. */
export const messageBulkInput = z.object({ artistIds, body: messageBody, callId: id.nullish() });
export type MessageBulkInput = z.infer<typeof messageBulkInput>;
/** Newest first. */
export const messageQuery = pageQuery.extend({
  threadId: id.optional(),
  artistId: id.optional(),
  /** Begins at this message, and leaves out newer ones. */
  fromMessageId: id.optional(),
});
export type MessageQuery = z.output<typeof messageQuery>;

export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  senderRole: z.enum(SENDER_ROLES),
  body: z.string(),
  sentAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.infer<typeof message>;

export const threadInput = z.object({ artistId: id });
/** Marks the thread as read. */
export const threadChange = z.object({ unreadForRecruiter: z.literal(0) });
export const threadQuery = pageQuery.extend({
  artistId: id.optional(),
  unread: z.literal('true').optional(),
});
export type ThreadQuery = z.output<typeof threadQuery>;

export const thread = z.object({
  id: z.string(),
  recruiterId: z.string(),
  ...withArtist,
  lastMessageAt: instant,
  lastMessage: message.nullable(),
  unreadForRecruiter: z.int(),
});
export type Thread = z.infer<typeof thread>;

export const threadPage = pageOf(thread).extend({ unread: z.int() });
export type ThreadPage = z.infer<typeof threadPage>;
