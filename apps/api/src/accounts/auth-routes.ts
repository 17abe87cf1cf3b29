import {
  acknowledged,
  confirmInput,
  fromDevice,
  loginInput,
  OK,
  passwordChangeInput,
  registerInput,
  resetConfirmInput,
  resetInput,
  session,
} from '@callboard/contract';
import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../http/access';
import type { Routes } from '../http/routes';
import { clientAddress } from '../http/throttle';
import { confirmAddress, resendConfirmation } from './confirmation';
import { changePassword, signIn } from './credentials';
import { confirmReset, requestReset } from './password-reset';
import { register } from './registration';
import { endSession, endSessions } from './sessions';

const clientOf = (request: FastifyRequest<{ Body: { deviceId?: string } }>) => ({
  address: clientAddress(request),
  deviceId: request.body.deviceId,
});

export const authRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const config = { access: 'sign-in' } as const;
  const done = { 200: acknowledged };

  app.post(
    '/auth/register',
    { config, schema: { body: registerInput.extend(fromDevice), response: { 201: session } } },
    async (request, reply) =>
      reply.code(201).send(await register(context, request.body, clientOf(request))),
  );

  app.post(
    '/auth/login',
    { config, schema: { body: loginInput.extend(fromDevice), response: { 200: session } } },
    (request) => signIn(db, request.body, clientOf(request)),
  );

  app.post('/auth/logout', { schema: { response: done } }, async (request) => {
    await endSession(db, bearerToken(request));
    return OK;
  });

  app.delete('/me/other-sessions', { schema: { response: done } }, async (request) => {
    await endSessions(db, request.recruiterId, 'signed_out', bearerToken(request));
    return OK;
  });

  app.put(
    '/me/password',
    { schema: { body: passwordChangeInput.extend(fromDevice), response: done } },
    async (request) => {
      const caller = { recruiterId: request.recruiterId, token: bearerToken(request) };
      await changePassword(db, caller, request.body, clientOf(request));
      return OK;
    },
  );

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
    { config, schema: { body: resetConfirmInput.extend(fromDevice), response: { 200: session } } },
    (request) => confirmReset(db, request.body, clientOf(request)),
  );

  app.post(
    '/auth/confirm',
    { schema: { body: confirmInput, response: done } },
    async ({ recruiterId, body }) => {
      await confirmAddress(db, recruiterId, body.code);
      return OK;
    },
  );

  app.post('/auth/confirm/resend', { schema: { response: done } }, async ({ recruiterId }) => {
    await resendConfirmation(context, recruiterId);
    return OK;
  });
};
