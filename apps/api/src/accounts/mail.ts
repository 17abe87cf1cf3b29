import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import type { Core } from '../core';

const OUTBOX_KEEP_MS = 24 * 60 * 60 * 1000;

/** Short enough that the app, which waits 15 seconds, hears of a silent server. */
const SMTP_PATIENCE = { connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 12_000 };

interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

const outboxOf = ({ settings }: Core) => path.join(settings.dataDir, 'outbox');

async function openOutbox(core: Core) {
  await mkdir(outboxOf(core), { recursive: true, mode: 0o700 });
  return outboxOf(core);
}

async function deliver(core: Core, mail: Mail) {
  const { smtpUrl, mailFrom } = core.settings;
  const message = { ...mail, from: mailFrom };
  if (smtpUrl) {
    await createTransport({ ...SMTP_PATIENCE, url: smtpUrl }).sendMail(message);
    return;
  }
  const composed = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
  const name = `${core.now().getTime()}-${randomUUID()}.eml`;
  await writeFile(path.join(await openOutbox(core), name), composed.message);
}

/** Whether the mail was taken. A failure is logged by its code, since its text holds the address. */
export const sendMail = (core: Core, mail: Mail) =>
  deliver(core, mail).then(
    () => true,
    ({ code }: { code?: string }) => {
      core.log.error({ code }, 'cannot send mail');
      return false;
    },
  );

/** Waits for no SMTP server: a slow or failing one would reveal which addresses have accounts. */
export async function postMail(core: Core, mail: Mail) {
  const sending = sendMail(core, mail);
  if (!core.settings.smtpUrl) await sending;
}

/** Mail holds an address, so it must not outlive an erased account. */
export async function emptyOldMail(core: Core) {
  const outbox = await openOutbox(core);
  for (const name of await readdir(outbox)) {
    const age = core.now().getTime() - Number.parseInt(name);
    if (name.endsWith('.eml') && age > OUTBOX_KEEP_MS) await rm(path.join(outbox, name));
  }
}
