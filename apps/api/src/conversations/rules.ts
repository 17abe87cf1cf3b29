import { randomUUID } from 'node:crypto';
import {
  fillTemplate,
  messageBody,
  type MessageBulkInput,
  type MessageInput,
} from '@callboard/contract';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { requireProfile } from '../accounts/profile';
import type { Db } from '../db/database';
import { calls, messages, notifications, threads } from '../db/schema';
import { invalid } from '../http/errors';
import { markNotificationsRead } from '../notifications/rules';
import { outcomesFor, requireVisible, soleId, visibleNames } from '../records/outcomes';
import { found, lockRecruiter, owned } from '../records';

async function threadsWith(tx: Db, recruiterId: string, artistIds: string[]) {
  await tx
    .insert(threads)
    .values(artistIds.map((artistId) => ({ recruiterId, artistId })))
    .onConflictDoNothing();
  return tx
    .select({ id: threads.id, artistId: threads.artistId })
    .from(threads)
    .where(and(eq(threads.recruiterId, recruiterId), inArray(threads.artistId, artistIds)));
}

/** Returns the recruiter's thread with the artist, starting it if there is none. */
export async function openThread(tx: Db, recruiterId: string, artistId: string) {
  await lockRecruiter(tx, recruiterId);
  await requireProfile(tx, recruiterId);
  await requireVisible(tx, artistId);
  const [{ id }] = await threadsWith(tx, recruiterId, [artistId]);
  return id;
}

/** The caller has locked the recruiter, and checked their profile and that the artists are visible. */
export async function writeMessages(
  tx: Db,
  recruiterId: string,
  letters: { artistId: string; body: string }[],
) {
  if (letters.length === 0) return [];
  const conversations = await threadsWith(
    tx,
    recruiterId,
    letters.map(({ artistId }) => artistId),
  );
  const rows = conversations.flatMap(({ id: threadId, artistId }) =>
    letters
      .filter((letter) => letter.artistId === artistId)
      .map((letter) => ({
        ...letter,
        id: randomUUID(),
        threadId,
        senderRole: 'recruiter' as const,
      })),
  );
  await tx.insert(messages).values(rows);
  return rows;
}

async function send(
  tx: Db,
  recruiterId: string,
  artistIds: string[],
  bodyFor: (name: string) => string,
) {
  await lockRecruiter(tx, recruiterId);
  await requireProfile(tx, recruiterId);
  const names = await visibleNames(tx, artistIds);
  const letters = [...names]
    .map(([artistId, name]) => ({ artistId, body: bodyFor(name) }))
    .filter(({ body }) => messageBody.safeParse(body).success);
  const sent = await writeMessages(tx, recruiterId, letters);
  return outcomesFor(artistIds, sent, (artistId) =>
    names.has(artistId) ? 'too_long' : 'not_found',
  );
}

/** The body stays as written. */
export async function sendMessage(tx: Db, recruiterId: string, { artistId, body }: MessageInput) {
  return soleId(await send(tx, recruiterId, [artistId], () => body));
}

/** Fills `{name}` and `{role}` in the body. */
export async function sendMessages(tx: Db, recruiterId: string, input: MessageBulkInput) {
  const { artistIds, body, callId } = input;
  const role = callId
    ? found(
        'call',
        await tx
          .select()
          .from(calls)
          .where(owned(calls, recruiterId, callId)),
      ).title
    : undefined;
  if (!role && body.includes('{role}')) {
    throw invalid({ callId: 'Choose the call whose title fills {role}.' });
  }
  return send(tx, recruiterId, artistIds, (name) => fillTemplate(body, { name, role }));
}

export async function markThreadRead(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  // The thread goes first: its lock holds back a reply that would be marked but still counted.
  const mine = owned(threads, recruiterId, id);
  found(
    'conversation',
    await tx.update(threads).set({ unreadForRecruiter: 0 }).where(mine).returning(),
  );
  await tx
    .update(messages)
    .set({ readAt: sql`app_now()` })
    .where(
      and(eq(messages.threadId, id), eq(messages.senderRole, 'artist'), isNull(messages.readAt)),
    );
  await markNotificationsRead(tx, recruiterId, eq(notifications.refId, id));
}
