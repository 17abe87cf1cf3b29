import * as z from 'zod';
import { id, instant, pageOf } from '../common';

export const NOTIFICATION_KINDS = [
  'application',
  'invite_response',
  'slot_response',
  'request_response',
  'message',
] as const;
export const NOTIFICATION_REF_TYPES = [
  'application',
  'invite',
  'slot',
  'request',
  'thread',
] as const;

export const notification = z.object({
  id: z.string(),
  recruiterId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  refType: z.enum(NOTIFICATION_REF_TYPES),
  refId: z.string(),
  text: z.string(),
  createdAt: instant,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

export const notificationPage = pageOf(notification).extend({ unread: z.int() });
export type NotificationPage = z.infer<typeof notificationPage>;

/** For `PATCH /notifications/:id`, and `PATCH /notifications` for all of them. */
export const notificationChange = z.object({ read: z.literal(true) });
/** With `refId`, only the notifications about that record. */
export const notificationsChange = notificationChange.extend({ refId: id.optional() });

/**
 * Event names on `GET /me/events`. A push carries a Notification and obeys the toggles; a refresh
 * says which of the recruiter's records changed.
 */
export const STREAM_EVENTS = { push: 'push', refresh: 'refresh' } as const;

export const REFRESH_SUBJECTS = [
  'projects',
  'calls',
  'candidates',
  'applications',
  'shortlist',
  'invites',
  'requests',
  'slots',
  'threads',
  'notifications',
  'review-links',
  'artists',
] as const;
export type RefreshSubject = (typeof REFRESH_SUBJECTS)[number];

/** A stream's first refresh names every subject. */
export interface Refresh {
  subjects: RefreshSubject[];
  /** Given for a subject only when the list is complete. */
  ids: Partial<Record<RefreshSubject, string[]>>;
}
