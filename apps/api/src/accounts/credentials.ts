import type { Credentials, PasswordChangeInput } from '@callboard/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { passwordResets, recruiters } from '../db/schema';
import { invalid, unauthorized } from '../http/errors';
import { throttle } from '../http/throttle';
import { hashPassword, matchesPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { countSignInTry, trustClient, trustOnly, type Client } from './sign-in-guard';

const changeTries = throttle('change-password', 10, 15, 'Too many wrong passwords.');

const stillHas = (recruiterId: string, passwordHash: string) =>
  and(eq(recruiters.id, recruiterId), eq(recruiters.passwordHash, passwordHash));

export async function signIn(db: Db, { email, password }: Credentials, client: Client) {
  const forgiveTry = await countSignInTry(db, email, client);
  const refusal = unauthorized('The e-mail address or password is wrong.');
  const [recruiter] = await db.select().from(recruiters).where(eq(recruiters.email, email));
  const passwordHash = recruiter?.passwordHash;
  if (!passwordHash) {
    // Takes as long as a wrong password does.
    await hashPassword(password);
    throw refusal;
  }
  if (!(await matchesPassword(passwordHash, password))) throw refusal;

  return db.transaction(async (tx) => {
    // A reset or deletion during the slow check must not leave this session alive.
    const [unchanged] = await tx
      .select({ id: recruiters.id })
      .from(recruiters)
      .where(stillHas(recruiter.id, passwordHash))
      .for('share');
    if (!unchanged) throw refusal;
    await forgiveTry(tx);
    await trustClient(tx, recruiter.id, email, client);
    return startSession(tx, recruiter.id);
  });
}

/** Signs out every device but the one that asks. */
export async function changePassword(
  db: Db,
  { recruiterId, token }: { recruiterId: string; token: string },
  { currentPassword, password }: PasswordChangeInput,
  client: Client,
) {
  await changeTries.attempt(db, recruiterId);
  const refusal = invalid({ currentPassword: 'This is not your current password.' });
  const [recruiter] = await db.select().from(recruiters).where(eq(recruiters.id, recruiterId));
  const { email, passwordHash: current } = recruiter;
  if (!email || !current) throw unauthorized();
  // The new password is already the current one when a retry follows a lost reply.
  const isOwner =
    (await matchesPassword(current, currentPassword)) || (await matchesPassword(current, password));
  if (!isOwner) throw refusal;

  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    const [changed] = await tx
      .update(recruiters)
      .set({ passwordHash })
      .where(stillHas(recruiterId, current))
      .returning({ id: recruiters.id });
    if (!changed) throw refusal;
    await tx.delete(passwordResets).where(eq(passwordResets.recruiterId, recruiterId));
    await endSessions(tx, recruiterId, 'password_changed', token);
    await changeTries.clear(tx, recruiterId);
    await trustOnly(tx, recruiterId, email, client);
  });
}
