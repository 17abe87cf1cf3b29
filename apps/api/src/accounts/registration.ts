import type { Credentials } from '@callboard/contract';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { recruiters } from '../db/schema';
import { HttpError } from '../http/errors';
import { LimitError } from '../http/limit-error';
import { afterMinutes, counter } from '../http/throttle';
import { mailFirstConfirmation } from './confirmation';
import { hashPassword } from './passwords';
import { startSession } from './sessions';
import { trustClient, type Client } from './sign-in-guard';

const signUps = counter('sign-ups', afterMinutes(60));

export async function createAccount(db: Db, email: string, passwordHash: string) {
  const [recruiter] = await db
    .insert(recruiters)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning({ id: recruiters.id });
  if (recruiter) return recruiter.id;
  const message = 'An account with this e-mail address already exists.';
  throw new HttpError(409, 'email_taken', message, { email: message });
}

async function countSignUp(tx: Db, address: string, limit: number) {
  const tally = await signUps.add(tx, address);
  if (tally.count <= limit) return;
  const sentence = (when: string) =>
    `Your network has reached the limit on new accounts, ${limit} an hour. It resets ${when}.`;
  throw new LimitError('quota_reached', sentence, tally, 'signups');
}

export async function register(core: Core, { email, password }: Credentials, client: Client) {
  const { signupsPerHour } = core.settings;
  if (signupsPerHour === 0) {
    throw new HttpError(403, 'registration_closed', 'Registration is closed on this server.');
  }
  const passwordHash = await hashPassword(password);
  const { recruiterId, session } = await core.db.transaction(async (tx) => {
    const recruiterId = await createAccount(tx, email, passwordHash);
    await countSignUp(tx, client.address, signupsPerHour);
    await trustClient(tx, recruiterId, email, client);
    return { recruiterId, session: await startSession(tx, recruiterId) };
  });
  await mailFirstConfirmation(core, recruiterId, email);
  return session;
}
