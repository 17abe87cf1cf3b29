import * as z from 'zod';
import { geo } from './common';

export const category = z.object({ id: z.string(), name: z.string(), order: z.int() });
export type Category = z.infer<typeof category>;

export const language = z.object({ code: z.string(), name: z.string() });
export type Language = z.infer<typeof language>;

export const city = z.object({
  name: z.string(),
  region: z.string(),
  country: z.string(),
  geo,
  timeZone: z.string(),
});
export type City = z.infer<typeof city>;
