import { access, constants, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Core } from '../core';
import { MediaRefusal } from '../media/formats';
import { IMPORT, storeMedia } from '../media/store';
import { badLine, parseLine, readLines } from './import-lines';
import { mediaFields, type MediaField } from './write';

/** Keeps Node's four threads converting while other files wait for the disk or the database. */
const FILES_AT_ONCE = 12;
/** Spares most lines of a file without media from being parsed twice. */
const MAY_NAME_A_FILE = /[Pp]ath"\s*:\s*"|\\u00[4-7]/;

export const sourceKey = ({ kind, path }: Pick<MediaField, 'kind' | 'path'>) => `${kind} ${path}`;

interface Source extends Omit<MediaField, 'replace'> {
  line: number;
}

async function listSources(file: string) {
  const sources = new Map<string, Source>();
  for await (const { lines } of readLines(file)) {
    for (const line of lines.filter(({ text }) => MAY_NAME_A_FILE.test(text))) {
      for (const { field, kind, path } of mediaFields(parseLine(line))) {
        const key = sourceKey({ kind, path });
        if (!sources.has(key)) sources.set(key, { field, kind, path, line: line.number });
      }
    }
  }
  return [...sources.values()];
}

/** Follows links, so that none can lead out of the folder. */
async function locate(folder: string, given: string) {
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
async function forEachSource(sources: Source[], work: (source: Source) => Promise<unknown>) {
  const queue = sources.values();
  const failures: unknown[] = [];
  async function drain() {
    for (const source of queue) {
      if (failures.length > 0) return;
      await work(source).catch((error: unknown) => {
        const { line, field, path } = source;
        const isRefusal = error instanceof MediaRefusal;
        failures.push(isRefusal ? badLine(line, `${field} (${path})`, error.message) : error);
      });
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, drain));
  if (failures.length > 0) throw failures[0];
}

/** Stores each file that the import names, once, and notes its media path under its `sourceKey`. */
export async function importMedia(
  core: Core,
  file: string,
  stored: Map<string, string>,
  report: (progress: string) => void,
) {
  const folder = await realpath(path.dirname(file));
  const sources = await listSources(file);
  // A wrong path is quick to find, and converting is slow.
  await forEachSource(sources, (source) => locate(folder, source.path));
  const total = sources.length.toLocaleString('en');
  await forEachSource(sources, async (source) => {
    const located = await locate(folder, source.path);
    stored.set(sourceKey(source), await storeMedia(core, IMPORT, located, [source.kind]));
    report(`Storing media: ${stored.size.toLocaleString('en')} of ${total} files`);
  });
}
