import { readFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata } from 'sharp';
import { readIndex } from './boxes';
import { differsFromSrgb, isHdr, srgbConverter, type ColourSpace } from './colour';
import { readColourSpace } from './heif-colour';
import { openImage, pixelsOf, unreadable, writeSizes, type Pixels } from './image-sizes';
import type { JobFiles } from './job';

const PNG_HEADER_BYTES = 33;

/** sharp reads a HEIC's header but has no HEVC decoder. This one turns the picture upright too. */
async function decodeHevc(buffer: Buffer, { pagePrimary = 0, hasAlpha }: Metadata) {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await (await decode.all({ buffer }))[pagePrimary].decode();
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return hasAlpha ? image : image.removeAlpha();
}

/** sharp takes a profile only from a file, so the pixels go through a PNG that holds it. */
async function fromProfile({ data, raw }: Pixels, profile: Buffer) {
  const png = await sharp(data, { raw }).png({ compressionLevel: 0 }).toBuffer();
  const content = Buffer.concat([Buffer.from('iCCPprofile\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - 4);
  chunk.writeUInt32BE(crc32(content), content.length + 4);
  const parts = [png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)];
  return pixelsOf(sharp(Buffer.concat(parts)));
}

function fromColourSpace({ data, raw }: Pixels, space: ColourSpace): Pixels {
  const convert = srgbConverter(space);
  for (let at = 0; at < data.length; at += raw.channels) {
    const colour = convert(data[at] / 255, data[at + 1] / 255, data[at + 2] / 255);
    for (let channel = 0; channel < 3; channel++) data[at + channel] = colour[channel] * 255 + 0.5;
  }
  return { data, raw };
}

async function decodeInSrgb(source: string) {
  const header = await openImage(source).metadata();
  const named = readColourSpace(await readIndex(source, 'meta'));
  // A profile says more than code points do, but cannot describe HDR.
  const profile = named && isHdr(named.transfer) ? undefined : header.icc;
  const pixels = await pixelsOf(
    header.compression === 'hevc'
      ? await decodeHevc(await readFile(source), header)
      : openImage(source, { ignoreIcc: true }),
  );
  if (profile) return fromProfile(pixels, profile);
  return named && differsFromSrgb(named) ? fromColourSpace(pixels, named) : pixels;
}

/** HEIC and AVIF, which share their container. */
export const writeHeifSizes = async ({ source, folder }: JobFiles) =>
  writeSizes(folder, await decodeInSrgb(source).catch(unreadable));
