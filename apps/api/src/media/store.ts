import { randomBytes } from 'node:crypto';
import { copyFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Core } from '../core';
import { media } from '../db/schema';
import { convertImage } from './convert/image';
import type { Facts, Job } from './convert/job';
import { convertVideo } from './convert/video';
import { inScratchFolder, shelveMediaFiles } from './files';
import { identify, KINDS, overByteLimit, type MediaKind } from './formats';
import { discardMedia } from './sweep';

export const IMPORT = 'import';

const CONVERTERS: Record<MediaKind, (job: Job) => Promise<Facts>> = {
  image: convertImage,
  reel: convertVideo,
  document: ({ source, folder }) => copyFile(source, join(folder, 'full')).then(() => ({})),
};

export interface StoredMedia extends Facts {
  path: string;
}

/** How long a stored file waits for its first use. A large import converts files for days. */
const daysToWait = (uploader: string) => (uploader === IMPORT ? 7 : 1);

async function keep(core: Core, { uploader, folder }: Job, stored: StoredMedia) {
  // The row comes first, so that the sweep knows of any file that a crash leaves behind.
  const deleteAfter = sql`app_now() + make_interval(days => ${daysToWait(uploader)})`;
  await core.db.insert(media).values({ ...stored, uploader, deleteAfter });
  try {
    await shelveMediaFiles(core.settings, stored.path, folder);
  } catch (error) {
    await discardMedia(core, [stored.path]);
    throw error;
  }
  return stored;
}

/** Stores a clean copy of the file at the absolute path `source`. Throws a MediaRefusal. */
export async function storeMedia(
  core: Core,
  upload: Omit<Job, 'folder'>,
  accepted: readonly MediaKind[],
): Promise<StoredMedia> {
  const kind = await identify(upload.source, accepted);
  if ((await stat(upload.source)).size > KINDS[kind].maxBytes) throw overByteLimit(kind);
  const path = `${randomBytes(16).toString('hex')}.${KINDS[kind].storedAs}`;
  return inScratchFolder(async (folder) => {
    const job = { ...upload, folder };
    return keep(core, job, { path, ...(await CONVERTERS[kind](job)) });
  });
}
