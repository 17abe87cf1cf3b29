import { fileTypeFromFile } from 'file-type';

export type MediaKind = 'image' | 'reel';

const MEGABYTE = 1024 * 1024;
export const MAX_BYTES = { image: 25 * MEGABYTE, reel: 500 * MEGABYTE };
export const STORED_EXTENSION = { image: 'webp', reel: 'mp4' };

const EXTENSIONS = {
  image: ['jpg', 'png', 'apng', 'webp', 'gif', 'avif', 'tif'],
  reel: ['mp4', 'm4v'],
};
const ADVICE = { image: 'a JPEG, PNG or WebP image', reel: 'an MP4 video' };

/** A file that cannot be stored, with the reason in words fit to show. */
export class MediaRefusal extends Error {
  constructor(
    message: string,
    readonly isTooLarge = false,
  ) {
    super(message);
  }
}

export const overByteLimit = (kind: MediaKind) =>
  new MediaRefusal(`This ${kind} is larger than ${MAX_BYTES[kind] / MEGABYTE} MB.`, true);

/** Judges a file by its content, since a name or a declared type can say anything. */
export async function identify(file: string, accepted: readonly MediaKind[]) {
  const format = await fileTypeFromFile(file);
  const kind = accepted.find((candidate) => EXTENSIONS[candidate].includes(format?.ext ?? ''));
  if (kind) return kind;
  const problem = format
    ? `${format.ext.toUpperCase()} files are not supported here.`
    : 'This kind of file is not supported.';
  throw new MediaRefusal(`${problem} Use ${accepted.map((one) => ADVICE[one]).join(', or ')}.`);
}
