import { randomBytes } from 'node:crypto';
import type { Session } from '@callboard/contract';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import { LruMap } from 'toad-cache';
import type { Db } from '../db/database';
import { sessions } from '../db/schema';
import { digest } from '../http/digest';
import { unauthorized } from '../http/errors';

const HOLDERS_REMEMBERED = 10_000;
const isCurrent = gt(sessions.createdAt, sql`app_now() - interval '180 days'`);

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
        throw unauthorized();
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

export async function endAllSessions(db: Db, recruiterId: string) {
  await db.delete(sessions).where(eq(sessions.recruiterId, recruiterId));
}

export async function forgetExpiredSessions(db: Db) {
  await db.delete(sessions).where(not(isCurrent));
}
