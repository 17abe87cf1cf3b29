import { MAX_BULK_ARTISTS } from '@callboard/contract';
import type { FastifyInstance } from 'fastify';
import type { Core } from '../core';
import { throttle } from './throttle';

const longestListIn = (body: unknown) =>
  Math.max(
    1,
    ...Object.values(Object(body)).map((each) => (Array.isArray(each) ? each.length : 0)),
  );

/** One request can write to a hundred artists, so bulk routes are also limited by their artists. */
export function limitBulkRoutes(app: FastifyInstance, { db, settings }: Core) {
  const max = Math.max(MAX_BULK_ARTISTS, 2 * settings.rateLimitPerMinute);
  const refusal = `Bulk actions can reach ${max.toLocaleString('en')} artists a minute.`;
  const artists = throttle('bulk', max, 1, refusal);
  app.addHook('onRoute', (route) => {
    if (!route.url.endsWith('/bulk') && !route.config?.isBulk) return;
    route.preHandler = [route.preHandler ?? []].flat();
    route.preHandler.push(({ recruiterId, body }) =>
      artists.attempt(db, recruiterId, longestListIn(body)),
    );
  });
}
