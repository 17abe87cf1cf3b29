import * as z from 'zod';
import { instant } from './common';

export const GENDERS = ['female', 'male', 'non_binary', 'undisclosed'] as const;
export type Gender = (typeof GENDERS)[number];
export const EXPERIENCE_LEVELS = ['new', 'mid', 'pro'] as const;
export type Experience = (typeof EXPERIENCE_LEVELS)[number];

/** Only a birth year is known, so an age of 18 may still be 17. */
export const mayBeUnder18 = (age: number) => age <= 18;

/** An artist as every list shows them. */
export const artistCard = z.object({
  id: z.string(),
  stageName: z.string(),
  categories: z.array(z.string()),
  gender: z.enum(GENDERS),
  age: z.int(),
  heightCm: z.int().nullable(),
  languages: z.array(z.string()),
  skills: z.array(z.string()),
  experience: z.enum(EXPERIENCE_LEVELS),
  city: z.string(),
  /** The card-size headshot. */
  photoUrl: z.string().nullable(),
  hasReel: z.boolean(),
  lastActiveAt: instant,
  distanceKm: z.number().nullable(),
});
export type ArtistCard = z.infer<typeof artistCard>;

export const credit = z.object({ title: z.string(), role: z.string(), year: z.int() });
export type Credit = z.infer<typeof credit>;

export const artistProfile = artistCard.extend({
  birthYear: z.int(),
  photoFullUrl: z.string().nullable(),
  portfolio: z.array(z.object({ url: z.string(), thumbUrl: z.string(), caption: z.string() })),
  reels: z.array(
    z.object({ url: z.string(), thumbUrl: z.string().nullable(), durationSec: z.int() }),
  ),
  credits: z.array(credit),
});
export type ArtistProfile = z.infer<typeof artistProfile>;

export const uploadedMedia = z.object({
  path: z.string(),
  url: z.string(),
  /** A video's measured length. */
  durationSec: z.int().optional(),
});
