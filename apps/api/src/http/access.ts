import rateLimit from '@fastify/rate-limit';
import type {
  FastifyError,
  FastifyInstance,
  FastifyRequest,
  onSendAsyncHookHandler,
} from 'fastify';
import type { Core } from '../core';
import { artistKeyChecker } from './artist-key';
import { limitBulkRoutes } from './bulk-limit';
import { errorBody } from './error-handler';
import { tooFast, unauthorized } from './errors';
import { clientAddress } from './throttle';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Without this, a route needs a signed-in recruiter. `sign-in` is public but rate limited. */
    access?: 'public' | 'sign-in' | 'artist-app' | 'reviewer';
    /** One page shows many files, so they are counted apart, against a higher limit. */
    isFile?: boolean;
    /** For a route that only reads: it runs while a known session is checked, and replies after. */
    startsEarly?: boolean;
    /** Limited by its number of artists, as every route that ends in /bulk is. */
    isBulk?: boolean;
  }
  interface FastifyRequest {
    /** Empty on routes that need no recruiter. */
    recruiterId: string;
    /** On a reviewer's route: the live link that its `:token` names. */
    reviewLinkId: string;
    /** On a route that started early: why its reply must not be sent, if anything. */
    refusal?: Promise<FastifyError | undefined>;
  }
}

export const ARTIST_APP = 'artist-app';

/** Who owns an upload or an idempotency key. */
export const callerOf = (request: FastifyRequest) =>
  request.recruiterId || request.reviewLinkId || ARTIST_APP;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthorized();
  return token;
}

const awaitSessionCheck: onSendAsyncHookHandler = async (request, reply, payload) => {
  const refusal = await request.refusal;
  return refusal ? errorBody(refusal, request, reply) : payload;
};

interface SessionReader {
  check(token: string): Promise<string>;
  lastHolderOf(token: string): string | undefined;
}

interface Callers {
  sessions: SessionReader;
  /** The id of the live review link with this token, or a 404. */
  findReviewLink(token: string): Promise<string>;
}

const FILES_PER_REQUEST = 10;

export async function guardRoutes(app: FastifyInstance, core: Core, callers: Callers) {
  const { sessions, findReviewLink } = callers;
  await app.register(rateLimit, { global: false });
  const [countRequest, countFile] = [1, FILES_PER_REQUEST].map((share) =>
    app.createRateLimit({
      max: core.settings.rateLimitPerMinute * share,
      timeWindow: 60_000,
      keyGenerator: (request) => request.recruiterId || clientAddress(request),
    }),
  );
  const checkArtistKey = artistKeyChecker(core);
  limitBulkRoutes(app, core);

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
  app.decorateRequest('reviewLinkId', '');
  app.decorateRequest('refusal');
  app.addHook('onRoute', (route) => {
    if (route.config?.startsEarly) route.onSend = [awaitSessionCheck, route.onSend ?? []].flat();
  });
  app.addHook('onRequest', async (request, reply) => {
    const { access, isFile } = request.routeOptions.config;
    if (access === 'public') return;
    if (access === 'artist-app') {
      return checkArtistKey(clientAddress(request), () => bearerToken(request));
    }
    if (!access) request.recruiterId = await identify(request);
    const rate = await (isFile ? countFile : countRequest)(request);
    if (!rate.isAllowed && rate.isExceeded) {
      reply.header('retry-after', rate.ttlInSeconds);
      throw tooFast('Too many requests. Wait a minute, then try again.');
    }
    if (access === 'reviewer') {
      reply.header('x-robots-tag', 'noindex, nofollow, noarchive');
      request.reviewLinkId = await findReviewLink((request.params as { token: string }).token);
    }
  });
}
