import { constants, copyFile, mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { flush } from '../flush';
import { MEDIA_FOLDER } from '../paths';
import type { Settings } from '../settings';
import { fileName, IMAGE_SIZES, type ImageSize } from './urls';

export const mediaDir = ({ dataDir }: Settings) => path.join(dataDir, MEDIA_FOLDER);

/** Files are spread over 256 folders. The result is relative to the media folder. */
export const shelfPath = (mediaPath: string, size: ImageSize) =>
  `${mediaPath.slice(0, 2)}/${fileName(mediaPath, size)}`;

export async function inScratchFolder<Result>(work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(path.resolve(tmpdir(), 'callboard-media-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Copies the sizes that a converter made. Resolves once they would survive a power cut. */
export async function shelveMediaFiles(settings: Settings, mediaPath: string, madeIn: string) {
  const root = mediaDir(settings);
  const folder = path.dirname(path.join(root, shelfPath(mediaPath, 'full')));
  const isNewFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
  const made = await readdir(madeIn);
  for (const size of IMAGE_SIZES.filter((each) => made.includes(each))) {
    const target = path.join(root, shelfPath(mediaPath, size));
    await copyFile(path.join(madeIn, size), target, constants.COPYFILE_EXCL);
    await flush(target);
  }
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  for (const parent of isNewFolder ? [folder, root, settings.dataDir] : [folder]) {
    await flush(parent, 'r');
  }
}

export async function removeMediaFiles(settings: Settings, mediaPath: string) {
  for (const size of IMAGE_SIZES) {
    await rm(path.join(mediaDir(settings), shelfPath(mediaPath, size)), { force: true });
  }
}
