import { spawn } from 'node:child_process';
import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { backupLockPath, lockForBackup } from '../db/lock';
import { holdsDatabase } from '../db/restoring';
import { flush } from '../flush';
import { OperatorError } from '../operator-error';
import { DATABASE_FOLDER, MEDIA_FOLDER } from '../paths';
import type { Settings } from '../settings';
import { archiveFolder, END_OF_ARCHIVE } from './archive';

const LOG_FOLDER = 'pg_wal';
const ATTEMPTS = 3;

export function requireEmbedded({ databaseUrl }: Settings) {
  if (databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set. Use pg_dump and pg_restore, and copy DATA_DIR/media.',
    );
  }
}

class DatabaseMoved extends OperatorError {}

/**
 * Tables may change while they are copied. The log is copied after them, so it holds every change
 * since the last checkpoint, and PostgreSQL replays it as after a crash. That needs the checkpoint
 * to stay the same throughout, which the control file shows.
 */
async function* archiveData(dataDir: string) {
  const readControl = () => readFile(path.join(dataDir, DATABASE_FOLDER, 'global/pg_control'));
  const control = await readControl();
  yield* archiveFolder(dataDir, DATABASE_FOLDER, LOG_FOLDER);
  yield* archiveFolder(dataDir, `${DATABASE_FOLDER}/${LOG_FOLDER}`);
  if (!control.equals(await readControl())) {
    throw new DatabaseMoved('The server kept starting or stopping during the backup. Try again.');
  }
  yield* archiveFolder(dataDir, MEDIA_FOLDER);
  yield END_OF_ARCHIVE;
}

async function writeArchive(dataDir: string, file: string) {
  for (let attempt = 1; ; attempt++) {
    await rm(file, { force: true });
    try {
      const output = createWriteStream(file, { flags: 'wx', mode: 0o600 });
      await pipeline(archiveData(dataDir), createGzip({ level: 1, chunkSize: 1 << 20 }), output);
      return await flush(file);
    } catch (error) {
      if (!(error instanceof DatabaseMoved) || attempt === ATTEMPTS) throw error;
    }
  }
}

const JANITOR = `process.stdin.resume().on('end', () => {
  for (const file of process.argv.slice(1)) fs.rmSync(file, { recursive: true, force: true });
})`;

/** A killed process cannot tidy up, so a second one waits to. Returns how to send that one away. */
function deleteIfKilled(...files: string[]) {
  const janitor = spawn(process.execPath, ['--eval', JANITOR, ...files], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  return () => janitor.kill();
}

export async function backUp(settings: Settings, file: string) {
  const { dataDir } = settings;
  requireEmbedded(settings);
  if (!holdsDatabase(dataDir)) throw new OperatorError(`There is no database in ${dataDir}.`);

  const partial = `${path.resolve(file)}.partial`;
  const unlock = await lockForBackup(dataDir);
  const dismissJanitor = deleteIfKilled(partial, backupLockPath(dataDir));
  try {
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
    await writeArchive(dataDir, partial);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
    dismissJanitor();
    await unlock();
  }
  console.log(`Backed up ${dataDir} to ${file}`);
}
