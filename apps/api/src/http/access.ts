import { timingSafeEqual } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import type {
  FastifyError,
  FastifyInstance,
  FastifyRequest,
  onSendAsyncHookHandler,
} from 'fastify';
import type { Core } from '../core';
import { digest } from './digest';
import { errorBody } from './error-handler';
import { notFound, tooFast, unauthorized } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Without this, a route needs a signed-in recruiter. `sign-in` is public but rate limited. */
    access?: 'public' | 'sign-in' | 'artist-app';
    /** For a route that only reads: it runs while a known session is checked, and replies after. */
    startsEarly?: boolean;
  }
  interface FastifyRequest {
    /** Empty on routes that need no recruiter. */
    recruiterId: string;
    /** On a route that started early: why its reply must not be sent, if anything. */
    refusal?: Promise<FastifyError | undefined>;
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

const awaitSessionCheck: onSendAsyncHookHandler = async (request, reply, payload) => {
  const refusal = await request.refusal;
  return refusal ? errorBody(refusal, request, reply) : payload;
};

interface SessionReader {
  check(token: string): Promise<string>;
  lastHolderOf(token: string): string | undefined;
}

export async function guardRoutes(
  app: FastifyInstance,
  { settings }: Core,
  sessions: SessionReader,
) {
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: settings.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.recruiterId || request.ip,
  });

  async function identify(request: FastifyRequest) {
    const token = bearerToken(request);
    const checking = sessions.check(token);
    const holder = request.routeOptions.config.startsEarly && sessions.lastHolderOf(token);
    if (!holder) return checking;
    request.refusal = checking.then(
      () => undefined,
      (error: FastifyError) => error,
    );
    return holder;
  }

  app.decorateRequest('recruiterId', '');
  app.decorateRequest('refusal');
  app.addHook('onRoute', (route) => {
    if (route.config?.startsEarly) route.onSend = [awaitSessionCheck, route.onSend ?? []].flat();
  });
  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    if (access === 'artist-app') return checkArtistKey(request, settings.artistApiKey);
    if (!access) request.recruiterId = await identify(request);
    const rate = await countRequest(request);
    if (!rate.isAllowed && rate.isExceeded) {
      reply.header('retry-after', rate.ttlInSeconds);
      throw tooFast('Too many requests. Wait a minute, then try again.');
    }
  });
}
