import path from 'node:path';
import type { ErrorBody } from '@callboard/contract';
import compress from '@fastify/compress';
import staticFiles from '@fastify/static';
import type { FastifyError, FastifyReply } from 'fastify';
import * as z from 'zod';
import { errorBody } from '../../http/error-handler';
import type { Routes } from '../../http/routes';
import { REVIEW_PAGE_DIR } from '../../paths';
import { readReview } from '../review';
import { assets } from './assets';
import { refusalDocument, reviewDocument } from './document';

const sendPage = async (reply: FastifyReply, page: ReturnType<typeof reviewDocument>) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', assets().policy)
    .send(String(await page));

/** The reviewer's page is drawn here, since the app's script alone would take seconds on a slow phone. */
export const reviewPage: Routes = async (app, { context }) => {
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(staticFiles, {
    root: path.join(REVIEW_PAGE_DIR, 'fonts'),
    serve: false,
    maxAge: '1y',
    immutable: true,
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { message }: ErrorBody = JSON.parse(errorBody(error, request, reply));
    const heading = reply.statusCode === 404 ? 'Nothing to review here' : 'This page did not open';
    return sendPage(reply, refusalDocument(heading, message));
  });

  app.get(
    '/review/fonts/:name',
    {
      config: { access: 'public' },
      schema: { hide: true, params: z.object({ name: z.string().regex(/^[\w-]+\.woff2$/) }) },
    },
    ({ params }, reply) => reply.sendFile(params.name),
  );

  app.get(
    '/review/:token',
    {
      config: { access: 'reviewer' },
      schema: { hide: true, querystring: z.object({ preview: z.unknown().optional() }) },
    },
    async (request, reply) => {
      const review = await readReview(context, request, '');
      return sendPage(reply, reviewDocument(review, request.query.preview !== undefined));
    },
  );
};
