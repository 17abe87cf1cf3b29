import { REQUEST_STATUSES, type Question } from '@callboard/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { calls } from './casting';
import { byTrigger, generatedId, instant, instantNow, key, oneOf } from './columns';

/** One artist, asked for a self-tape or answers. It goes with its call. */
export const requests = pgTable(
  'requests',
  {
    id: generatedId(),
    recruiterId: recruiterRef().$default(byTrigger),
    callId: key()
      .notNull()
      .references(() => calls.id, { onDelete: 'cascade' }),
    artistId: key().notNull(),
    dueAt: instant().notNull(),
    wantsTape: boolean().notNull(),
    instructions: text().notNull().default(''),
    sidesPath: key(),
    questions: jsonb().$type<Question[]>().notNull().default([]),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('sent'),
    answers: text().array().notNull().default([]),
    takePaths: text().array().notNull().default([]),
    note: text().notNull().default(''),
    seen: boolean().notNull().default(false),
    sentAt: instantNow(),
    remindedAt: instant(),
    respondedAt: instant(),
  },
  (table) => [
    index('requests_recruiter').on(table.recruiterId, table.sentAt),
    index('requests_call').on(table.callId, table.artistId),
    index('requests_artist').on(table.artistId),
    index('requests_unseen')
      .on(table.recruiterId)
      .where(sql`status = 'answered' and not seen`),
    check('requests_status', oneOf('status', REQUEST_STATUSES)),
  ],
);
