import type { InviteBulkInput, InviteQuery } from '@callboard/contract';
import { invites } from '@/services/invites';
import { keysOf, useRecord } from './records';
import { useList, type Filters } from './useList';
import { CANDIDACY, contactWrite, defineWrite } from './write';

const keys = keysOf('invites');

/** An invite shows its artist's slots. */
const follows = ['slots'] as const;

export const useInvites = (filters: Filters<InviteQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => invites.list({ ...filters, ...paging }, signal),
    follows,
  });

export const useInvite = (id: string) => useRecord(keys, id, invites.get, follows);

export const inviteArtists = contactWrite<Omit<InviteBulkInput, 'artistIds'>>(
  invites.create,
  invites.createMany,
);

export const cancelInvite = defineWrite({ send: invites.cancel, touches: CANDIDACY });
