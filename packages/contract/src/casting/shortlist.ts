import * as z from 'zod';
import { id, instant, pageQuery, text } from '../common';
import { stage } from './candidate';
import { artistIds, withArtist } from './shared';

export const MAX_NOTE_LENGTH = 500;
const note = text(0, MAX_NOTE_LENGTH);

export const shortlistInput = z.object({
  projectId: id,
  artistId: id,
  /** One of the project's calls to link the entry to. */
  callId: id.nullish(),
  note: note.optional(),
});
export type ShortlistInput = z.infer<typeof shortlistInput>;
export const shortlistBulkInput = shortlistInput.omit({ artistId: true }).extend({ artistIds });
export type ShortlistBulkInput = z.infer<typeof shortlistBulkInput>;
export const shortlistChange = z.object({ note, callIds: z.array(id).max(200) }).partial();
export type ShortlistChange = z.infer<typeof shortlistChange>;
export const shortlistQuery = pageQuery.extend({
  projectId: id.optional(),
  callId: id.optional(),
  artistId: id.optional(),
});
export type ShortlistQuery = z.output<typeof shortlistQuery>;

export const shortlistEntry = z.object({
  id: z.string(),
  projectId: z.string(),
  ...withArtist,
  callIds: z.array(z.string()),
  /** Where the artist stands for each of the project's calls, linked or not. */
  candidates: z.array(
    z.object({ id: z.string(), callId: z.string(), callTitle: z.string(), stage }),
  ),
  note: z.string(),
  addedAt: instant,
});
export type ShortlistEntry = z.infer<typeof shortlistEntry>;
