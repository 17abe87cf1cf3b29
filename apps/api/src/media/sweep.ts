import { and, lte, sql } from 'drizzle-orm';
import type { Core } from '../core';
import { queryRows } from '../db/database';
import { isBeingBackedUp } from '../db/lock';
import { media } from '../db/schema';
import { isAmong } from './access';
import { removeMediaFiles } from './files';

const BATCH = 500;

/** Returns how many files were due. A writer locks the rows it means to use, and these skip it. */
async function deleteDueMedia({ db, settings }: Core): Promise<number> {
  const checked = await db.transaction(async (tx) => {
    const due = await tx
      .select({ path: media.path })
      .from(media)
      .where(lte(media.deleteAfter, sql`app_now()`))
      .limit(BATCH)
      .for('update', { skipLocked: true });
    if (due.length === 0) return [];
    // A statement of its own, to see every use that committed before the locks were taken.
    const isUsed = sql`exists (select from media_uses where media_uses.path = media.path)`;
    return queryRows<{ path: string; isUnused: boolean }>(
      tx,
      sql`update media set uploader = case when ${isUsed} then uploader end,
            delete_after = case when not ${isUsed} then delete_after end
          where ${isAmong(due.map(({ path }) => path))}
          returning path, delete_after is not null as "isUnused"`,
    );
  });
  const unused = checked.filter(({ isUnused }) => isUnused).map(({ path }) => path);
  if (unused.length > 0) {
    // The backup's copy of the database may still use them.
    if (await isBeingBackedUp(settings.dataDir)) return 0;
    await Promise.all(unused.map((path) => removeMediaFiles(settings, path)));
    await db.delete(media).where(isAmong(unused));
  }
  return checked.length;
}

/** Deletes stored files that nothing refers to. */
export async function sweepMedia(core: Core) {
  while ((await deleteDueMedia(core)) === BATCH);
}

/** Deletes what a write has just released. The write stands regardless: the sweep tries again. */
export async function tidyMedia(core: Core) {
  await deleteDueMedia(core).catch((err) => core.log.warn({ err }, 'cannot delete unused media'));
}

/** Ends these files' wait for a first use, and deletes those that found none. */
export async function discardMedia(core: Core, paths: string[]) {
  try {
    await core.db
      .update(media)
      .set({ deleteAfter: sql`'epoch'` })
      .where(and(isAmong(paths), sql`${media.deleteAfter} is not null`));
    await sweepMedia(core);
  } catch (err) {
    core.log.warn({ err }, 'cannot delete unused media');
  }
}
