import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import { withDataDirLock } from '../db/lock';
import { flush, flushFolder } from '../flush';
import { OperatorError } from '../operator-error';
import { DATABASE_FOLDER, MEDIA_FOLDER } from '../paths';
import type { Settings } from '../settings';

// The database comes last: until it is in place, the folder does not look restored.
const FOLDERS = [MEDIA_FOLDER, DATABASE_FOLDER];

const holdsDatabase = (folder: string) =>
  existsSync(path.join(folder, DATABASE_FOLDER, 'PG_VERSION'));

function requireEmbedded({ databaseUrl }: Settings) {
  if (databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set. Use pg_dump and pg_restore, and copy DATA_DIR/media.',
    );
  }
}

export async function backUp(settings: Settings, file: string) {
  const { dataDir } = settings;
  requireEmbedded(settings);
  if (!holdsDatabase(dataDir)) throw new OperatorError(`There is no database in ${dataDir}.`);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);

  const partial = `${file}.partial`;
  await withDataDirLock(dataDir, async () => {
    await mkdir(path.join(dataDir, MEDIA_FOLDER), { recursive: true });
    const options = { cwd: dataDir, gzip: { level: 1 }, follow: true, strict: true, mode: 0o600 };
    await tar.create({ ...options, file: partial }, FOLDERS);
  });
  await flush(partial);
  await rename(partial, file);
  console.log(`Backed up ${dataDir} to ${file}`);
}

async function unpack(file: string, folder: string) {
  const damaged = new OperatorError(`${file} is not a whole Callboard backup.`);
  await mkdir(folder);
  await tar
    .extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_name, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    })
    .catch((error: NodeJS.ErrnoException) => Promise.reject(error.syscall ? error : damaged));
  if (!holdsDatabase(folder) || !existsSync(path.join(folder, MEDIA_FOLDER))) throw damaged;
  await flushFolder(folder);
}

export async function restore(settings: Settings, file: string) {
  const { dataDir } = settings;
  requireEmbedded(settings);
  const staging = path.join(dataDir, 'restoring');
  const discardStaging = () => rm(staging, { recursive: true, force: true, maxRetries: 3 });

  await withDataDirLock(dataDir, async () => {
    for (const name of FOLDERS) {
      const folder = path.join(dataDir, name);
      if (existsSync(folder) && (await readdir(folder)).length > 0) {
        throw new OperatorError(`${dataDir} already holds data. Restore into an empty DATA_DIR.`);
      }
    }
    await discardStaging();
    try {
      await unpack(file, staging);
      for (const name of FOLDERS) await rename(path.join(staging, name), path.join(dataDir, name));
    } finally {
      await discardStaging();
    }
  });
  console.log(`Restored ${file} to ${dataDir}`);
}
