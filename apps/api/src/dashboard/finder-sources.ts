import { setImmediate } from 'node:timers/promises';
import type { FinderKind } from '@callboard/contract';
import { and, eq, ne, sql, type Column } from 'drizzle-orm';
import { maskContacts } from '../artists/mask-contacts';
import { withBody } from '../conversations/notices';
import type { Db } from '../db/database';
import {
  applications,
  calls,
  candidates,
  invites,
  messages,
  projects,
  shortlistEntries,
  slots,
  threads,
} from '../db/schema';
import { toInstant } from '../db/schema/columns';
import { among } from '../records';

export type TextKind = Exclude<FinderKind, 'person'>;

interface Source {
  id: string;
  at: string;
  /** What a hit opens. */
  refId: string;
  artistId?: string;
  title?: string;
  /** The searched text, in the order in which to look for an excerpt. */
  passages: string[];
  /** In a thread, each passage's message. */
  messageIds?: string[];
  /** Shown when only the title matches. */
  context?: string;
}

/** Reads the records of a table about artists that have any text in these columns. */
const textOf =
  (
    table: typeof candidates | typeof slots | typeof invites | typeof applications,
    at: Column,
    ...columns: Column[]
  ) =>
  async (db: Db, ids: string[]): Promise<Source[]> => {
    const passages = sql<
      string[]
    >`array_remove(array_remove(array[${sql.join(columns, sql`, `)}], null), '')`;
    return db
      .select({
        id: table.id,
        at: sql`${at}`.mapWith(toInstant),
        refId: table.id,
        artistId: table.artistId,
        passages,
      })
      .from(table)
      .where(and(among(table.id, ids), sql`${passages} <> '{}'`));
  };

const coverNotes = textOf(applications, applications.createdAt, applications.coverNote);

/** Reads the text of each kind of record, both to index it and to show a hit. */
export const SOURCES: Record<TextKind, (db: Db, ids: string[]) => Promise<Source[]>> = {
  project: async (db, ids) =>
    (await db.select().from(projects).where(among(projects.id, ids))).map((project) => ({
      id: project.id,
      at: project.updatedAt,
      refId: project.id,
      title: project.title,
      passages: [project.description],
    })),
  call: (db, ids) =>
    db
      .select({
        id: calls.id,
        at: calls.createdAt,
        refId: calls.id,
        title: calls.title,
        passages: sql<string[]>`array[${calls.description}, ${calls.city}]`,
        context: projects.title,
      })
      .from(calls)
      .innerJoin(projects, eq(projects.id, calls.projectId))
      .where(among(calls.id, ids)),
  note: (db, ids) =>
    db
      .select({
        id: shortlistEntries.id,
        at: shortlistEntries.addedAt,
        refId: shortlistEntries.projectId,
        artistId: shortlistEntries.artistId,
        passages: sql<string[]>`array[${shortlistEntries.note}]`,
      })
      .from(shortlistEntries)
      .where(and(among(shortlistEntries.id, ids), ne(shortlistEntries.note, ''))),
  candidate: textOf(candidates, candidates.activityAt, candidates.note),
  slot: textOf(slots, slots.start, slots.notes, slots.instructions, slots.place),
  invite: textOf(invites, invites.sentAt, invites.message),
  async application(db, ids) {
    const notes = await coverNotes(db, ids);
    for (const note of notes) {
      note.passages = note.passages.map((text) => maskContacts(text));
      // Masking a whole batch at once would hold up other requests.
      await setImmediate();
    }
    return notes;
  },
  thread: async (db, ids) =>
    (
      await db
        .select({
          id: threads.id,
          at: threads.lastMessageAt,
          refId: threads.id,
          artistId: threads.artistId,
          messageIds: sql<string[]>`array_agg(${messages.id} order by ${messages.sequence} desc)`,
          written: sql<Parameters<typeof withBody>[0][]>`json_agg(json_build_object(
          'body', ${messages.body}, 'notice', ${messages.notice}) order by ${messages.sequence} desc)`,
        })
        .from(threads)
        .innerJoin(messages, and(eq(messages.threadId, threads.id), among(messages.threadId, ids)))
        .where(among(threads.id, ids))
        .groupBy(threads.id)
    ).map(({ written, ...thread }) => ({
      ...thread,
      passages: written.map((each) => withBody(each).body),
    })),
};
