import { randomBytes } from 'node:crypto';
import type { Session } from '@callboard/contract';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { sessions } from '../db/schema';
import { digest } from '../http/digest';
import { unauthorized } from '../http/errors';

const isCurrent = gt(sessions.createdAt, sql`app_now() - interval '180 days'`);

export async function startSession(db: Db, recruiterId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: digest(token), recruiterId });
  return { token };
}

/** Maps a token to its recruiter's id, or throws a 401. Nothing is cached: a sign-out holds at once. */
export function sessionReader(db: Db) {
  const query = db
    .select({ recruiterId: sessions.recruiterId })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isCurrent))
    .prepare('read_session');
  return async (token: string) => {
    const [session] = await query.execute({ tokenHash: digest(token) });
    if (!session) throw unauthorized();
    return session.recruiterId;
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
