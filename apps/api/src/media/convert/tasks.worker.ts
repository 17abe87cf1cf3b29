import { writeFile } from 'node:fs/promises';
import { MediaRefusal } from '../formats';
import type { JobFiles } from './job';

const MAX_MEMORY = 1200 * 1024 * 1024;

const tasks = {
  image: async (files: JobFiles) => (await import('./image-sizes')).writeImageSizes(files),
  heif: async (files: JobFiles) => (await import('./heif')).writeHeifSizes(files),
  remux: async (files: JobFiles) => (await import('./remux')).remux(files),
};
export type Tasks = typeof tasks;

export type Outcome<Task extends keyof Tasks> =
  | { result: Awaited<ReturnType<Tasks[Task]>> }
  | { refusal: string; reason: MediaRefusal['reason'] };

// A header can understate what decoding takes.
setInterval(() => {
  if (process.memoryUsage.rss() > MAX_MEMORY) process.kill(process.pid, 'SIGKILL');
}, 50).unref();

const [task, source, outcomeFile] = process.argv.slice(2);
const outcome = await tasks[task as keyof Tasks]({ source, folder: process.cwd() }).then(
  (result) => ({ result }),
  (error: unknown) => {
    if (!(error instanceof MediaRefusal)) throw error;
    return { refusal: error.message, reason: error.reason };
  },
);
await writeFile(outcomeFile, JSON.stringify(outcome));
