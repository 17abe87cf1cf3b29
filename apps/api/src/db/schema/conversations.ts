import {
  NOTIFICATION_KINDS,
  NOTIFICATION_REF_TYPES,
  SENDER_ROLES,
  type EventDetail,
  type EventKind,
} from '@callboard/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { byTrigger, generatedId, instant, instantNow, key, oneOf } from './columns';

export const threads = pgTable(
  'threads',
  {
    id: generatedId(),
    recruiterId: recruiterRef(),
    artistId: key().notNull(),
    lastMessageAt: instantNow(),
    unreadForRecruiter: integer().notNull().default(0),
  },
  (table) => [
    unique('threads_once').on(table.artistId, table.recruiterId),
    index('threads_recruiter').on(table.recruiterId, table.lastMessageAt),
  ],
);

/** The facts of an automatic message. */
export type Notice = SlotNotice | Reminder;

interface Reminder extends Pick<SlotNotice, 'role' | 'city' | 'timeZone'> {
  kind: 'request_reminded';
  wantsTape: boolean;
  dueAt: string;
}

/** The call's facts are null once it is deleted. */
interface SlotNotice {
  kind: 'slot_cancelled' | 'slot_moved' | 'slot_relocated';
  type: string;
  role: string;
  city: string | null;
  timeZone: string | null;
  was: string;
  start: string;
  durationMin: number;
  place: string | null;
  videoLink: string | null;
}

export const messages = pgTable(
  'messages',
  {
    id: generatedId(),
    /** Orders messages that share an instant. */
    sequence: bigserial({ mode: 'number' }),
    threadId: key()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    recruiterId: key().notNull().$default(byTrigger),
    senderRole: text({ enum: SENDER_ROLES }).notNull(),
    /** A message has a body or a notice. `withBody` reads either. */
    body: text(),
    notice: jsonb().$type<Notice>(),
    sentAt: instantNow(),
    readAt: instant(),
  },
  (table) => [
    index('messages_thread').on(table.threadId, table.sequence),
    index('messages_recruiter').on(table.recruiterId, table.sequence),
    index('messages_tally').on(table.recruiterId),
    index('messages_unread')
      .on(table.threadId)
      .where(sql`sender_role = 'artist' and read_at is null`),
    check('messages_sender_role', oneOf('sender_role', SENDER_ROLES)),
    check('messages_content', sql`(body is null) <> (notice is null)`),
    check('messages_body', sql`char_length(body) between 1 and 2000`),
  ],
);

export const notifications = pgTable(
  'notifications',
  {
    id: generatedId(),
    /** In the order of the commits, for one recruiter. An event stream resumes from it. */
    sequence: bigserial({ mode: 'number' }),
    recruiterId: recruiterRef(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    refType: text({ enum: NOTIFICATION_REF_TYPES }).notNull(),
    refId: key().notNull(),
    artistId: key().notNull(),
    /** The text is worded from these when it is read, so that hiding an artist hides their name. */
    eventKind: text().$type<EventKind>().notNull(),
    detail: jsonb().$type<EventDetail & { role?: string | null }>().notNull(),
    createdAt: instantNow(),
    read: boolean().notNull().default(false),
  },
  (table) => [
    index('notifications_recruiter').on(table.recruiterId, table.sequence),
    index('notifications_tally').on(table.recruiterId, table.read),
    index('notifications_unread')
      .on(table.recruiterId, table.refId)
      .where(sql`not read`),
  ],
);

export const digests = pgTable('digests', {
  recruiterId: recruiterRef().primaryKey(),
  /** The sequence of the last notification that was mailed. */
  mailedThrough: bigint({ mode: 'number' }).notNull(),
  nextAt: instant().notNull(),
});
