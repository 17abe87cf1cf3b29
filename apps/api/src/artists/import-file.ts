import { access, constants, stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Core } from '../context';
import type { Db } from '../db/database';
import { IMPORT } from '../media/store';
import { discardMedia } from '../media/sweep';
import { OperatorError } from '../operator-error';
import { badLine, parseLine, readLines, type Line } from './import-lines';
import { beginImport } from './import-lock';
import { importMedia, sourceKey } from './import-media';
import type { ArtistInput } from './input';
import { ArtistRefusal, mediaFields, writeArtists } from './write';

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

async function writeLines(tx: Db, lines: Line[], batch: ArtistInput[], now: Date) {
  try {
    await writeArtists(tx, IMPORT, batch, now);
  } catch (error) {
    if (!(error instanceof ArtistRefusal)) throw error;
    throw badLine(lines[error.index].number, error.field, error.message);
  }
}

/**
 * Adds or updates every artist in a JSON Lines file, or none. Throws an OperatorError that names the
 * bad line. `repeats` counts the lines that updated an artist from earlier in the file.
 */
export async function importArtists(core: Core, file: string, report: (progress: string) => void) {
  const size = await sizeOf(file);
  const storedMedia = new Map<string, string>();
  const ids = new Set<string>();
  let lineCount = 0;

  async function writeAll(tx: Db) {
    await beginImport(tx);
    let writing = Promise.resolve();
    try {
      for await (const { lines, bytes } of readLines(file)) {
        // The next batch is parsed while the database writes this one.
        const batch = await parseLines(lines, storedMedia);
        await writing;
        writing = writeLines(tx, lines, batch, core.now());
        // A failure is reported by the next await, not as an unhandled rejection.
        writing.catch(() => undefined);
        for (const { id } of batch) ids.add(id);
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
    return { count: ids.size, repeats: lineCount - ids.size };
  } finally {
    await discardMedia(core, [...storedMedia.values()]);
  }
}
