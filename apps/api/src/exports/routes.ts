import { calendarLink, currentCalendarLink, exportQuery } from '@callboard/contract';
import * as z from 'zod';
import { createOnce } from '../http/idempotency';
import { publicLink } from '../http/public-link';
import type { Routes } from '../http/routes';
import type { Site } from '../media/urls';
import { calendarFeed, newCalendarToken, readCalendarToken, setCalendarToken } from './calendar';
import { pipelineCsv } from './pipeline-csv';

const streamOf = (type: string) => ({
  200: { content: { [type]: { schema: z.unknown().meta({ type: 'string' }) } } },
});

export const exportRoutes: Routes = async (app, { context }) => {
  const { db, settings } = context;
  const feedUrl = (site: Site, token: string) =>
    publicLink(settings, site, `/api/calendar/${token}.ics`);

  app.get(
    '/pipeline/export.csv',
    { schema: { querystring: exportQuery, response: streamOf('text/csv') } },
    async (request, reply) => {
      const file = await pipelineCsv(context, request, request.query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="pipeline.csv"')
        .send(file);
    },
  );

  app.get(
    '/me/calendar-link',
    { schema: { response: { 200: currentCalendarLink } } },
    async (request) => {
      const token = await readCalendarToken(db, request.recruiterId);
      return { url: token && feedUrl(request, token) };
    },
  );

  app.post(
    '/me/calendar-link',
    { schema: { response: { 201: calendarLink } } },
    async (request, reply) => {
      const token = await createOnce(db, request, async (tx) => {
        const fresh = newCalendarToken();
        await setCalendarToken(tx, request.recruiterId, fresh);
        return fresh;
      });
      return reply.code(201).send({ url: feedUrl(request, token) });
    },
  );

  app.delete(
    '/me/calendar-link',
    { schema: { response: { 204: z.undefined() } } },
    async ({ recruiterId }, reply) => {
      await setCalendarToken(db, recruiterId, null);
      return reply.code(204).send();
    },
  );

  app.get(
    '/calendar/:token.ics',
    {
      config: { access: 'sign-in' },
      schema: { params: z.object({ token: z.string() }), response: streamOf('text/calendar') },
    },
    async (request, reply) => {
      const feed = await calendarFeed(context, request, request.params.token);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('x-robots-tag', 'noindex')
        .send(feed);
    },
  );
};
