import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { uploadedMedia } from '@callboard/contract';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import type { FastifyError, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Core } from '../context';
import { callerOf } from '../http/access';
import { invalid, notFound, tooFast, tooLarge } from '../http/errors';
import { createOnce } from '../http/idempotency';
import type { Routes } from '../http/routes';
import { countUnusedUploads, mayServe } from './access';
import { mediaDir, shelfPath } from './files';
import { MAX_BYTES, MediaRefusal, overByteLimit, type MediaKind } from './formats';
import { storeMedia } from './store';
import { discardMedia } from './sweep';
import { mediaUrl } from './urls';

const MAX_UNUSED_LOGOS = 100;
const FILE_NAME = /^(card-)?([\da-f]{32}\.\w+)$/;
const ONE_FILE = 'Send one file, in the multipart field "file".';

async function receiveFile(request: FastifyRequest, largest: MediaKind) {
  const limits = { fileSize: MAX_BYTES[largest], files: 1, fields: 10, fieldSize: 1000 };
  const { files } = await request.saveRequestFiles({ limits }).catch((error: FastifyError) => {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw overByteLimit(largest);
    // A full or broken disk is our fault; a body that cannot be parsed is the caller's.
    throw 'syscall' in error ? error : invalid({ file: ONE_FILE });
  });
  if (files.at(0)?.fieldname !== 'file') throw invalid({ file: ONE_FILE });
  return files[0].filepath;
}

async function fileDigest(file: string) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

async function upload(core: Core, request: FastifyRequest, accepted: MediaKind[]) {
  try {
    const file = await receiveFile(request, accepted.includes('reel') ? 'reel' : 'image');
    // This is what tells a repeated upload from another file under the same Idempotency-Key.
    request.body = await fileDigest(file);
    const stored = await storeMedia(core, callerOf(request), file, accepted);
    const path = await createOnce(core.db, request, async () => stored);
    if (path !== stored) await discardMedia(core, [stored]);
    return { path, url: mediaUrl(request, path) };
  } catch (error) {
    if (!(error instanceof MediaRefusal)) throw error;
    throw error.isTooLarge ? tooLarge(error.message) : invalid({ file: error.message });
  }
}

export const mediaRoutes: Routes = async (app, { context }) => {
  const root = mediaDir(context.settings);
  await mkdir(root, { recursive: true, mode: 0o700 });
  await app.register(multipart);
  await app.register(staticFiles, { root, serve: false, cacheControl: false });
  const schema = {
    description: 'Takes one file, in the multipart field `file`.',
    response: { 201: uploadedMedia },
  };

  app.post('/media', { schema }, async (request, reply) => {
    if ((await countUnusedUploads(context.db, request.recruiterId)) >= MAX_UNUSED_LOGOS) {
      throw tooFast('You have uploaded too many images today. Try again tomorrow.');
    }
    return reply.code(201).send(await upload(context, request, ['image']));
  });

  app.post(
    '/artist-app/media',
    { schema, config: { access: 'artist-app' } },
    async (request, reply) =>
      reply.code(201).send(await upload(context, request, ['image', 'reel'])),
  );

  app.get(
    '/media/:name',
    {
      config: { access: 'public' },
      schema: {
        description: 'A WebP image, or an MP4 reel with Range support.',
        params: z.object({ name: z.string() }),
        querystring: z.object({ artist: z.string().optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const [, card, path] = FILE_NAME.exec(params.name) ?? [];
      if (!path || !(await mayServe(context.db, path, query.artist))) {
        throw notFound('This file is no longer available.');
      }
      return reply
        .header('cache-control', 'private, max-age=86400')
        .sendFile(shelfPath(path, card ? 'card' : 'full'));
    },
  );
};
