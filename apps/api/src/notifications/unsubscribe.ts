import { colors } from '@callboard/contract/look';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { recruiters } from '../db/schema';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';

const HTML = 'text/html';

const page = (body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Callboard e-mails</title>
<style>
  body { margin: 0; background: ${colors.page}; color: ${colors.ink}; font: 16px/1.5 Inter, system-ui, sans-serif }
  main { max-width: 400px; margin: 20vh auto; padding: 0 20px }
  h1 { line-height: 1.2 }
  p { color: ${colors.muted} }
  button { width: 100%; height: 52px; border: 0; border-radius: 12px; background: ${colors.accent}; color: ${colors['on-accent']}; font: inherit; font-weight: 600 }
</style>
<main>${body}</main>`;

const ASKING = page(`<h1>Stop the digest?</h1>
<p>Callboard will no longer mail you your unread notifications.</p>
<form method="post"><button>Unsubscribe</button></form>`);
const DONE = page(`<h1>You are unsubscribed.</h1>
<p>You can turn the digest on again in Callboard’s Settings.</p>`);

/** A mail app posts here at one click (RFC 8058). A GET only asks, since scanners follow links. */
export const unsubscribeRoutes: Routes = async (app, { context: { db } }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _form, done) => done(null));
  const options = {
    config: { access: 'sign-in' },
    schema: {
      querystring: z.object({ key: z.string().max(128) }),
      response: { 200: { content: { [HTML]: { schema: z.string() } } } },
    },
  } as const;

  app.get('/unsubscribe', options, async (_request, reply) => reply.type(HTML).send(ASKING));

  app.post('/unsubscribe', options, async ({ query }, reply) => {
    const changed = await db
      .update(recruiters)
      .set({ mailDigest: false })
      .where(eq(recruiters.unsubscribeKey, query.key))
      .returning({ id: recruiters.id });
    if (changed.length === 0) throw notFound('This link is incomplete, or its account is gone.');
    return reply.type(HTML).send(DONE);
  });
};
