import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import type { Core } from '../core';
import { media } from '../db/schema';
import { writeMediaFiles, type StoredFile } from './files';
import { identify, MAX_BYTES, overByteLimit, STORED_EXTENSION, type MediaKind } from './formats';
import { prepareImage } from './images';
import { applyBlanks, findMetadata } from './mp4';
import { discardMedia } from './sweep';

export const IMPORT = 'import';

/** How long a stored file waits for its first use. A large import converts files for days. */
const daysToWait = (uploader: string) => (uploader === IMPORT ? 7 : 1);

async function prepareReel(source: string): Promise<StoredFile[]> {
  const original = await open(source);
  const blanks = await findMetadata(original).finally(() => original.close());
  const content = () => createReadStream(source);
  return [{ size: 'full', content, edit: (copy) => applyBlanks(copy, blanks) }];
}

async function keep(core: Core, uploader: string, kind: MediaKind, files: StoredFile[]) {
  const path = `${randomBytes(16).toString('hex')}.${STORED_EXTENSION[kind]}`;
  // The row comes first, so that the sweep knows of any file that a crash leaves behind.
  const deleteAfter = sql`app_now() + make_interval(days => ${daysToWait(uploader)})`;
  await core.db.insert(media).values({ path, uploader, deleteAfter });
  try {
    await writeMediaFiles(core.settings, path, files);
  } catch (error) {
    await discardMedia(core, [path]);
    throw error;
  }
  return path;
}

/** Stores a clean copy of a file and returns its media path. Throws a MediaRefusal. */
export async function storeMedia(
  core: Core,
  uploader: string,
  file: string,
  accepted: readonly MediaKind[],
): Promise<string> {
  const kind = await identify(file, accepted);
  if ((await stat(file)).size > MAX_BYTES[kind]) throw overByteLimit(kind);
  return keep(core, uploader, kind, await (kind === 'image' ? prepareImage : prepareReel)(file));
}
