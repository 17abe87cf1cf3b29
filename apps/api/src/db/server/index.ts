import type pg from 'pg';
import type { Log } from '../../log';
import { OperatorError } from '../../operator-error';
import type { Database } from '../database';
import { drizzleOver, finishTransaction, notifications, type Query, type Runner } from '../driver';
import { migrateOnce } from '../migrate';
import { serverConnections, type Connection } from './connections';
import { keepListening } from './listener';
import { FIRST_WAIT_MS, lockWaits } from './lock-waits';
import { PATIENT_LIMITS, REQUEST_LIMITS, type Limits } from './settings';

export async function openServer(connectionString: string, log: Log): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  };
  const connections = serverConnections(config, log);
  const withLockWaits = lockWaits();

  function runnerWith(limits: Limits): Runner {
    const run = <Result>(work: (connection: Connection) => Promise<Result>) =>
      withLockWaits(limits.locksMs, (waitMs) => connections.use(limits, waitMs, work));
    async function transact<Result>(
      connection: Connection,
      work: (query: Query) => Promise<Result>,
    ) {
      await connection.begin();
      return finishTransaction(connection.query, work);
    }
    return {
      transaction: (work) => run((connection) => transact(connection, work)),
      query: (statement, values) =>
        run((connection) =>
          connection.isSetUp
            ? connection.query(statement, values)
            : transact(connection, (query) => query(statement, values)),
        ),
    };
  }

  const db = drizzleOver(runnerWith(REQUEST_LIMITS));
  db.withoutLimits = drizzleOver(runnerWith(PATIENT_LIMITS));
  try {
    await connections
      .use(REQUEST_LIMITS, FIRST_WAIT_MS, async () => undefined)
      .catch((error: NodeJS.ErrnoException) => {
        throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
      });
    await migrateOnce(db);
  } catch (error) {
    await connections.close();
    throw error;
  }
  const { listen, hear } = notifications();
  const stopListening = await keepListening(config, hear);
  return {
    db,
    listen,
    close() {
      stopListening();
      return connections.close();
    },
  };
}
