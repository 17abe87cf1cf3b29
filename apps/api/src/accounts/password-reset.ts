import { randomInt } from 'node:crypto';
import type { ResetConfirmInput } from '@callboard/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { passwordResets, recruiters } from '../db/schema';
import { digest } from '../http/digest';
import { invalid } from '../http/errors';
import { hashPassword } from './credentials';
import { sendMail } from './mail';
import { endAllSessions, startSession } from './sessions';
import { resetThrottle, signInThrottle } from './throttle';

const CODE_MINUTES = 30;
const MAX_TRIES = 5;

const recruiterWith = (db: Db, email: string) =>
  db.select({ id: recruiters.id }).from(recruiters).where(eq(recruiters.email, email));

export async function requestReset(core: Core, email: string) {
  const { db } = core;
  await resetThrottle.attempt(db, email);
  const [recruiter] = await recruiterWith(db, email);
  if (!recruiter) return;

  const code = String(randomInt(100_000_000)).padStart(8, '0');
  const reset = {
    codeHash: digest(email + code),
    expiresAt: sql`app_now() + make_interval(mins => ${CODE_MINUTES})`,
    tries: 0,
  };
  await db
    .insert(passwordResets)
    .values({ recruiterId: recruiter.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.recruiterId, set: reset });
  await sendMail(core, {
    to: email,
    subject: 'Your Callboard reset code',
    text: [
      `Your reset code is ${code}`,
      `Enter it in Callboard within ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this message.',
    ].join('\n\n'),
  });
}

export async function confirmReset(db: Db, { email, code, password }: ResetConfirmInput) {
  const passwordHash = await hashPassword(password);
  const session = await db.transaction(async (tx) => {
    const [reset] = await tx
      .update(passwordResets)
      .set({ tries: sql`${passwordResets.tries} + 1` })
      .where(
        and(
          eq(passwordResets.recruiterId, recruiterWith(tx, email)),
          gt(passwordResets.expiresAt, sql`app_now()`),
          lt(passwordResets.tries, MAX_TRIES),
        ),
      )
      .returning();
    // Returning, not throwing, commits the spent try.
    if (reset?.codeHash !== digest(email + code)) return undefined;

    const { recruiterId } = reset;
    await tx.delete(passwordResets).where(eq(passwordResets.recruiterId, recruiterId));
    await tx.update(recruiters).set({ passwordHash }).where(eq(recruiters.id, recruiterId));
    await endAllSessions(tx, recruiterId);
    await signInThrottle.clear(tx, email);
    return startSession(tx, recruiterId);
  });
  if (!session) throw invalid({ code: 'This code is wrong or has expired.' });
  return session;
}
