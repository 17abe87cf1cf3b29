import { MAX_SIDES_MB } from '@callboard/contract';
import { fileTypeFromFile } from 'file-type';

const MEGABYTE = 1024 * 1024;

/** `accepts` holds the names that the file-type library gives. */
export const KINDS = {
  image: {
    accepts: 'jpg png apng webp gif avif heic tif'.split(' '),
    advice: 'a JPEG, HEIC, PNG or WebP image',
    maxBytes: 80 * MEGABYTE,
    storedAs: 'webp',
  },
  reel: {
    accepts: 'mp4 m4v mov 3gp 3g2 f4v webm mkv avi mpg mts asf flv ogv mxf'.split(' '),
    advice: 'an MP4, MOV or WebM video',
    maxBytes: 500 * MEGABYTE,
    storedAs: 'mp4',
  },
  document: {
    accepts: ['pdf'],
    advice: 'a PDF',
    maxBytes: MAX_SIDES_MB * MEGABYTE,
    storedAs: 'pdf',
  },
};
export type MediaKind = keyof typeof KINDS;

/** A file that cannot be stored, with the reason in words fit to show. */
export class MediaRefusal extends Error {
  constructor(
    message: string,
    readonly reason: 'unusable' | 'tooLarge' | 'busy' = 'unusable',
  ) {
    super(message);
  }
}

export const overByteLimit = (kind: MediaKind) =>
  new MediaRefusal(
    `This ${kind} is larger than ${KINDS[kind].maxBytes / MEGABYTE} MB.`,
    'tooLarge',
  );

export const damaged = (what: 'image' | 'video') =>
  new MediaRefusal(`This ${what} is damaged or cut short, and cannot be read.`);

/** Judges a file by its content, since a name or a declared type can say anything. */
export async function identify(file: string, accepted: readonly MediaKind[]) {
  const format = await fileTypeFromFile(file);
  const kind = accepted.find((candidate) => KINDS[candidate].accepts.includes(format?.ext ?? ''));
  if (kind) return kind;
  const problem = format
    ? `${format.ext.toUpperCase()} files are not supported here.`
    : 'This kind of file is not supported.';
  const advice = accepted.map((one) => KINDS[one].advice).join(', or ');
  throw new MediaRefusal(`${problem} Use ${advice}.`);
}

/** Whether a stored file is of this kind. */
export const isKind = (mediaPath: string, kind: MediaKind) =>
  mediaPath.endsWith(`.${KINDS[kind].storedAs}`);
