import {
  acknowledged,
  businessProfile,
  businessProfileInput,
  loginInput,
  me,
  notifyPrefs,
  OK,
  pushTokenInput,
  registerInput,
  resetConfirmInput,
  resetInput,
  session,
} from '@callboard/contract';
import { bearerToken } from '../http/access';
import type { Routes } from '../http/routes';
import { tidyMedia } from '../media/sweep';
import { register, signIn } from './credentials';
import { deleteAccount, type WindDown } from './deletion';
import { confirmReset, requestReset } from './password-reset';
import { addPushToken, readMe, saveNotifyPrefs, saveProfile } from './profile';
import { endSession, startSession } from './sessions';

export const accountRoutes: Routes<{ windDown: WindDown }> = async (app, { context }) => {
  const { db } = context;
  const config = { access: 'sign-in' } as const;
  const done = { 200: acknowledged };

  app.post(
    '/auth/register',
    { config, schema: { body: registerInput, response: { 201: session } } },
    async ({ body }, reply) =>
      reply.code(201).send(await startSession(db, await register(db, body))),
  );

  app.post(
    '/auth/login',
    { config, schema: { body: loginInput, response: { 200: session } } },
    ({ body }) => signIn(db, body),
  );

  app.post('/auth/logout', { schema: { response: done } }, async (request) => {
    await endSession(db, bearerToken(request));
    return OK;
  });

  app.post(
    '/auth/reset',
    { config, schema: { body: resetInput, response: done } },
    async ({ body }) => {
      await requestReset(context, body.email);
      return OK;
    },
  );

  app.post(
    '/auth/reset/confirm',
    { config, schema: { body: resetConfirmInput, response: { 200: session } } },
    ({ body }) => confirmReset(db, body),
  );

  app.delete('/account', { schema: { response: done } }, async ({ recruiterId }) => {
    await deleteAccount(db, recruiterId, context.windDown);
    return OK;
  });

  app.get('/me', { schema: { response: { 200: me } } }, (request) =>
    readMe(db, request, request.recruiterId),
  );

  app.put(
    '/me/profile',
    { schema: { body: businessProfileInput, response: { 200: businessProfile.nullable() } } },
    async (request) => {
      await saveProfile(db, request.recruiterId, request.body);
      await tidyMedia(context);
      return (await readMe(db, request, request.recruiterId)).profile;
    },
  );

  app.put(
    '/me/notify-prefs',
    { schema: { body: notifyPrefs.partial(), response: { 200: notifyPrefs } } },
    ({ recruiterId, body }) => saveNotifyPrefs(db, recruiterId, body),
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
