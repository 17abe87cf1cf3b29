import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { uploadedMedia } from '@callboard/contract';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Core } from '../core';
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

/** Saves the upload and returns a digest of its content. */
async function receiveFile(request: FastifyRequest, largest: MediaKind, target: string) {
  const limits = { fileSize: MAX_BYTES[largest], files: 1, fields: 10, fieldSize: 1000 };
  const hash = createHash('sha256');
  let field: string | undefined;
  try {
    for await (const { file, fieldname } of request.files({ limits })) {
      field = fieldname;
      await pipeline(
        file.on('data', (chunk: Buffer) => hash.update(chunk)),
        createWriteStream(target),
      );
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw overByteLimit(largest);
    }
    // A full or broken disk is our fault; a body that cannot be parsed is the caller's.
    throw error instanceof Error && 'syscall' in error ? error : invalid({ file: ONE_FILE });
  }
  if (field !== 'file') throw invalid({ file: ONE_FILE });
  return hash.digest('hex');
}

async function upload(core: Core, request: FastifyRequest, accepted: MediaKind[]) {
  const folder = await mkdtemp(join(tmpdir(), 'callboard-upload-'));
  const file = join(folder, 'file');
  try {
    // The digest tells a repeated upload from another file under the same Idempotency-Key.
    request.body = await receiveFile(request, accepted.includes('reel') ? 'reel' : 'image', file);
    const stored = await storeMedia(core, callerOf(request), file, accepted);
    const path = await createOnce(core.db, request, async () => stored);
    if (path !== stored) await discardMedia(core, [stored]);
    return { path, url: mediaUrl(request, path) };
  } catch (error) {
    if (!(error instanceof MediaRefusal)) throw error;
    throw error.isTooLarge ? tooLarge(error.message) : invalid({ file: error.message });
  } finally {
    await rm(folder, { recursive: true, force: true });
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
