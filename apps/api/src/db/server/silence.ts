import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionFault } from '../database';
import { hangUp } from './listener';

const QUIET_MS = 2000;
/** Long enough for an answer that was already on its way. */
const GRACE_MS = 500;

/** The server's processes that are at work or waiting for a lock, as a new connection sees them. */
async function readWorking(config: pg.ClientConfig) {
  const client = new pg.Client({ ...config, query_timeout: config.connectionTimeoutMillis });
  try {
    await client.on('error', () => undefined).connect();
    const { rows } = await client.query<{ pid: number }>(
      `select pid from pg_stat_activity where wait_event_type is distinct from 'Client'`,
    );
    return new Set(rows.map(({ pid }) => pid));
  } catch {
    return undefined;
  } finally {
    hangUp(client);
  }
}

interface Watched {
  client: pg.Client;
  /** The server's process for this connection, once it is known. */
  pid?: number;
  /** How long to wait while the server cannot be asked. */
  silenceMs: number;
}

/**
 * A connection can die without closing, and then looks like a slow query. No time limit tells the
 * two apart, so the server is asked whether it is still working on the query.
 */
export function silenceWatch(config: pg.ClientConfig, onSilence: () => void) {
  let asking: ReturnType<typeof readWorking> | undefined;
  const askServer = () => (asking ??= readWorking(config).finally(() => (asking = undefined)));

  async function investigate({ client, pid, silenceMs }: Watched, isAnswered: () => boolean) {
    const socket = client.connection.stream as Socket;
    const traffic = () => socket.bytesRead - socket.writableLength;
    let heardAt = performance.now() - QUIET_MS;
    while (!isAnswered()) {
      const before = traffic();
      const working = pid === undefined ? undefined : await askServer();
      await sleep(GRACE_MS, undefined, { ref: false });
      if (isAnswered()) return;
      if (traffic() !== before || (pid !== undefined && working?.has(pid))) {
        heardAt = performance.now();
      } else if (working || performance.now() - heardAt > silenceMs) {
        onSilence();
        return void socket.destroy(connectionFault('The database connection fell silent.'));
      }
      await sleep(QUIET_MS, undefined, { ref: false });
    }
  }

  return async function watch<Result>(watched: Watched, answer: Promise<Result>) {
    let isAnswered = false;
    const timer = setTimeout(() => investigate(watched, () => isAnswered), QUIET_MS);
    try {
      return await answer;
    } finally {
      isAnswered = true;
      clearTimeout(timer);
    }
  };
}
