import { execFile, spawn } from 'node:child_process';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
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

class DatabaseMoved extends OperatorError {}

/**
 * Tables may change while they are copied. The log is copied after them, so it holds every change
 * since the last checkpoint, and PostgreSQL replays it as after a crash. That needs the checkpoint
 * to stay the same throughout, which the control file shows.
 */
async function* embeddedDatabase(dataDir: string) {
  const readControl = () => readFile(path.join(dataDir, DATABASE_FOLDER, 'global/pg_control'));
  const control = await readControl();
  yield* archiveFolder(dataDir, DATABASE_FOLDER, LOG_FOLDER);
  yield* archiveFolder(dataDir, `${DATABASE_FOLDER}/${LOG_FOLDER}`);
  if (!control.equals(await readControl())) {
    throw new DatabaseMoved('The server kept starting or stopping during the backup. Try again.');
  }
}

async function* serverDatabase(databaseUrl: string, scratch: string) {
  await mkdir(path.join(scratch, 'dump'), { recursive: true, mode: 0o700 });
  const file = path.join(scratch, 'dump/callboard.dump');
  // Other users of the machine can read a command's arguments.
  const [, before = databaseUrl, password, after = ''] =
    /^(\w+:\/\/[^:/@]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  const env = { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) };
  await promisify(execFile)('pg_dump', ['--format=custom', '--file', file, before + after], {
    env,
  }).catch(({ stderr }: { stderr?: string }) => {
    throw new OperatorError(stderr?.trim() || "Put PostgreSQL's pg_dump on the PATH.");
  });
  yield* archiveFolder(scratch, 'dump');
}

/** The media comes last. None is deleted meanwhile, so every file that the records use is there. */
async function* archiveData({ dataDir, databaseUrl }: Settings, scratch: string) {
  yield* databaseUrl ? serverDatabase(databaseUrl, scratch) : embeddedDatabase(dataDir);
  yield* archiveFolder(dataDir, MEDIA_FOLDER);
  yield END_OF_ARCHIVE;
}

async function writeArchive(blocks: () => AsyncIterable<Buffer>, file: string) {
  for (let attempt = 1; ; attempt++) {
    await rm(file, { force: true });
    try {
      const output = createWriteStream(file, { flags: 'wx', mode: 0o600 });
      await pipeline(blocks(), createGzip({ level: 1, chunkSize: 1 << 20 }), output);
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
  const { dataDir, databaseUrl } = settings;
  if (databaseUrl) await mkdir(dataDir, { recursive: true, mode: 0o700 });
  else if (!holdsDatabase(dataDir)) throw new OperatorError(`There is no database in ${dataDir}.`);

  const [partial, scratch] = ['partial', 'partial-dump'].map(
    (end) => `${path.resolve(file)}.${end}`,
  );
  const unlock = await lockForBackup(dataDir);
  const dismissJanitor = deleteIfKilled(partial, scratch, backupLockPath(dataDir));
  try {
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
    await writeArchive(() => archiveData(settings, scratch), partial);
    await rename(partial, file);
  } finally {
    for (const left of [partial, scratch]) await rm(left, { recursive: true, force: true });
    dismissJanitor();
    await unlock();
  }
  console.log(`Backed up ${dataDir} to ${file}`);
}
