import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

export async function setBrowserPolicy(app: FastifyInstance) {
  // Fastify's plugin for helmet would build this anew for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // A logo is previewed and read from the picker's blob before it is uploaded.
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  // Sessions are bearer tokens, never cookies, so another origin gains nothing by asking.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 86_400,
  });
}
