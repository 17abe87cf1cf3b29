import { callChange, callQuery, castingCall, newCall, pageOf } from '@callboard/contract';
import type { Routes } from '../../http/routes';
import { collection } from '../../records/collection';
import { listCalls, readCall } from './queries';
import { changeCall, createCall, deleteCall } from './rules';

export const callRoutes: Routes = async (app, { context: { db } }) => {
  const calls = collection(app, db, '/calls', castingCall, ({ recruiterId }, id) =>
    readCall(db, recruiterId, id),
  );
  calls.list(callQuery, pageOf(castingCall), ({ recruiterId }, query) =>
    listCalls(db, recruiterId, query),
  );
  calls.create(newCall, createCall);
  calls.change(callChange, changeCall);
  calls.remove(deleteCall);
};
