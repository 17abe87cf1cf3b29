import type { ResetConfirmInput } from '@callboard/contract';
import { eq } from 'drizzle-orm';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { passwordResets, recruiters } from '../db/schema';
import { throttle } from '../http/throttle';
import { postMail } from './mail';
import { mailedCodes } from './mailed-codes';
import { hashPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { trustOnly, type Client } from './sign-in-guard';

const CODE_MINUTES = 30;
const codes = mailedCodes(passwordResets, CODE_MINUTES);
const requests = throttle(
  'reset',
  3,
  60,
  'Three codes were requested for this address within an hour, and the latest is the one to use.',
);

export async function requestReset(core: Core, email: string) {
  const { db } = core;
  await requests.attempt(db, email);
  const [recruiter] = await db
    .select({ id: recruiters.id })
    .from(recruiters)
    .where(eq(recruiters.email, email));
  if (!recruiter) return;

  await postMail(core, {
    to: email,
    subject: 'Your Callboard reset code',
    text: [
      `Your reset code is ${await codes.issue(db, recruiter.id, email)}`,
      `Enter it in Callboard within ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this message.',
    ].join('\n\n'),
  });
}

export async function confirmReset(db: Db, input: ResetConfirmInput, client: Client) {
  const passwordHash = await hashPassword(input.password);
  return codes.redeem(db, input, async (tx, recruiterId) => {
    await tx.update(recruiters).set({ passwordHash }).where(eq(recruiters.id, recruiterId));
    await endSessions(tx, recruiterId, 'password_changed');
    await trustOnly(tx, recruiterId, input.email, client);
    return startSession(tx, recruiterId);
  });
}
