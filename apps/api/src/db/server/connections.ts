import type pg from 'pg';
import type { Log } from '../../log';
import { borrow, createPool, type Query } from '../driver';
import { hangUp } from './listener';
import { FIRST_WAIT_MS } from './lock-waits';
import { applySettings, REQUEST_LIMITS, type Limits } from './settings';
import { silenceWatch } from './silence';

const MAX_CONNECTIONS = 16;
const BEGIN = 'begin isolation level read committed';
const READ_PID = 'select pg_backend_pid() as pid';

export interface Connection {
  /** Whether the session has the wanted settings. If not, only `begin` brings them. */
  isSetUp: boolean;
  begin(): Promise<void>;
  query: Query;
}

type Client = pg.Client & { processID?: number };

/**
 * Behind a pooler each transaction may get another session. So there a connection keeps nothing
 * between transactions: no settings, and no prepared statements.
 */
export function serverConnections(config: pg.ClientConfig, log: Log) {
  const direct = new WeakSet<Client>();
  const idle = new Set<Client>();
  // Whatever silenced one connection has probably silenced those that are not in use.
  const dropIdle = () => idle.forEach((client) => client.connection.stream.destroy());
  const watch = silenceWatch(config, dropIdle);

  async function setUp(client: Client) {
    const ask = (text: string) => watch({ client, ...REQUEST_LIMITS }, client.query(text));
    client.on('error', () => undefined).once('end', () => idle.delete(client));
    // A pooler makes up the process id that it tells its clients.
    if ((await ask(READ_PID)).rows[0].pid !== client.processID) return;
    await ask(applySettings('session', REQUEST_LIMITS, FIRST_WAIT_MS));
    direct.add(client);
  }

  const pool = createPool(
    {
      ...config,
      max: MAX_CONNECTIONS,
      idleTimeoutMillis: 300_000,
      onConnect: (client) => setUp(client as Client),
    },
    log,
  );
  pool.on('acquire', (client) => idle.delete(client));
  pool.on('release', (_error, client) => idle.add(client));
  pool.on('remove', (client) => idle.delete(client));

  function connectionOf(client: Client, limits: Limits, lockWaitMs: number): Connection {
    const isDirect = direct.has(client);
    const isSetUp = isDirect && limits === REQUEST_LIMITS && lockWaitMs === FIRST_WAIT_MS;
    const watched = { client, pid: isDirect ? client.processID : undefined, ...limits };
    const query: Query = (statement, values) =>
      watch(
        watched,
        client.query(isDirect ? statement : { ...statement, name: undefined }, values),
      );
    async function begin() {
      if (isSetUp) return void (await query({ text: BEGIN }));
      const settings = applySettings('local', limits, lockWaitMs);
      const text = isDirect ? `${BEGIN}; ${settings}` : `${BEGIN}; ${settings}; ${READ_PID}`;
      const results = [await query({ text })].flat();
      watched.pid ??= results.at(-1)?.rows[0].pid;
    }
    return { isSetUp, begin, query };
  }

  return {
    use: <Result>(
      limits: Limits,
      lockWaitMs: number,
      work: (connection: Connection) => Promise<Result>,
    ) => borrow(pool, (client) => work(connectionOf(client, limits, lockWaitMs))),
    async close() {
      await pool.end();
      idle.forEach(hangUp);
    },
  };
}
