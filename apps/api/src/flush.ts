import { open, readdir } from 'node:fs/promises';
import path from 'node:path';

/** Waits until a file is on the disk itself. */
export async function flushFile(file: string) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

export async function flushFolder(folder: string) {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) await flushFile(path.join(entry.parentPath, entry.name));
  }
}
