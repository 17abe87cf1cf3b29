import type { Core } from '../core';
import { sharedSettings } from '../db/schema';

/** Triggers keep this quota, so that no route can pass it by. See `db/routines/quotas.sql`. */
export async function publishContactQuota({ db, settings }: Core) {
  const value = settings.newContactsPerDay;
  await db
    .insert(sharedSettings)
    .values({ name: 'NEW_CONTACTS_PER_DAY', value })
    .onConflictDoUpdate({ target: sharedSettings.name, set: { value } });
}
