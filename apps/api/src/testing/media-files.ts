import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { Settings } from '../settings';
import type { ApiClient } from './client';
import { mediaDir } from '../media/files';

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const aJpeg = () => picture().jpeg().toBuffer();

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

/** An MP4 box. A number is written as four bytes. */
export function box(type: string, ...parts: (Buffer | string | number)[]): Buffer {
  const toBytes = (part: Buffer | string | number) =>
    typeof part === 'number'
      ? Buffer.from(part.toString(16).padStart(8, '0'), 'hex')
      : Buffer.from(typeof part === 'string' ? Buffer.from(part, 'latin1') : part);
  const body = Buffer.concat([type, ...parts].map(toBytes));
  return Buffer.concat([toBytes(body.length + 4), body]);
}
