import pg from 'pg';
import { CHANGE_CHANNEL } from '../database';

const RECONNECT_MS = 500;
const HEARTBEAT_MS = 3000;

/** Holds a connection that listens for changes, and replaces it when it drops or falls silent. */
export async function keepListening(config: pg.ClientConfig, hear: (client: pg.Client) => void) {
  let client: pg.Client;
  let next: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect() {
    const attempt = (client = new pg.Client({ ...config, query_timeout: HEARTBEAT_MS }));
    const drop = () => void attempt.connection.stream.destroy();
    async function ask(statement: string) {
      await attempt.query(statement);
      next = setTimeout(() => ask('select 1').catch(drop), HEARTBEAT_MS);
    }
    hear(attempt);
    attempt.on('error', drop).once('end', () => {
      clearTimeout(next);
      if (!isStopped) next = setTimeout(connect, RECONNECT_MS);
    });
    await attempt
      .connect()
      .then(() => ask(`listen ${CHANGE_CHANNEL}`))
      .catch(drop);
  }

  await connect();
  return () => {
    isStopped = true;
    clearTimeout(next);
    hangUp(client);
  };
}

/** Says goodbye without waiting for an answer, which a silent server would never give. */
export function hangUp(client: pg.Client) {
  void client.end();
  client.connection.stream.destroy();
}
