import { timingSafeEqual } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sessionReader } from '../accounts/sessions';
import type { Core } from '../context';
import { digest } from './digest';
import { notFound, tooFast, unauthorized } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Without this, a route needs a signed-in recruiter. `sign-in` is public but rate limited. */
    access?: 'public' | 'sign-in' | 'artist-app';
  }
  interface FastifyRequest {
    /** Empty on routes that need no recruiter. */
    recruiterId: string;
  }
}

export const ARTIST_APP = 'artist-app';

/** Who owns an upload or an idempotency key. */
export const callerOf = (request: FastifyRequest) => request.recruiterId || ARTIST_APP;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthorized();
  return token;
}

function checkArtistKey(request: FastifyRequest, key: string | undefined) {
  if (!key) throw notFound('The artist routes are off. Set ARTIST_API_KEY to turn them on.');
  if (!timingSafeEqual(Buffer.from(digest(bearerToken(request))), Buffer.from(digest(key)))) {
    throw unauthorized('The artist API key is wrong.');
  }
}

export async function guardRoutes(app: FastifyInstance, { db, settings }: Core) {
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: settings.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.recruiterId || request.ip,
  });
  const readSession = sessionReader(db);

  app.decorateRequest('recruiterId', '');
  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    if (access === 'artist-app') return checkArtistKey(request, settings.artistApiKey);
    if (!access) request.recruiterId = await readSession(bearerToken(request));
    const rate = await countRequest(request);
    if (!rate.isAllowed && rate.isExceeded) {
      reply.header('retry-after', rate.ttlInSeconds);
      throw tooFast('Too many requests. Wait a minute, then try again.');
    }
  });
}
