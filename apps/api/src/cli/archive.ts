import { open, readdir, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { Header, type HeaderData } from 'tar';

const BLOCK = 512;
const READ_BYTES = 1024 * 1024;

/** Two empty blocks end a tar. */
export const END_OF_ARCHIVE = Buffer.alloc(2 * BLOCK);

function header(entry: HeaderData) {
  const block = Buffer.alloc(BLOCK);
  new Header({ mtime: new Date(), ...entry }).encode(block);
  return block;
}

function unlessGone(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

/** Exactly `size` bytes and their padding. What the file has lost meanwhile comes as zeros. */
async function* content(file: FileHandle, size: number) {
  for (let at = 0; at < size; at += READ_BYTES) {
    const length = Math.min(READ_BYTES, size - at);
    const chunk = Buffer.alloc(Math.ceil(length / BLOCK) * BLOCK);
    for (let filled = 0, bytesRead = 1; bytesRead > 0 && filled < length; filled += bytesRead) {
      ({ bytesRead } = await file.read(chunk, filled, length - filled, at + filled));
    }
    yield chunk;
  }
}

/**
 * The tar blocks of a folder that is in use, without the entry named `except`. `tar` itself fails on
 * a file that shrinks or goes while it is read, which a database's files may.
 */
export async function* archiveFolder(
  root: string,
  folder: string,
  except?: string,
): AsyncGenerator<Buffer> {
  yield header({ path: `${folder}/`, type: 'Directory', mode: 0o700, size: 0 });
  const names = (await readdir(path.join(root, folder)).catch(unlessGone)) ?? [];
  for (const name of names.filter((name) => name !== except).sort()) {
    const entry = `${folder}/${name}`;
    const file = await open(path.join(root, entry)).catch(unlessGone);
    if (!file) continue;
    try {
      const found = await file.stat();
      if (found.isDirectory()) {
        yield* archiveFolder(root, entry);
      } else {
        yield header({ path: entry, type: 'File', mode: 0o600, size: found.size });
        yield* content(file, found.size);
      }
    } finally {
      await file.close();
    }
  }
}
