import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Core } from '../core';
import { callerOf } from '../http/access';
import { HttpError, invalid, notFound, tooLarge } from '../http/errors';
import { createOnce } from '../http/idempotency';
import { inScratchFolder, mediaDir, shelfPath } from './files';
import { isKind, KINDS, MediaRefusal, overByteLimit, type MediaKind } from './formats';
import { storeMedia } from './store';
import { discardMedia } from './sweep';
import { mediaUrl, parseFileName } from './urls';

const ONE_FILE = 'Send one file, in the multipart field "file".';

const AS_HTTP_ERROR: Record<MediaRefusal['reason'], (message: string) => HttpError> = {
  unusable: (message) => invalid({ file: message }),
  tooLarge,
  busy: (message) => new HttpError(503, 'unavailable', message),
};

/** Lets the routes of this plugin call `receiveUpload` and `sendMedia`. */
export async function allowTransfers(app: FastifyInstance, { settings }: Core) {
  const root = mediaDir(settings);
  await mkdir(root, { recursive: true, mode: 0o700 });
  await app.register(multipart);
  await app.register(staticFiles, { root, serve: false, cacheControl: false });
}

/** Saves the upload and returns a digest of its content. */
async function receiveFile(request: FastifyRequest, accepted: MediaKind[], target: string) {
  const largest = accepted.reduce((a, b) => (KINDS[b].maxBytes > KINDS[a].maxBytes ? b : a));
  const limits = { fileSize: KINDS[largest].maxBytes, files: 1, fields: 10, fieldSize: 1000 };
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

/** Stores the request's one file, and returns the reply's body once the file is ready. */
export async function receiveUpload(core: Core, reply: FastifyReply, accepted: MediaKind[]) {
  const { request } = reply;
  const caller = new AbortController();
  reply.raw.once('close', () => caller.abort(new MediaRefusal('The upload was abandoned.')));
  try {
    const stored = await inScratchFolder(async (folder) => {
      const source = join(folder, 'file');
      // The digest tells a repeated upload from another file under the same Idempotency-Key.
      request.body = await receiveFile(request, accepted, source);
      const upload = { source, uploader: callerOf(request), signal: caller.signal };
      return storeMedia(core, upload, accepted);
    });
    const path = await createOnce(core.db, request, async () => stored.path);
    if (path !== stored.path) await discardMedia(core, [stored.path]);
    return { path, url: mediaUrl(request, path), durationSec: stored.durationSec };
  } catch (error) {
    throw error instanceof MediaRefusal ? AS_HTTP_ERROR[error.reason](error.message) : error;
  }
}

/** Sends the stored file of this name, with Range support, if `mayServe` allows its media path. */
export async function sendMedia(
  reply: FastifyReply,
  name: string,
  mayServe: (path: string) => Promise<boolean>,
  cacheControl = 'private, max-age=86400',
) {
  const file = parseFileName(name);
  if (!file || !(await mayServe(file.path))) throw notFound('This file is no longer available.');
  // A document is stored as it came, so it never opens as one of this site's pages.
  if (isKind(file.path, 'document')) reply.header('content-disposition', 'attachment');
  return reply.header('cache-control', cacheControl).sendFile(shelfPath(file.path, file.size));
}
