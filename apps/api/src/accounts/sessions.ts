import { randomBytes } from 'node:crypto';
import type { Session, SignOutReason } from '@callboard/contract';
import { and, eq, gt, lte, ne, not, sql } from 'drizzle-orm';
import { LruMap } from 'toad-cache';
import type { Db } from '../db/database';
import { endedSessions, sessions } from '../db/schema';
import { digest } from '../http/digest';
import { unauthorized } from '../http/errors';

const HOLDERS_REMEMBERED = 10_000;
const oldestStart = sql`app_now() - interval '180 days'`;
const isCurrent = gt(sessions.createdAt, oldestStart);

const EXPLANATIONS: Record<SignOutReason, string> = {
  password_changed: 'Your password was changed. Sign in with the new one.',
  signed_out: 'You were signed out from another device.',
  account_deleted: 'This account has been deleted.',
};

async function refusalOf(db: Db, tokenHash: string) {
  const [ended] = await db
    .select()
    .from(endedSessions)
    .where(eq(endedSessions.tokenHash, tokenHash));
  if (!ended) return unauthorized('Your session has ended. Sign in again.');
  const refusal = unauthorized(EXPLANATIONS[ended.reason]);
  refusal.details = { reason: ended.reason };
  return refusal;
}

export async function startSession(db: Db, recruiterId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: digest(token), recruiterId });
  return { token };
}

export function sessionReader(db: Db) {
  const query = db
    .select({ recruiterId: sessions.recruiterId })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isCurrent))
    .prepare('read_session');
  const holders = new LruMap<string>(HOLDERS_REMEMBERED);
  return {
    /** The token's recruiter, or a 401. It always asks the database, so a sign-out holds at once. */
    async check(token: string) {
      const tokenHash = digest(token);
      const [session] = await query.execute({ tokenHash });
      if (!session) {
        holders.delete(tokenHash);
        throw await refusalOf(db, tokenHash);
      }
      holders.set(tokenHash, session.recruiterId);
      return session.recruiterId;
    },
    /** Whose token it was when last checked. The session may have ended since. */
    lastHolderOf: (token: string) => holders.get(digest(token)),
  };
}

export async function endSession(db: Db, token: string) {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

/** Ends all of an account's sessions, or all but one. Each device is told why when it next calls. */
export async function endSessions(
  tx: Db,
  recruiterId: string,
  reason: SignOutReason,
  keptToken = '',
) {
  const ending = and(
    eq(sessions.recruiterId, recruiterId),
    ne(sessions.tokenHash, digest(keptToken)),
  );
  await tx.execute(sql`
    with ended as (delete from ${sessions} where ${ending} returning token_hash)
    insert into ${endedSessions} (token_hash, reason) select token_hash, ${reason} from ended`);
}

export async function forgetExpiredSessions(db: Db) {
  await db.delete(sessions).where(not(isCurrent));
  await db.delete(endedSessions).where(lte(endedSessions.endedAt, oldestStart));
}
