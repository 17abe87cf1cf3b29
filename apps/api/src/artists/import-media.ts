import { access, constants, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Core } from '../core';
import { MediaRefusal } from '../media/formats';
import { IMPORT, storeMedia, type StoredMedia } from '../media/store';
import type { ImportSource } from './import-source';
import type { ArtistInput } from './input';
import { mediaFields, type MediaField } from './write';

/** Keeps the converters busy while other files wait for the disk or the database. */
const FILES_AT_ONCE = 12;

const keyOf = ({ kind, path }: Pick<MediaField, 'kind' | 'path'>) => `${kind} ${path}`;

/** What was stored for each file that an import names. */
export type ImportedMedia = Map<string, StoredMedia>;

interface NamedFile extends Omit<MediaField, 'replace'> {
  refusal: (message: string) => Error;
}

async function listFiles(source: ImportSource) {
  const files = new Map<string, NamedFile>();
  for await (const { number, artist } of source.withMedia()) {
    for (const { field, kind, path } of mediaFields(artist)) {
      const key = keyOf({ kind, path });
      const refusal = (message: string) => source.refusal(number, field, message, path);
      if (!files.has(key)) files.set(key, { field, kind, path, refusal });
    }
  }
  return [...files.values()];
}

/** Follows links, so that none can lead out of the folder. */
async function locate(folder: string, given: string) {
  if (/^https?:/i.test(given)) {
    throw new MediaRefusal(
      'Links are not fetched. Save the file beside this one, and give its name.',
    );
  }
  const inside = (file: string) => {
    if (file.startsWith(path.join(folder, path.sep))) return file;
    throw new MediaRefusal("This lies outside the import file's folder.");
  };
  const named = inside(path.resolve(folder, given.replaceAll('\\', '/')));
  await access(named, constants.R_OK).catch(() => {
    throw new MediaRefusal('There is no such file, or it may not be read.');
  });
  const file = inside(await realpath(named));
  if (!(await stat(file)).isFile()) throw new MediaRefusal('This is not a file.');
  return file;
}

/** Stops at the first failure, and returns only once nothing is running. */
async function forEachFile(files: NamedFile[], work: (file: NamedFile) => Promise<unknown>) {
  const queue = files.values();
  const failures: unknown[] = [];
  async function drain() {
    for (const file of queue) {
      if (failures.length > 0) return;
      await work(file).catch((error: unknown) => {
        failures.push(error instanceof MediaRefusal ? file.refusal(error.message) : error);
      });
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, drain));
  if (failures.length > 0) throw failures[0];
}

/** Stores each file that the import names, once, and notes it in `imported`. */
export async function importMedia(
  core: Core,
  source: ImportSource,
  importFolder: string,
  imported: ImportedMedia,
  report: (progress: string) => void,
) {
  const folder = await realpath(importFolder);
  const files = await listFiles(source);
  // A wrong path is quick to find, and converting is slow.
  await forEachFile(files, (file) => locate(folder, file.path));
  const total = files.length.toLocaleString('en');
  await forEachFile(files, async (file) => {
    const upload = { source: await locate(folder, file.path), uploader: IMPORT };
    imported.set(keyOf(file), await storeMedia(core, upload, [file.kind]));
    report(`Storing media: ${imported.size.toLocaleString('en')} of ${total} files`);
  });
}

/** Points a profile at the stored copies of its files. A reel without a length gets its own. */
export function attachMedia(artist: ArtistInput, imported: ImportedMedia) {
  for (const reel of artist.reels ?? []) {
    reel.durationSec ||= imported.get(keyOf({ kind: 'reel', path: reel.path }))?.durationSec ?? 0;
  }
  for (const field of mediaFields(artist)) {
    field.replace(imported.get(keyOf(field))?.path ?? field.path);
  }
  return artist;
}
