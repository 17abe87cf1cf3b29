import { OK } from '@callboard/contract';
import { and, eq, not } from 'drizzle-orm';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { emailConfirmations, recruiters } from '../db/schema';
import { HttpError } from '../http/errors';
import { LimitError } from '../http/limit-error';
import { throttle } from '../http/throttle';
import { postMail, sendMail } from './mail';
import { mailedCodes } from './mailed-codes';

const CODE_HOURS = 24;
const codes = mailedCodes(emailConfirmations, CODE_HOURS * 60);
// By address, so that deleting an account and registering again cannot flood a stranger's inbox.
const mailings = throttle('confirmation', 3, 60, 'Three codes were sent within an hour.');

async function composeConfirmation(db: Db, recruiterId: string, email: string) {
  await mailings.attempt(db, email);
  return {
    to: email,
    subject: 'Confirm your address for Callboard',
    text: [
      `Your confirmation code is ${await codes.issue(db, recruiterId, email)}`,
      `Enter it in Callboard's Settings within ${CODE_HOURS} hours.`,
      'If you did not register, ignore this message.',
    ].join('\n\n'),
  };
}

async function unconfirmedAddress(db: Db, recruiterId: string) {
  const [recruiter] = await db
    .select({ email: recruiters.email })
    .from(recruiters)
    .where(and(eq(recruiters.id, recruiterId), not(recruiters.emailConfirmed)));
  return recruiter?.email;
}

/** The account exists by now, and can ask for another code, so nothing here fails its request. */
export async function mailFirstConfirmation(core: Core, recruiterId: string, email: string) {
  try {
    await postMail(core, await composeConfirmation(core.db, recruiterId, email));
  } catch (err) {
    if (!(err instanceof LimitError)) core.log.error({ err }, 'cannot send a confirmation code');
  }
}

export async function resendConfirmation(core: Core, recruiterId: string) {
  const email = await unconfirmedAddress(core.db, recruiterId);
  if (!email) return;
  if (await sendMail(core, await composeConfirmation(core.db, recruiterId, email))) return;
  await mailings.takeBack(core.db, email);
  throw new HttpError(503, 'mail_failed', 'The code could not be sent. Try again later.');
}

export async function confirmAddress(db: Db, recruiterId: string, code: string) {
  const email = await unconfirmedAddress(db, recruiterId);
  if (email) await codes.redeem(db, { email, code }, async () => OK);
}
