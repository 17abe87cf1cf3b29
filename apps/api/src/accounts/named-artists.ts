import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { queryRows, type Db } from '../db/database';
import type { CardQuota } from './card-quota';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Its body names artists, but it neither shows their cards nor makes a record that would. */
    showsNoCards?: boolean;
  }
}

interface Naming {
  artistId?: string;
  artistIds?: string[];
}

/**
 * A record shows its artist's card from then on. So every body that names an artist of whom the
 * account has no record yet spends a card, or guessed ids would be a way round the quota.
 */
export function chargeNamedArtists(app: FastifyInstance, db: Db, quota: CardQuota) {
  async function charge({ recruiterId, body }: FastifyRequest) {
    const named: Naming = Object(body);
    const artistIds = [named.artistId ?? [], named.artistIds ?? []].flat();
    if (artistIds.length === 0) return;
    const isOwn = sql`artist_id = artists.id and recruiter_id = ${recruiterId}`;
    const [{ strangers }] = await queryRows<{ strangers: number }>(
      db,
      sql`select count(*) as strangers from artists
          where id = any(${sql.param(artistIds)}) and visible
            and not exists (select from candidates where ${isOwn})
            and not exists (select from threads where ${isOwn})`,
    );
    if (strangers > 0) await quota.spend(recruiterId, strangers);
  }
  app.addHook('onRoute', (route) => {
    if (!route.schema?.body || route.config?.access || route.config?.showsNoCards) return;
    route.preHandler = [route.preHandler ?? [], charge].flat();
  });
}
