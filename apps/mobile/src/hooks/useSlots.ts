import {
  isHeld,
  type AuditionDayInput,
  type Slot,
  type SlotDetails,
  type SlotQuery,
} from '@callboard/contract';
import { keepPreviousData, skipToken, useQueryClient } from '@tanstack/react-query';
import { auditionDays, slots } from '@/services/slots';
import { keepRecord, keysOf, useRecord } from './records';
import { listAll, useList, type Filters } from './useList';
import { useRead } from './useRead';
import { CANDIDACY, defineWrite } from './write';

const keys = keysOf('slots');

export const useSlots = (filters: Filters<SlotQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => slots.list({ ...filters, ...paging }, signal),
  });

/** Every slot that fits, for a week or an artist. */
export const useAllSlots = (filters: Filters<SlotQuery>) =>
  useRead({
    queryKey: keys.list({ all: filters }),
    queryFn: async ({ signal }) => ({
      items: await listAll((paging) => slots.list({ ...filters, ...paging }, signal)),
    }),
    meta: { offline: 'lists' },
  });

/** A list's copy of a slot has no `overlaps`. */
export const useSlot = (id: string) => useRecord<Slot & { overlaps?: Slot[] }>(keys, id, slots.get);

/** Returns the function that reads a slot, for a row that knows only its id. */
export function useSlotReader() {
  const client = useQueryClient();
  return (id: string) =>
    client.fetchQuery({
      queryKey: keys.record(id),
      queryFn: ({ signal }) => slots.get(id, signal),
      networkMode: 'always',
    });
}

/** The slots that an artist has ahead of them for a call. */
export const useHeldSlots = (artistId: string, callId: string | undefined) =>
  useRead({
    queryKey: keys.other('held', artistId, callId),
    queryFn: callId
      ? ({ signal }) => slots.list({ artistId, callId, when: 'future' }, signal)
      : skipToken,
  }).data?.items.filter(isHeld) ?? [];

/** The held slots that a span would overlap. `fetch` waits for them. */
export function useOverlaps(span: Parameters<typeof slots.overlapping>[0], enabled: boolean) {
  const client = useQueryClient();
  const query = { queryKey: keys.other('overlaps', span), queryFn: () => slots.overlapping(span) };
  return { found: useRead({ ...query, enabled }).data, fetch: () => client.fetchQuery(query) };
}

export const useAuditionDayPlan = (input: AuditionDayInput | undefined) =>
  useRead({
    queryKey: keys.other('audition-day', input),
    queryFn: input ? () => auditionDays.preview(input) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

export const proposeSlot = defineWrite({ send: slots.create, touches: CANDIDACY });

export const moveSlot = defineWrite({
  send: ({ id, ...details }: SlotDetails & { id: string }) => slots.change(id, details),
  touches: CANDIDACY,
  keep: keepRecord(keys),
});

export const cancelSlot = defineWrite({
  send: (id: string) => slots.change(id, { status: 'cancelled' }),
  touches: CANDIDACY,
  keep: keepRecord(keys),
});

export const bookAuditionDay = defineWrite({ send: auditionDays.book, touches: CANDIDACY });
