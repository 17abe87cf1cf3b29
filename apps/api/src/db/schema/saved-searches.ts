import type { SearchParams } from '@callboard/contract';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { generatedId, instantNow, key } from './columns';
import { calls } from './casting';

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: generatedId(),
    recruiterId: recruiterRef(),
    name: text().notNull(),
    params: jsonb().$type<SearchParams>().notNull(),
    placeName: text(),
    nearNames: text().array().notNull().default([]),
    callId: key().references(() => calls.id, { onDelete: 'set null' }),
    nearMe: boolean().notNull().default(false),
    createdAt: instantNow(),
    /** Artists who first became visible after this are new matches. */
    lastOpenedAt: instantNow(),
  },
  (table) => [
    index('saved_searches_recruiter').on(table.recruiterId),
    index('saved_searches_call').on(table.callId),
  ],
);
