import { mkdir, rm, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { flush } from '../flush';
import { MEDIA_FOLDER } from '../paths';
import type { Settings } from '../settings';
import { fileName, IMAGE_SIZES, type ImageSize } from './urls';

export const mediaDir = ({ dataDir }: Settings) => path.join(dataDir, MEDIA_FOLDER);

/** Files are spread over 256 folders. The result is relative to the media folder. */
export const shelfPath = (mediaPath: string, size: ImageSize) =>
  `${mediaPath.slice(0, 2)}/${fileName(mediaPath, size)}`;

export interface StoredFile {
  size: ImageSize;
  content: () => Buffer | AsyncIterable<Buffer>;
  /** Changes the written file before it is flushed. */
  edit?: (file: FileHandle) => Promise<void>;
}

/** Resolves once the files would survive a power cut. */
export async function writeMediaFiles(settings: Settings, mediaPath: string, files: StoredFile[]) {
  const root = mediaDir(settings);
  const folder = path.dirname(path.join(root, shelfPath(mediaPath, 'full')));
  const isNewFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const { size, content, edit } of files) {
    await flush(path.join(root, shelfPath(mediaPath, size)), 'wx', async (file) => {
      await writeFile(file, content());
      await edit?.(file);
    });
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
