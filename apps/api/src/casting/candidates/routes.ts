import { idParams, regretsInput, regretsOutcome, wordings } from '@callboard/contract';
import { createOnce } from '../../http/idempotency';
import type { Routes } from '../../http/routes';
import { sendRegrets } from './regrets';
import { readWordings, saveWordings } from './wordings';

export const decisionRoutes: Routes = async (app, { context: { db } }) => {
  app.post(
    '/calls/:id/regrets',
    { schema: { params: idParams, body: regretsInput, response: { 200: regretsOutcome } } },
    (request) =>
      createOnce(db, request, (tx) =>
        sendRegrets(tx, request.recruiterId, request.params.id, request.body),
      ),
  );

  app.get('/me/wordings', { schema: { response: { 200: wordings } } }, ({ recruiterId }) =>
    readWordings(db, recruiterId),
  );

  app.patch(
    '/me/wordings',
    { schema: { body: wordings, response: { 200: wordings } } },
    async ({ recruiterId, body }) => {
      await saveWordings(db, recruiterId, body);
      return readWordings(db, recruiterId);
    },
  );
};
