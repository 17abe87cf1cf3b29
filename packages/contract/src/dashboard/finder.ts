import * as z from 'zod';
import { artistCard } from '../artist';
import { text } from '../common';

export const FINDER_KINDS = [
  'person',
  'call',
  'project',
  'note',
  'candidate',
  'thread',
  'slot',
  'invite',
  'application',
] as const;
const kind = z.enum(FINDER_KINDS);
export type FinderKind = z.infer<typeof kind>;

export const MAX_FINDER_TEXT = 500;

/** A few matches of every kind, or with `kind` many of that one. */
export const finderQuery = z.object({ q: text(0, MAX_FINDER_TEXT), kind: kind.optional() });
export type FinderQuery = z.infer<typeof finderQuery>;

export const finderHit = z.object({
  /** What to open: the record of that kind, or a shortlist note's project. */
  refId: z.string(),
  /** In a thread, the message that matches best. */
  messageId: z.string().optional(),
  artist: artistCard.nullable(),
  /** The call's or project's title. */
  title: z.string().nullable(),
  /** The matching part of a note, message or description; else a call's project. */
  excerpt: z.string().nullable(),
});
export type FinderHit = z.infer<typeof finderHit>;

export const finderResults = z.object({
  groups: z.array(z.object({ kind, hits: z.array(finderHit), more: z.boolean() })),
});
export type FinderResults = z.infer<typeof finderResults>;
