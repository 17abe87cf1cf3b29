import {
  invite,
  inviteBulkInput,
  inviteChange,
  inviteInput,
  inviteQuery,
  pageOf,
} from '@callboard/contract';
import type { Routes } from '../../http/routes';
import { collection } from '../../records/collection';
import { listInvites, readInvite } from './queries';
import { cancelInvite, deleteInvite, sendInvite, sendInvites } from './rules';

export const inviteRoutes: Routes = async (app, { context }) => {
  const invites = collection(app, context.db, '/invites', invite, (viewer, id) =>
    readInvite(context, viewer, id),
  );
  invites.list(inviteQuery, pageOf(invite), (viewer, query) => listInvites(context, viewer, query));
  invites.create(inviteInput, sendInvite);
  invites.createInBulk(inviteBulkInput, sendInvites);
  invites.change(inviteChange, cancelInvite);
  invites.remove(deleteInvite);
};
