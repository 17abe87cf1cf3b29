import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import type { Core } from '../core';

const OUTBOX_KEEP_MS = 24 * 60 * 60 * 1000;

const outboxOf = ({ settings }: Core) => path.join(settings.dataDir, 'outbox');

async function openOutbox(core: Core) {
  await mkdir(outboxOf(core), { recursive: true, mode: 0o700 });
  return outboxOf(core);
}

export async function sendMail(core: Core, mail: { to: string; subject: string; text: string }) {
  const { smtpUrl, mailFrom } = core.settings;
  const message = { ...mail, from: mailFrom };
  if (smtpUrl) {
    // Not awaited: a slow or failing server would reveal which addresses have accounts.
    createTransport(smtpUrl)
      .sendMail(message)
      .catch(({ code }: { code?: string }) => core.log.error({ code }, 'cannot send mail'));
    return;
  }
  const composed = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
  const name = `${core.now().getTime()}-${randomUUID()}.eml`;
  await writeFile(path.join(await openOutbox(core), name), composed.message);
}

/** Mail holds an address, so it must not outlive an erased account. */
export async function emptyOldMail(core: Core) {
  const outbox = await openOutbox(core);
  for (const name of await readdir(outbox)) {
    const age = core.now().getTime() - Number.parseInt(name);
    if (name.endsWith('.eml') && age > OUTBOX_KEEP_MS) await rm(path.join(outbox, name));
  }
}
