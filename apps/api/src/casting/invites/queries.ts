import type { InviteQuery } from '@callboard/contract';
import { and, desc, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { withArtists } from '../../artists/cards';
import type { Core } from '../../core';
import type { Db } from '../../db/database';
import { invites, slots } from '../../db/schema';
import {
  aboutCallAndArtist,
  found,
  matching,
  onePage,
  owned,
  pageWith,
  type Viewer,
} from '../../records';
import { selectSlots } from '../slots/queries';
import { candidateOf } from '../candidates/summary';
import { callTitleOf, inviteStatus } from '../status';
import { catchUpWithTime } from '../upkeep';

export const INVITE_COLUMNS = {
  ...getTableColumns(invites),
  status: inviteStatus,
  callTitle: callTitleOf('invites'),
};

const selectInvites = (db: Db, where: SQL | undefined) =>
  db
    .select({ ...INVITE_COLUMNS, candidate: candidateOf('invites') })
    .from(invites)
    .where(where)
    .$dynamic();

async function withDetails(
  core: Core,
  viewer: Viewer,
  rows: Awaited<ReturnType<typeof selectInvites>>,
) {
  const slotIds = rows.flatMap(({ slotId }) => slotId ?? []);
  const [shown, proposed] = await Promise.all([
    withArtists(core, viewer, rows),
    slotIds.length > 0 ? selectSlots(core.db, inArray(slots.id, slotIds)) : [],
  ]);
  return shown.map((row) => ({
    ...row,
    slot: proposed.find(({ id }) => id === row.slotId) ?? null,
  }));
}

export async function readInvite(core: Core, viewer: Viewer, id: string) {
  await catchUpWithTime(core.db, viewer.recruiterId);
  const rows = await selectInvites(core.db, owned(invites, viewer.recruiterId, id));
  return found('invite', await withDetails(core, viewer, rows));
}

export async function listInvites(core: Core, viewer: Viewer, query: InviteQuery) {
  await catchUpWithTime(core.db, viewer.recruiterId);
  const where = and(
    aboutCallAndArtist(core.db, invites, viewer.recruiterId, query),
    matching(inviteStatus, query.status),
    query.answered && inArray(invites.status, ['accepted', 'declined']),
  );
  const sorted = selectInvites(core.db, where).orderBy(desc(invites.sentAt), invites.id);
  const items = onePage(sorted, query).then((rows) => withDetails(core, viewer, rows));
  return pageWith(query, items, core.db.$count(invites, where));
}
