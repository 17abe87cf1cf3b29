import { hash } from 'node:crypto';
import { access, constants, stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { IMPORT } from '../media/store';
import { discardMedia } from '../media/sweep';
import { OperatorError } from '../operator-error';
import { badLine, parseLine, readLines, type Line } from './import-lines';
import { beginImport } from './import-lock';
import { importMedia, sourceKey } from './import-media';
import type { ArtistInput } from './input';
import { ArtistRefusal, artistWriter, mediaFields } from './write';

const LINES_BETWEEN_TURNS = 100;

async function sizeOf(file: string) {
  const found = await access(file, constants.R_OK).then(
    () => stat(file),
    () => undefined,
  );
  if (!found) throw new OperatorError(`There is no file ${file}, or it may not be read.`);
  if (!found.isFile()) throw new OperatorError(`${file} is not a plain file.`);
  return found.size;
}

async function parseLines(lines: Line[], storedMedia: Map<string, string>) {
  const batch: ArtistInput[] = [];
  for (const line of lines) {
    const artist = parseLine(line);
    for (const field of mediaFields(artist))
      field.replace(storedMedia.get(sourceKey(field)) ?? field.path);
    // Lets the batch before this one send the database its next statement.
    if (batch.push(artist) % LINES_BETWEEN_TURNS === 0) await setImmediate();
  }
  return batch;
}

function nameTheLine(error: unknown, lines: Line[]): never {
  if (!(error instanceof ArtistRefusal)) throw error;
  throw badLine(lines[error.index].number, error.field, error.message);
}

/** Counts ids by eight bytes of their hash, a tenth of what a Set of them would take. */
function idCounter() {
  const batches: Buffer[] = [];
  return {
    add(batch: ArtistInput[]) {
      batches.push(
        Buffer.from(batch.map(({ id }) => hash('sha1', id).slice(0, 16)).join(''), 'hex'),
      );
    },
    distinct() {
      const hashes = new BigInt64Array(new Uint8Array(Buffer.concat(batches)).buffer).sort();
      return hashes.reduce((count, value, place) => count + Number(value !== hashes[place - 1]), 0);
    },
  };
}

/**
 * Adds or updates every artist in a JSON Lines file, or none. Throws an OperatorError that names the
 * bad line. `repeats` counts the lines that updated an artist from earlier in the file.
 */
export async function importArtists(core: Core, file: string, report: (progress: string) => void) {
  const size = await sizeOf(file);
  const storedMedia = new Map<string, string>();
  const ids = idCounter();
  let lineCount = 0;

  async function writeAll(tx: Db) {
    await beginImport(tx);
    const prepare = await artistWriter(tx, IMPORT, core.now());
    let writing: Promise<unknown> | undefined;
    try {
      for await (const { lines, bytes } of readLines(file)) {
        // The next batch is parsed while the database writes this one.
        const batch = await parseLines(lines, storedMedia);
        const refuse = (error: unknown) => nameTheLine(error, lines);
        const write = await Promise.resolve(batch).then(prepare).catch(refuse);
        await writing;
        writing = write().catch(refuse);
        // A failure is reported by the next await, not as an unhandled rejection.
        writing.catch(() => undefined);
        ids.add(batch);
        lineCount += lines.length;
        const percent = Math.floor((100 * bytes) / Math.max(size, 1));
        report(`Writing artists: ${lineCount.toLocaleString('en')} (${percent}%)`);
      }
    } finally {
      await writing;
    }
    if (lineCount === 0) throw new OperatorError(`${file} holds no artists.`);
    await tx.execute(sql`analyze artists, media, media_uses`);
    await tx.execute(sql`select log_change('artist', '{NULL}')`);
  }

  try {
    // Media is converted first, so that the transaction holds its locks only briefly.
    await importMedia(core, file, storedMedia, report);
    await core.db.transaction(writeAll);
    const count = ids.distinct();
    return { count, repeats: lineCount - count };
  } finally {
    await discardMedia(core, [...storedMedia.values()]);
  }
}
