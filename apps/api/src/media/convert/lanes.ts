import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';
import { MediaRefusal } from '../formats';
import type { Job } from './job';

const MAX_JOBS = 96;
const MAX_JOBS_EACH = 32;

/** A bounded queue, in which one uploader's pile waits behind another's first file. */
export function lane(concurrency: number) {
  const queue = new PQueue({ concurrency });
  const jobsOf = new Map<string, number>();

  return async <Result>({ uploader, signal }: Job, work: () => Promise<Result>) => {
    const ahead = jobsOf.get(uploader) ?? 0;
    if (ahead >= MAX_JOBS_EACH || queue.size + queue.pending >= MAX_JOBS) {
      throw new MediaRefusal('Too many files are being converted. Try again in a minute.', 'busy');
    }
    jobsOf.set(uploader, ahead + 1);
    try {
      return await queue.add(
        () => {
          signal?.throwIfAborted();
          return work();
        },
        { priority: -ahead, throwOnTimeout: true },
      );
    } finally {
      const left = (jobsOf.get(uploader) ?? 1) - 1;
      if (left > 0) jobsOf.set(uploader, left);
      else jobsOf.delete(uploader);
    }
  };
}

/** Leaves one of Node's four threads for files and passwords. */
export const inThreadLane = lane(Math.min(3, availableParallelism()));
/** One at a time, since each may take a gigabyte. */
export const inProcessLane = lane(1);
/** ffmpeg uses every core by itself. */
export const inFfmpegLane = lane(1);
