import { uploadedMedia } from '@callboard/contract';
import * as z from 'zod';
import { tooFast } from '../http/errors';
import type { Routes } from '../http/routes';
import { countUnusedUploads, mayServe } from './access';
import { allowTransfers, receiveUpload, sendMedia } from './transfer';

const MAX_UNUSED_UPLOADS = 100;

export const mediaRoutes: Routes = async (app, { context }) => {
  await allowTransfers(app, context);
  const schema = {
    description: 'Takes one file, in the multipart field `file`.',
    response: { 201: uploadedMedia },
  };

  app.post('/media', { schema }, async (request, reply) => {
    if ((await countUnusedUploads(context.db, request.recruiterId)) >= MAX_UNUSED_UPLOADS) {
      throw tooFast('You have uploaded too many files today. Try again tomorrow.');
    }
    return reply.code(201).send(await receiveUpload(context, reply, ['image', 'document']));
  });

  app.post('/artist-app/media', { schema, config: { access: 'artist-app' } }, async (_, reply) =>
    reply.code(201).send(await receiveUpload(context, reply, ['image', 'reel'])),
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
    ({ params, query }, reply) =>
      sendMedia(reply, params.name, (path) => mayServe(context.db, path, query.artist)),
  );
};
