import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { damaged } from '../formats';
import { doApart } from './apart';
import { extractFrame, NoFfmpeg, transcode } from './ffmpeg';
import { encode, openImage } from './image-sizes';
import type { Facts, Job } from './job';
import { inFfmpegLane, inProcessLane } from './lanes';

/** Past a fade from black. */
const POSTER_SECOND = 2;

const unlessNoFfmpeg =
  <Value>(fallback: Value) =>
  (error: unknown) => {
    if (error instanceof NoFfmpeg) return fallback;
    throw error;
  };

/** ffmpeg's result is remuxed like an upload, so every stored video has passed the same checks. */
async function reencode(job: Job, part: 'picture' | 'sound') {
  const source = path.join(job.folder, 'converted');
  const checkLength = await inFfmpegLane(job, () => transcode(job, part, source));
  const remuxed = await doApart({ ...job, source }, 'remux');
  if ('unplayable' in remuxed) throw damaged('video');
  checkLength(remuxed.durationSec);
  return remuxed.durationSec;
}

async function makePlayable(job: Job) {
  const remuxed = await doApart(job, 'remux');
  if ('unplayable' in remuxed) return reencode(job, remuxed.unplayable);
  const { durationSec, isDemanding } = remuxed;
  return isDemanding ? reencode(job, 'picture').catch(unlessNoFfmpeg(durationSec)) : durationSec;
}

async function writePoster(job: Job, durationSec: number) {
  const frame = path.join(job.folder, 'frame');
  const stored = { ...job, source: path.join(job.folder, 'full') };
  // The sound may outlast the picture.
  for (const second of [Math.min(POSTER_SECOND, durationSec / 2), 0]) {
    await extractFrame(stored, second, frame);
    if ((await stat(frame)).size === 0) continue;
    await writeFile(path.join(job.folder, 'poster'), await encode(openImage(frame)));
    return true;
  }
  throw damaged('video');
}

export async function convertVideo(job: Job): Promise<Facts> {
  const seconds = await makePlayable(job);
  const hasPoster = await inProcessLane(job, () => writePoster(job, seconds)).catch(
    unlessNoFfmpeg(false),
  );
  return { durationSec: Math.max(1, Math.round(seconds)), hasPoster };
}
