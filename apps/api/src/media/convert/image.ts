import type { Metadata } from 'sharp';
import { MediaRefusal } from '../formats';
import { doApart } from './apart';
import { openImage, unreadable, writeImageSizes } from './image-sizes';
import type { Facts, Job } from './job';
import { inThreadLane } from './lanes';

/** A decoder holds hundreds of rows at once, however few pixels there are in all. */
const MAX_SIDE = 30_000;
/** Cameras round down: a 200-megapixel sensor has up to 201.3 million. */
const MEGAPIXEL = 1_020_000;

/** Whether it decodes in about 100 MB at most, and so may do that inside the server. */
const isModest = ({ format, depth, width, height }: Metadata) =>
  ['jpeg', 'png', 'webp', 'gif'].includes(format) &&
  depth === 'uchar' &&
  Math.max(width, height) <= 8192 &&
  width * height <= 16 * MEGAPIXEL;

/** An ordinary JPEG shrinks as it is read. A progressive one, like other formats, is held whole. */
function megapixelLimit({ format, isProgressive, chromaSubsampling }: Metadata) {
  if (format !== 'jpeg') return 65;
  return isProgressive && chromaSubsampling !== '4:2:0' ? 110 : 200;
}

function checkSize(header: Metadata) {
  if (Math.max(header.width, header.height) > MAX_SIDE) {
    const limit = MAX_SIDE.toLocaleString('en');
    throw new MediaRefusal(`This image is more than ${limit} pixels wide or high.`, 'tooLarge');
  }
  const limit = megapixelLimit(header);
  if (header.width * header.height > limit * MEGAPIXEL) {
    throw new MediaRefusal(`This image has more than ${limit} megapixels.`, 'tooLarge');
  }
}

export async function convertImage(job: Job): Promise<Facts> {
  const taskApart = await inThreadLane(job, async () => {
    const header = await openImage(job.source).metadata().catch(unreadable);
    checkSize(header);
    if (header.format === 'heif') return 'heif';
    return isModest(header) ? writeImageSizes(job) : 'image';
  });
  if (taskApart) await doApart(job, taskApart);
  return {};
}
