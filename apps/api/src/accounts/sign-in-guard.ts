import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { knownClients, recruiters } from '../db/schema';
import { digest } from '../http/digest';
import { throttle } from '../http/throttle';

/** Where a sign-in comes from. The app makes up its `deviceId` once, and keeps it secret. */
export interface Client {
  address: string;
  deviceId?: string;
}

const REFUSAL = 'Too many wrong passwords. You can reset yours now.';
const byOneClient = throttle('sign-in', 10, 15, REFUSAL);
// One client cannot fill this in an hour, so a lone guesser never shuts out a new device.
const byAllStrangers = throttle('sign-in-strangers', 100, 60, REFUSAL);
const acrossAccounts = throttle('sign-in-address', 100, 15, REFUSAL);

const markOf = (email: string, ...parts: string[]) => digest(JSON.stringify([email, ...parts]));

/** The device first, since it tells the owner from a guesser on the same network. */
const marksOf = (email: string, { address, deviceId }: Client) => [
  ...(deviceId ? [markOf(email, 'device', deviceId)] : []),
  markOf(email, 'address', address),
];

/**
 * Counts a try before its password is checked, so that simultaneous ones cannot slip past. A client
 * that has signed in to the account before answers only for its own. Returns the way to forgive it.
 */
export async function countSignInTry(db: Db, email: string, client: Client) {
  const marks = marksOf(email, client);
  const rows = await db
    .select({ mark: knownClients.mark })
    .from(knownClients)
    .innerJoin(recruiters, eq(recruiters.id, knownClients.recruiterId))
    .where(and(eq(recruiters.email, email), inArray(knownClients.mark, marks)));
  const known = marks.find((mark) => rows.some((row) => row.mark === mark));
  const own = known ?? markOf(email, 'address', client.address);
  await byOneClient.attempt(db, own);
  if (!known) {
    await acrossAccounts.attempt(db, client.address);
    await byAllStrangers.attempt(db, email);
  }
  return async (tx: Db) => {
    await byOneClient.clear(tx, own);
    if (known) return;
    await acrossAccounts.takeBack(tx, client.address);
    await byAllStrangers.takeBack(tx, email);
  };
}

/** For a client that has just proved to be the account's owner. */
export async function trustClient(db: Db, recruiterId: string, email: string, client: Client) {
  await db
    .insert(knownClients)
    .values(marksOf(email, client).map((mark) => ({ recruiterId, mark })))
    .onConflictDoUpdate({
      target: [knownClients.recruiterId, knownClients.mark],
      set: { seenAt: sql`app_now()` },
    });
}

export async function distrustClients(db: Db, recruiterId: string) {
  await db.delete(knownClients).where(eq(knownClients.recruiterId, recruiterId));
}

/** A new password starts afresh: only the client that set it is known, with all of its tries. */
export async function trustOnly(db: Db, recruiterId: string, email: string, client: Client) {
  for (const mark of marksOf(email, client)) await byOneClient.clear(db, mark);
  await distrustClients(db, recruiterId);
  await trustClient(db, recruiterId, email, client);
}

export async function forgetOldClients(db: Db) {
  await db.delete(knownClients).where(lte(knownClients.seenAt, sql`app_now() - interval '1 year'`));
}
