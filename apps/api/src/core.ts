import type { Database, Db } from './db/database';
import type { Log } from './log';
import type { Settings } from './settings';

/** What every subject may use. SQL reads the same clock through `app_now()`. */
export interface Core {
  settings: Settings;
  db: Db;
  listen: Database['listen'];
  now: () => Date;
  log: Log;
}
