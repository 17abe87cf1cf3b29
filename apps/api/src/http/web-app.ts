import path from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../paths';
import { notFound } from './errors';

const API_OR_ASSET = /^\/(api|_expo|assets)(\/|\?|$)/;
const HASHED_FOLDERS = ['_expo', 'assets'].map((name) => path.join(WEB_APP_DIR, name, path.sep));

/** Serves the app's web build. Every path that is neither a file nor the API's is the app's. */
export async function serveWebApp(app: FastifyInstance) {
  await app.register(staticFiles, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const hashed = HASHED_FOLDERS.some((folder) => file.startsWith(folder));
      response.setHeader(
        'cache-control',
        hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !API_OR_ASSET.test(request.url);
    if (!isPage) throw notFound('There is no such route.');
    return reply.sendFile('index.html');
  });
}
