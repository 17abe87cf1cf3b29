import { EventEmitter } from 'node:events';
import {
  NodePgDatabase,
  NodePgSession,
  NodePgTransaction,
  type NodePgClient,
} from 'drizzle-orm/node-postgres';
import { PgDialect, type PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Log } from '../log';
import { DRIZZLE_OPTIONS, type Database, type Db } from './database';

// Counts and sequences stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export type Query = (statement: pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;

/** How one kind of database runs a lone statement, and a transaction. */
export interface Runner {
  query: Query;
  transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result>;
}

export function createPool(config: pg.PoolConfig, log: Log) {
  const pool = new pg.Pool(config);
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  // A client that is checked out has no other listener; its queries fail by themselves.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Always gives the connection back, and has it closed if it is still inside a transaction. */
export async function borrow<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
) {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release(client.getTransactionStatus() !== 'I');
  }
}

/** Runs `work` after the caller's `begin`, one statement at a time, then commits or rolls back. */
export async function finishTransaction<Result>(
  query: Query,
  work: (query: Query) => Promise<Result>,
) {
  let isOpen = true;
  let previous: Promise<unknown> = Promise.resolve();
  const inTurn: Query = (statement, values) => {
    // By now the connection may be in another request's transaction.
    if (!isOpen) return Promise.reject(new Error('This transaction has ended.'));
    const result = previous.then(() => query(statement, values));
    previous = result.catch(() => undefined);
    return result;
  };
  async function end(text: string) {
    isOpen = false;
    await previous;
    return query({ text });
  }
  try {
    const result = await work(inTurn);
    const { command } = await end('commit');
    if (command !== 'COMMIT') throw new Error('A statement failed, so nothing was committed.');
    return result;
  } catch (error) {
    await end('rollback').catch(() => undefined);
    throw error;
  }
}

type NoSchema = Record<string, never>;
type Transaction = NodePgTransaction<NoSchema, NoSchema>;

const dialect = new PgDialect(DRIZZLE_OPTIONS);

class Session extends NodePgSession<NoSchema, NoSchema> {
  constructor(private readonly runner: Runner) {
    super({ query: runner.query } as NodePgClient, dialect, undefined);
  }

  // Drizzle's own keeps the connection for ever if `begin` fails.
  override transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ) {
    return this.runner.transaction(async (query) => {
      const session = new Session({ query, transaction: (inner) => inner(query) });
      const tx: Transaction = new NodePgTransaction(dialect, session, undefined);
      if (config) await tx.setTransaction(config);
      return work(tx);
    });
  }
}

export const drizzleOver = (runner: Runner): Db =>
  new NodePgDatabase(dialect, new Session(runner), undefined);

/** Passes the topic of each notification that a client gets to those who listen. */
export function notifications() {
  const wakes = new EventEmitter();
  const listen: Database['listen'] = (wake) => {
    wakes.on('wake', wake);
    return () => wakes.off('wake', wake);
  };
  const hear = (client: pg.ClientBase) =>
    client.on('notification', ({ payload = '' }) => wakes.emit('wake', payload));
  return { listen, hear };
}
