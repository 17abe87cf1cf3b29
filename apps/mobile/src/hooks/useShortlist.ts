import type { ShortlistChange, ShortlistInput, ShortlistQuery } from '@callboard/contract';
import { shortlist } from '@/services/shortlist';
import { keysOf } from './records';
import { useList, type Filters } from './useList';
import { CANDIDACY, contactWrite, defineWrite } from './write';

const keys = keysOf('shortlist');

export const useShortlist = (filters: Filters<ShortlistQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => shortlist.list({ ...filters, ...paging }, signal),
    follows: ['candidates'],
  });

export const shortlistArtists = contactWrite<Omit<ShortlistInput, 'artistId'>>(
  shortlist.create,
  shortlist.createMany,
);

export const changeEntry = defineWrite({
  send: ({ id, ...change }: ShortlistChange & { id: string }) => shortlist.change(id, change),
  touches: CANDIDACY,
});

export const removeEntry = defineWrite({ send: shortlist.remove, touches: CANDIDACY });
