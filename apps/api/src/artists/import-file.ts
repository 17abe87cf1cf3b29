import { hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import type { Core } from '../core';
import { patient, type Db } from '../db/database';
import { IMPORT } from '../media/store';
import { discardMedia } from '../media/sweep';
import { OperatorError } from '../operator-error';
import { openLines } from './import-lines';
import { beginImport } from './import-lock';
import { attachMedia, importMedia, type ImportedMedia } from './import-media';
import type { ArtistInput } from './input';
import { ArtistRefusal, artistWriter } from './write';

async function sizeOf(file: string) {
  const found = await access(file, constants.R_OK).then(
    () => stat(file),
    () => undefined,
  );
  if (!found) throw new OperatorError(`There is no file ${file}, or it may not be read.`);
  if (!found.isFile()) throw new OperatorError(`${file} is not a plain file.`);
  return found.size;
}

/** By its name, or else by how it begins: a spreadsheet's text export may be a `.txt`. */
async function isJsonLines(file: string) {
  if (/\.(jsonl?|ndjson)$/i.test(file)) return true;
  const start = await buffer(createReadStream(file, { end: 1000 }));
  return /^[\s\0\xef\xbb\xbf\xfe\xff]*\{/.test(start.toString('latin1'));
}

async function openSource(file: string) {
  const size = await sizeOf(file);
  if (await isJsonLines(file)) return openLines(file, size);
  return (await import('./sheet/open-sheet')).openSheet(file, size);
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
 * Adds or updates every artist in a spreadsheet or a JSON Lines file, or none. Throws an OperatorError
 * that names what is wrong. `repeats` counts the entries that updated an artist from earlier in the file.
 */
export async function importArtists(core: Core, file: string, report: (progress: string) => void) {
  const source = await openSource(file);
  const imported: ImportedMedia = new Map();

  async function writeAll(tx: Db) {
    const ids = idCounter();
    let entryCount = 0;
    await beginImport(tx);
    const prepare = await artistWriter(tx, IMPORT, core.now());
    let writing: Promise<unknown> | undefined;
    try {
      for await (const { entries, share } of source.batches()) {
        // The next batch is parsed while the database writes this one.
        const batch = entries.map(({ artist }) => attachMedia(artist, imported));
        const refuse = (error: unknown) => {
          if (!(error instanceof ArtistRefusal)) throw error;
          throw source.refusal(entries[error.index].number, error.field, error.message);
        };
        const write = await Promise.resolve(batch).then(prepare).catch(refuse);
        await writing;
        writing = write().catch(refuse);
        // A failure is reported by the next await, not as an unhandled rejection.
        writing.catch(() => undefined);
        ids.add(batch);
        entryCount += entries.length;
        const percent = Math.floor(100 * share);
        report(`Writing artists: ${entryCount.toLocaleString('en')} (${percent}%)`);
      }
    } finally {
      await writing;
    }
    if (entryCount === 0) throw new OperatorError(`${file} holds no artists.`);
    await tx.execute(sql`analyze artists, media, media_uses`);
    await tx.execute(sql`select log_change('artist', '{NULL}')`);
    const count = ids.distinct();
    return { count, repeats: entryCount - count, ignoredColumns: source.ignoredColumns };
  }

  try {
    // Media is converted first, so that the transaction holds its locks only briefly.
    await importMedia(core, source, path.dirname(file), imported, report);
    return await patient(core.db).transaction(writeAll);
  } finally {
    await discardMedia(
      core,
      Array.from(imported.values(), (stored) => stored.path),
    );
  }
}
