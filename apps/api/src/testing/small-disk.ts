import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, rm, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MEGABYTE = 1024 * 1024;

const mounting = (megabytes: number, folder: string, then: string) => [
  ...['--user', '--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${megabytes}m none "$0" && ${then}`,
  folder,
];

/** Another writer may take the last of the room first. */
function unlessFull(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOSPC') throw error;
}

/** Linux lets anyone mount in a namespace of their own, unless a container forbids it. */
export const canMountDisk = () => spawnSync('unshare', mounting(1, tmpdir(), 'true')).status === 0;

/** A file system in memory over an empty folder. It is seen only at `path`, and ends with `remove`. */
export async function smallDisk(megabytes: number, emptyFolder: string) {
  const owner = spawn('unshare', mounting(megabytes, emptyFolder, 'echo mounted && cat'));
  await once(owner.stdout, 'data');
  const root = `/proc/${owner.pid}/root${emptyFolder}`;
  const filler = path.join(root, 'filler');
  return {
    path: root,
    async leaveFree(free: number) {
      const { bavail, bsize } = await statfs(root);
      for (let left = bavail * bsize - free * MEGABYTE; left > 0; left -= MEGABYTE) {
        await appendFile(filler, Buffer.alloc(Math.min(left, MEGABYTE))).catch(unlessFull);
      }
    },
    makeRoom: () => rm(filler, { force: true }),
    remove: () => void owner.stdin.end(),
  };
}
