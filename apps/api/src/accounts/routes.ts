import {
  acknowledged,
  businessProfile,
  businessProfileChanges,
  businessProfileInput,
  mailDigestInput,
  me,
  notifyPrefs,
  OK,
  pushTokenInput,
} from '@callboard/contract';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../http/routes';
import { tidyMedia } from '../media/sweep';
import { authRoutes } from './auth-routes';
import { deleteAccount, type WindDown } from './deletion';
import {
  addPushToken,
  changeProfile,
  readMe,
  saveMailDigest,
  saveNotifyPrefs,
  saveProfile,
} from './profile';

export const accountRoutes: Routes<{ windDown: WindDown }> = async (app, { context }) => {
  const { db } = context;
  const done = { 200: acknowledged };
  const saved = { 200: businessProfile.nullable() };

  async function savedProfile(request: FastifyRequest) {
    await tidyMedia(context);
    return (await readMe(context, request, request.recruiterId)).profile;
  }

  await app.register(authRoutes, { context });

  app.delete('/account', { schema: { response: done } }, async ({ recruiterId }) => {
    await deleteAccount(db, recruiterId, context.windDown);
    return OK;
  });

  app.get('/me', { schema: { response: { 200: me } } }, (request) =>
    readMe(context, request, request.recruiterId),
  );

  app.put(
    '/me/profile',
    { schema: { body: businessProfileInput, response: saved } },
    async (request) => {
      await saveProfile(db, request.recruiterId, request.body);
      return savedProfile(request);
    },
  );

  app.patch(
    '/me/profile',
    { schema: { body: businessProfileChanges, response: saved } },
    async (request) => {
      await changeProfile(db, request.recruiterId, request.body);
      return savedProfile(request);
    },
  );

  app.put(
    '/me/notify-prefs',
    { schema: { body: notifyPrefs.partial(), response: { 200: notifyPrefs } } },
    ({ recruiterId, body }) => saveNotifyPrefs(db, recruiterId, body),
  );

  app.put(
    '/me/mail-digest',
    { schema: { body: mailDigestInput, response: done } },
    async ({ recruiterId, body }) => {
      await saveMailDigest(db, recruiterId, body.enabled);
      return OK;
    },
  );

  app.put(
    '/me/push-token',
    { schema: { body: pushTokenInput, response: done } },
    async ({ recruiterId, body }) => {
      await addPushToken(db, recruiterId, body.token);
      return OK;
    },
  );
};
