import type { Core } from '../core';
import { openDatabase } from '../db/open';
import { createLog } from '../log';
import type { Settings } from '../settings';

/** Opens and migrates the database for the length of a command. */
export async function withCore(settings: Settings, command: (core: Core) => Promise<void>) {
  const log = createLog(settings.logLevel);
  const { db, listen, close } = await openDatabase(settings, log);
  try {
    await command({ settings, db, listen, log, now: () => new Date() });
  } finally {
    await close();
  }
}
