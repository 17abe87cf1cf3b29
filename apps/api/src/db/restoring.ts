import { existsSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../operator-error';
import { DATABASE_FOLDER } from '../paths';

export const holdsDatabase = (folder: string) =>
  existsSync(path.join(folder, DATABASE_FOLDER, 'PG_VERSION'));

/** Where a restore unpacks. It is there from the restore's start until the database is in place. */
export const restoringFolder = (dataDir: string) => path.join(dataDir, 'restoring');

export function refuseUnfinishedRestore(dataDir: string) {
  const folder = restoringFolder(dataDir);
  if (!existsSync(folder) || holdsDatabase(dataDir)) return;
  throw new OperatorError(
    `A restore into ${dataDir} did not finish. Run it again, or delete ${folder} to start empty.`,
  );
}
