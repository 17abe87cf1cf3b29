import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import type { Worker } from 'node:worker_threads';
import { Mutex } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ARTIST_APP } from '../http/access';
import { HttpError, invalid, UNREADABLE } from '../http/errors';
import type { Routes } from '../http/routes';
import { startWorker } from '../workers';
import { batchInput, checkBatch } from './batch';
import type { Verdict } from './batch.worker';
import type { ArtistInput } from './input';
import { ArtistRefusal, writeArtists } from './write';

const MAX_BATCH_BYTES = 16 * 1024 * 1024;
/** Checking this much takes a few milliseconds. More goes to a thread. */
const MAX_INLINE_BYTES = 64 * 1024;
const IDLE_THREAD_MS = 10_000;

const oneAtATime = new Mutex();
let thread: Worker | undefined;
let idle: NodeJS.Timeout | undefined;

function stopThread() {
  void thread?.terminate();
  thread = undefined;
}

async function checkInThread(bytes: Buffer) {
  clearTimeout(idle);
  thread ??= startWorker('artists/batch');
  thread.postMessage(bytes);
  const [verdict]: Verdict[] = await once(thread, 'message').catch((error) => {
    stopThread();
    throw error;
  });
  thread.unref();
  idle = setTimeout(stopThread, IDLE_THREAD_MS).unref();
  if (Array.isArray(verdict)) return verdict;
  throw new HttpError(verdict.status, verdict.code, verdict.message, verdict.fields);
}

async function readBatch(_request: FastifyRequest, bytes: Buffer) {
  const isSmall = bytes.length <= MAX_INLINE_BYTES;
  const clean = isSmall
    ? checkBatch(bytes)
    : await oneAtATime.runExclusive(() => checkInThread(bytes));
  const artists: ArtistInput[] = [];
  for (const json of clean) {
    artists.push(JSON.parse(json));
    if (!isSmall) await setImmediate();
  }
  return { artists };
}

/** The one route whose body is too large to parse and check on the event loop. */
export const batchRoute: Routes<{ settle(): Promise<unknown> }> = async (app, { context }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, readBatch);

  app.put(
    '/artist-app/artists',
    {
      config: { access: 'artist-app', checksOwnBody: true },
      bodyLimit: MAX_BATCH_BYTES,
      schema: { body: batchInput, response: { 200: z.object({ count: z.int() }) } },
      validatorCompiler: () => (value) => (value ? { value } : { error: invalid(UNREADABLE) }),
    },
    async ({ body }) => {
      const count = await context.db
        .transaction((tx) => writeArtists(tx, ARTIST_APP, body.artists, context.now()))
        .catch((error: unknown) => {
          if (!(error instanceof ArtistRefusal)) throw error;
          throw invalid({ [`artists.${error.index}.${error.field}`]: error.message });
        });
      await context.settle();
      return { count };
    },
  );
};
