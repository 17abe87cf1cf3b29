import * as z from 'zod';
import { id, MAX_BULK_ARTISTS, text } from './common';

export const MAX_TAGS_PER_ARTIST = 20;
export const MAX_ANNOTATION_NOTE = 2000;

export const tagName = text(1, 40);
const tagNames = z
  .array(tagName, 'Give a list of tags.')
  .max(MAX_TAGS_PER_ARTIST, `Use at most ${MAX_TAGS_PER_ARTIST} tags.`);

/** A recruiter's own tags and lasting note for one artist. Nobody else sees them. */
export const annotation = z.object({ tags: z.array(z.string()), note: z.string() });
export type Annotation = z.infer<typeof annotation>;

/** Adding and removing, unlike a whole list, cannot undo what another device did. */
export const annotationChange = z
  .object({ note: text(0, MAX_ANNOTATION_NOTE), addTags: tagNames, removeTags: tagNames })
  .partial();
export type AnnotationChange = z.infer<typeof annotationChange>;

export const bulkTagging = annotationChange.omit({ note: true }).extend({
  artistIds: z
    .array(id)
    .min(1, 'Choose at least one artist.')
    .max(MAX_BULK_ARTISTS, `Choose at most ${MAX_BULK_ARTISTS} artists.`),
});
export type BulkTagging = z.infer<typeof bulkTagging>;

export const tagCount = z.object({ value: z.string(), count: z.int() });
export type TagCount = z.infer<typeof tagCount>;
