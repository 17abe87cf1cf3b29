import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Raw, type Sharp, type SharpOptions } from 'sharp';
import { damaged } from '../formats';
import type { JobFiles } from './job';

const LONGEST_SIDE = { full: 2048, card: 640 };

// Every input is read once, so the cache would only hold memory and open files.
sharp.cache(false);

export function unreadable(): never {
  throw damaged('image');
}

export const openImage = (source: string, options?: SharpOptions) =>
  sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false, ...options });

const within = (image: Sharp, side: number) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

export const encode = (image: Sharp) => image.webp({ quality: 82, effort: 2 }).toBuffer();

export interface Pixels {
  data: Buffer;
  raw: Raw;
}

/** The picture at the full size: upright, in sRGB, and parted from all its metadata. */
export async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await within(image, LONGEST_SIDE.full)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return { data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

export async function writeSizes(folder: string, { data, raw }: Pixels) {
  const full = await encode(sharp(data, { raw }));
  const isSmall = Math.max(raw.width, raw.height) <= LONGEST_SIDE.card;
  const card = isSmall ? full : await encode(within(sharp(data, { raw }), LONGEST_SIDE.card));
  await writeFile(path.join(folder, 'full'), full);
  await writeFile(path.join(folder, 'card'), card);
}

export const writeImageSizes = async ({ source, folder }: JobFiles) =>
  writeSizes(folder, await pixelsOf(openImage(source)));
