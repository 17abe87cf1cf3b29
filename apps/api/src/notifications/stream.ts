import { STREAM_EVENTS } from '@callboard/contract';
import { fastifySSE } from '@fastify/sse';
import * as z from 'zod';
import { bearerToken } from '../http/access';
import { digest } from '../http/digest';
import { tooFast } from '../http/errors';
import type { Routes } from '../http/routes';
import { startPushService, type Device } from './push';

const HEARTBEAT_MS = 15_000;
const MAX_STREAMS = 20;
/** A client that has stopped reading is dropped. It loses nothing, since it can resume. */
const MAX_UNSENT_BYTES = 256 * 1024;

const schema = {
  description:
    'Server-sent events. `push` carries a Notification; `refresh` names the `subjects` that changed, with their `ids` when they are few. ' +
    'Send the last id seen as `Last-Event-ID` to get the pushes missed since.',
  response: { 200: { content: { 'text/event-stream': { schema: z.string() } } } },
};

export const streamRoutes: Routes = async (app, { context }) => {
  await app.register(fastifySSE, { heartbeatInterval: HEARTBEAT_MS });
  const push = await startPushService(context);
  app.addHook('preClose', () => push.stop());

  app.get(
    '/me/events',
    { schema, sse: 'manual', exposeHeadRoute: false },
    async (request, { sse, raw }) => {
      if (raw.destroyed) return;
      if (push.countDevices(request.recruiterId) >= MAX_STREAMS) {
        throw tooFast(`An account can have ${MAX_STREAMS} apps open at once. Close one first.`);
      }
      function send(event: string, position: number, data: object) {
        if (raw.writableLength > MAX_UNSENT_BYTES) raw.destroy();
        else sse.send({ id: String(position), event, data }).catch(() => sse.close());
      }
      const device: Device = {
        recruiterId: request.recruiterId,
        sessionHash: digest(bearerToken(request)),
        position: /^\d{1,15}$/.test(sse.lastEventId ?? '') ? Number(sse.lastEventId) : undefined,
        onReceive: (notification, position) => send(STREAM_EVENTS.push, position, notification),
        onRefresh: (refresh, position) => send(STREAM_EVENTS.refresh, position, refresh),
        onEnd() {
          if (sse.isConnected) sse.sendHeaders();
          sse.close();
        },
      };
      const closed = new Promise<void>((resolve) => sse.onClose(resolve));
      try {
        await push.register(device);
        await closed;
      } finally {
        push.unregister(device);
      }
    },
  );
};
