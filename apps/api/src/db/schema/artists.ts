import { EXPERIENCE_LEVELS, GENDERS, type Credit } from '@callboard/contract';
import { boolean, check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, instantNow, key, oneOf, point } from './columns';

export const categories = pgTable('categories', {
  id: key().primaryKey(),
  name: text().notNull(),
  order: integer().notNull(),
});

export const artists = pgTable(
  'artists',
  {
    id: key().primaryKey(),
    stageName: text().notNull(),
    /** The first is the main category. */
    categories: text().array().notNull(),
    gender: text({ enum: GENDERS }).notNull(),
    birthYear: integer().notNull(),
    heightCm: integer(),
    languages: text().array().notNull().default([]),
    skills: text().array().notNull().default([]),
    experience: text({ enum: EXPERIENCE_LEVELS }).notNull(),
    city: text().notNull(),
    ...point(),
    photoPath: key(),
    portfolio: jsonb().$type<{ path: string; caption: string }[]>().notNull().default([]),
    reels: jsonb()
      .$type<{ path: string; durationSec: number; thumbPath: string | null }[]>()
      .notNull()
      .default([]),
    credits: jsonb().$type<Credit[]>().notNull().default([]),
    lastActiveAt: instantNow(),
    visible: boolean().notNull(),
    /** Set by a trigger. */
    firstVisibleAt: instant(),
  },
  () => [
    check('artists_gender', oneOf('gender', GENDERS)),
    check('artists_experience', oneOf('experience', EXPERIENCE_LEVELS)),
  ],
);
