import { WORDING_KINDS, type Wordings } from '@callboard/contract';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { wordings } from '../../db/schema';

export async function readWordings(db: Db, recruiterId: string): Promise<Wordings> {
  const rows = await db.select().from(wordings).where(eq(wordings.recruiterId, recruiterId));
  return Object.fromEntries(rows.map(({ kind, body }) => [kind, body]));
}

/** Kinds that are not given keep their wording. */
export async function saveWordings(db: Db, recruiterId: string, given: Wordings) {
  const rows = WORDING_KINDS.flatMap((kind) => {
    const body = given[kind];
    return body ? { recruiterId, kind, body } : [];
  });
  if (rows.length === 0) return;
  await db
    .insert(wordings)
    .values(rows)
    .onConflictDoUpdate({
      target: [wordings.recruiterId, wordings.kind],
      set: { body: sql`excluded.body` },
    });
}
