import {
  pageOf,
  shortlistBulkInput,
  shortlistChange,
  shortlistEntry,
  shortlistInput,
  shortlistQuery,
} from '@callboard/contract';
import type { Routes } from '../../http/routes';
import { collection } from '../../records/collection';
import { soleId } from '../../records/outcomes';
import { listEntries, readEntry } from './queries';
import { changeEntry, removeEntry, shortlistArtists } from './rules';

export const shortlistRoutes: Routes = async (app, { context }) => {
  const shortlist = collection(app, context.db, '/shortlist', shortlistEntry, (viewer, id) =>
    readEntry(context, viewer, id),
  );
  shortlist.list(shortlistQuery, pageOf(shortlistEntry), (viewer, query) =>
    listEntries(context, viewer, query),
  );
  shortlist.create(shortlistInput, async (tx, recruiterId, input) =>
    soleId(await shortlistArtists(tx, recruiterId, { ...input, artistIds: [input.artistId] })),
  );
  shortlist.createInBulk(shortlistBulkInput, shortlistArtists);
  shortlist.change(shortlistChange, changeEntry);
  shortlist.remove(removeEntry);
};
