import { and, eq, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { idempotencyKeys } from '../db/schema';
import { callerOf } from './access';
import { digest } from './digest';
import { conflict, invalid } from './errors';

const MAX_KEY_LENGTH = 255;

/**
 * Runs `create` in a transaction, once per Idempotency-Key: a repeat gets the first result. Return
 * ids, not records, and read the record afterwards, so that a repeat shows no artist hidden since.
 */
export function createOnce<Result>(
  db: Db,
  request: FastifyRequest,
  create: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const key = request.headers['idempotency-key']?.toString();
  if (!key) return db.transaction(create);
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `Use at most ${MAX_KEY_LENGTH} characters.` });
  }
  const caller = callerOf(request);
  const requestHash = digest(
    JSON.stringify([request.routeOptions.url, request.body ?? request.params]),
  );
  const sameKey = and(eq(idempotencyKeys.caller, caller), eq(idempotencyKeys.key, key));

  return db.transaction(async (tx) => {
    // A simultaneous repeat waits here until the first commits or rolls back.
    const claimed = await tx
      .insert(idempotencyKeys)
      .values({ caller, key, requestHash })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });
    if (claimed.length > 0) {
      const result = await create(tx);
      await tx.update(idempotencyKeys).set({ outcome: { result } }).where(sameKey);
      return result;
    }
    const [first] = await tx.select().from(idempotencyKeys).where(sameKey);
    if (first.requestHash !== requestHash) {
      throw conflict(
        'idempotency_key_reused',
        'This Idempotency-Key was used for another request.',
      );
    }
    return first.outcome?.result as Result;
  });
}

export async function forgetIdempotencyKeys({ db }: Core) {
  await db
    .delete(idempotencyKeys)
    .where(lt(idempotencyKeys.createdAt, sql`app_now() - interval '7 days'`));
}
