import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const codeIn = (mail: string, kind: 'reset' | 'confirmation') =>
  new RegExp(`${kind} code is (\\d{8})`).exec(mail)?.[1];

/** The codes of one kind that the outbox holds for an address, oldest first. */
export async function mailedCodes(dataDir: string, email: string, kind: 'reset' | 'confirmation') {
  const outbox = path.join(dataDir, 'outbox');
  const names = (await readdir(outbox)).sort();
  const mails = await Promise.all(names.map((name) => readFile(path.join(outbox, name), 'utf8')));
  return mails.filter((mail) => mail.includes(email)).flatMap((mail) => codeIn(mail, kind) ?? []);
}

/** A mail server on loopback. Set `mood` to make it refuse mail, or go silent at either end. */
export async function startSmtpServer() {
  const state = {
    mood: 'accepts' as 'accepts' | 'refuses' | 'never greets' | 'never answers',
    received: [] as { to: string; mail: string }[],
    connections: 0,
  };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, greet) {
      state.connections++;
      if (state.mood !== 'never greets') greet();
    },
    onClose: () => void state.connections--,
    onRcptTo: ({ address }, _session, done) =>
      done(state.mood === 'refuses' ? new Error(`No mail for ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      void text(stream).then((mail) => {
        if (state.mood === 'never answers') return;
        state.received.push({ to: envelope.rcptTo[0].address, mail });
        done();
      });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  return Object.assign(state, { url, close: () => smtp.close() });
}
