import sharp, { type Sharp } from 'sharp';
import type { StoredFile } from './files';
import { MediaRefusal } from './formats';

const MAX_MEGAPIXELS = 65;
const LONGEST_SIDE = { full: 2048, card: 640 };

// Every input is read once, so the cache would only hold memory and open files.
sharp.cache(false);

const within = (image: Sharp, side: number) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

const encode = (image: Sharp) => image.webp({ quality: 82, effort: 2 }).toBuffer();

function unreadable(): never {
  throw new MediaRefusal('This image is damaged and cannot be read.');
}

/** Both sizes, upright and re-encoded from the pixels alone, so that no metadata survives. */
export async function prepareImage(source: string): Promise<StoredFile[]> {
  const image = sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new MediaRefusal(`This image has more than ${MAX_MEGAPIXELS} megapixels.`, true);
  }
  const { data, info } = await within(image, LONGEST_SIDE.full)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const full = await encode(sharp(data, { raw }));
  const isSmall = Math.max(raw.width, raw.height) <= LONGEST_SIDE.card;
  const card = isSmall ? full : await encode(within(sharp(data, { raw }), LONGEST_SIDE.card));
  return [
    { size: 'full', content: () => full },
    { size: 'card', content: () => card },
  ];
}
