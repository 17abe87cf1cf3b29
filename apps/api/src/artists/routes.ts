import { acknowledged, artistProfile, geo, idParams, OK, queryNumber } from '@callboard/contract';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import type { CardQuota } from '../accounts/card-quota';
import { findProfile } from '../accounts/profile';
import { artists } from '../db/schema';
import { invalid, notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { tidyMedia } from '../media/sweep';
import { batchRoute } from './batch-route';
import { readProfile } from './profile';

const originQuery = z.object({
  lat: queryNumber(geo.shape.lat.optional()),
  lng: queryNumber(geo.shape.lng.optional()),
});

export const artistRoutes: Routes<{
  search: { catchUp(): Promise<void> };
  cardQuota: CardQuota;
}> = async (app, { context }) => {
  const { db } = context;
  const config = { access: 'artist-app' } as const;
  const settle = () => Promise.all([context.search.catchUp(), tidyMedia(context)]);

  async function originOf(recruiterId: string, { lat, lng }: z.output<typeof originQuery>) {
    if (lat !== undefined && lng !== undefined) return { lat, lng };
    if (lat === lng) return findProfile(db, recruiterId);
    throw invalid({ [lat === undefined ? 'lat' : 'lng']: 'Give both lat and lng, or neither.' });
  }

  app.get(
    '/artists/:id',
    { schema: { params: idParams, querystring: originQuery, response: { 200: artistProfile } } },
    async (request) => {
      const origin = await originOf(request.recruiterId, request.query);
      const profile = await readProfile(context, request, request.params.id, origin);
      await context.cardQuota.spend(request.recruiterId, 1);
      return profile;
    },
  );

  await app.register(batchRoute, { context: { ...context, settle } });

  app.delete(
    '/artist-app/artists/:id',
    { config, schema: { params: idParams, response: { 200: acknowledged } } },
    async ({ params }) => {
      const deleted = await db
        .delete(artists)
        .where(eq(artists.id, params.id))
        .returning({ id: artists.id });
      if (deleted.length === 0) throw notFound('There is no such artist.');
      await settle();
      return OK;
    },
  );
};
