import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { packageFile } from '../paths';
import type { Settings } from '../settings';
import type { ApiClient } from './client';
import { mediaDir } from '../media/files';

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const aJpeg = () => picture().jpeg().toBuffer();

export const A_PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export function asForm(content: Buffer | string, name = 'logo.jpg', field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([new Uint8Array(Buffer.from(content))], { type: 'image/jpeg' }), name);
  return form;
}

/** Uploads a file, by default a JPEG, and returns `{path, url}`. */
export async function upload(client: ApiClient, route: string, content?: Buffer) {
  const reply = await client.post(route, asForm(content ?? (await aJpeg())));
  if (reply.status !== 201) throw new Error(reply.body.message);
  return reply.body;
}

export async function storedFiles(settings: Settings) {
  const entries = await readdir(mediaDir(settings), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;

export const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

export const sampleFile = (name: string) =>
  readFile(packageFile(`apps/api/src/testing/samples/${name}`));

/** The colours of the samples' quarters, in reading order, and after a quarter turn clockwise. */
export const QUARTERS = [
  [200, 40, 40],
  [40, 160, 60],
  [50, 70, 200],
  [224, 172, 140],
];
export const TURNED_QUARTERS = [2, 0, 3, 1].map((place) => QUARTERS[place]);

export const quarters = (width = 128, height = 64) =>
  sharp(Buffer.from(QUARTERS.flat()), { raw: { width: 2, height: 2, channels: 3 } }).resize(
    width,
    height,
    { kernel: 'nearest', fit: 'fill' },
  );

/** By how much, of 255, the middles of an image's quarters differ from these colours at most. */
export async function colourError(image: Buffer, colours = QUARTERS) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const errors = colours.flatMap((colour, place) => {
    const left = Math.floor(info.width * (place % 2 ? 0.75 : 0.25));
    const top = Math.floor(info.height * (place > 1 ? 0.75 : 0.25));
    const at = (top * info.width + left) * info.channels;
    return colour.map((value, channel) => Math.abs(data[at + channel] - value));
  });
  return Math.max(...errors);
}
