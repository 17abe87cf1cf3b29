import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import { withDataDirLock } from '../db/lock';
import { holdsDatabase, restoringFolder } from '../db/restoring';
import { flushFolder } from '../flush';
import { OperatorError } from '../operator-error';
import { DATABASE_FOLDER, MEDIA_FOLDER } from '../paths';
import type { Settings } from '../settings';

// The database comes last: until it is in place, the folder does not look restored.
const FOLDERS = [MEDIA_FOLDER, DATABASE_FOLDER];

const BY_HAND = 'Unpack the backup with tar, and use pg_restore.';

const discard = (folder: string) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

async function unpack(file: string, folder: string) {
  const damaged = new OperatorError(`${file} is not a whole Callboard backup.`);
  await mkdir(folder, { recursive: true });
  await tar
    .extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_name, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    })
    .catch((error: NodeJS.ErrnoException) => Promise.reject(error.syscall ? error : damaged));
  if (existsSync(path.join(folder, 'dump')))
    throw new OperatorError(`${file} is a server's backup. ${BY_HAND}`);
  if (!holdsDatabase(folder) || !existsSync(path.join(folder, MEDIA_FOLDER))) throw damaged;
  await flushFolder(folder);
}

export async function restore({ dataDir, databaseUrl }: Settings, file: string) {
  if (databaseUrl) throw new OperatorError(`DATABASE_URL is set. ${BY_HAND}`);
  const marker = restoringFolder(dataDir);
  const [unpacking, whole] = ['unpacking', 'whole'].map((name) => path.join(marker, name));

  await withDataDirLock(dataDir, async () => {
    // A restore that stopped between its two moves left its media here.
    if (holdsDatabase(whole) && !holdsDatabase(dataDir)) {
      await discard(path.join(dataDir, MEDIA_FOLDER));
    }
    for (const name of FOLDERS) {
      const folder = path.join(dataDir, name);
      if (existsSync(folder) && (await readdir(folder)).length > 0) {
        throw new OperatorError(`${dataDir} already holds data. Restore into an empty DATA_DIR.`);
      }
    }
    await Promise.all([unpacking, whole].map(discard));
    // After a failure too the marker stays, so that a script does not go on to serve nothing.
    await unpack(file, unpacking).catch(async (error: unknown) => {
      await discard(unpacking);
      throw error;
    });
    await rename(unpacking, whole);
    for (const name of FOLDERS) await rename(path.join(whole, name), path.join(dataDir, name));
    await discard(marker);
  });
  console.log(`Restored ${file} to ${dataDir}`);
}
