import type { CallChange, CallInput, CallQuery } from '@callboard/contract';
import { calls } from '@/services/calls';
import { keepRecord, keysOf, useRecord } from './records';
import { listAll, useList, type Filters } from './useList';
import { useRead } from './useRead';
import { CANDIDACY, defineWrite } from './write';

export const callKeys = keysOf('calls');
const keep = keepRecord(callKeys);

/** A call's title and state show on its project and on everyone who is up for it. */
const touches = ['calls', 'projects', ...CANDIDACY] as const;

export const useCalls = (filters: Filters<CallQuery>) =>
  useList({
    queryKey: callKeys.list(filters),
    fetch: (paging, signal) => calls.list({ ...filters, ...paging }, signal),
  });

export const useCall = (id: string | null | undefined) => useRecord(callKeys, id, calls.get);

export const useAllCalls = () =>
  useRead({
    queryKey: callKeys.other('all'),
    queryFn: () => listAll(calls.list),
    meta: { offline: 'lists' },
  });

/** Creates the call, unless it has an id. */
export const saveCall = defineWrite({
  send({ id, ...input }: CallInput & { id?: string; publish: boolean }, key) {
    const { projectId, publish, ...fields } = input;
    if (!id) return calls.create(input, key);
    return calls.change(id, publish ? { ...fields, status: 'published' } : fields);
  },
  touches,
  keep,
});

export const copyCall = defineWrite({ send: calls.copy, touches: ['calls'], keep });

const moveTo = (status: CallChange['status']) =>
  defineWrite({ send: (id: string) => calls.change(id, { status }), touches, keep });

export const publishCall = moveTo('published');
export const closeCall = moveTo('closed');
export const deleteCall = defineWrite({ send: calls.remove, touches });
