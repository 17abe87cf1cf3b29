import type { Credentials } from '@callboard/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { recruiters } from '../db/schema';
import { HttpError, unauthorized } from '../http/errors';
import { startSession } from './sessions';
import { signInThrottle } from './throttle';

// Keyboards differ in how they compose accented letters.
const canonical = (password: string) => password.normalize('NFKC');

/** argon2id, at the library's default cost. */
export const hashPassword = (password: string) => hash(canonical(password));

export async function register(db: Db, { email, password }: Credentials): Promise<string> {
  const [recruiter] = await db
    .insert(recruiters)
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning({ id: recruiters.id });
  if (recruiter) return recruiter.id;
  const message = 'An account with this e-mail address already exists.';
  throw new HttpError(409, 'email_taken', message, { email: message });
}

export async function signIn(db: Db, { email, password }: Credentials) {
  await signInThrottle.attempt(db, email);
  const refusal = unauthorized('The e-mail address or password is wrong.');
  const [recruiter] = await db.select().from(recruiters).where(eq(recruiters.email, email));
  const passwordHash = recruiter?.passwordHash;
  if (!passwordHash) {
    // Takes as long as a wrong password does.
    await hashPassword(password);
    throw refusal;
  }
  if (!(await verify(passwordHash, canonical(password)))) throw refusal;

  return db.transaction(async (tx) => {
    // A reset or deletion during the slow check must not leave this session alive.
    const [unchanged] = await tx
      .select({ id: recruiters.id })
      .from(recruiters)
      .where(and(eq(recruiters.id, recruiter.id), eq(recruiters.passwordHash, passwordHash)))
      .for('share');
    if (!unchanged) throw refusal;
    await signInThrottle.clear(tx, email);
    return startSession(tx, recruiter.id);
  });
}
