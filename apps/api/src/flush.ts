import { open, readdir, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

/** Opens a file, lets `edit` change it, and waits until it is on the disk itself. */
export async function flush(
  target: string,
  flags = 'r+',
  edit?: (file: FileHandle) => Promise<void>,
) {
  const file = await open(target, flags);
  try {
    await edit?.(file);
    await file.sync();
  } finally {
    await file.close();
  }
}

export async function flushFolder(folder: string) {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) await flush(path.join(entry.parentPath, entry.name));
  }
}
