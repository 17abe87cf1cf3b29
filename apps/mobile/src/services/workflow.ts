import type * as Contract from '@callboard/contract';
import { MAX_PAGE_SIZE, type BulkOutcome, type Page } from '@callboard/contract';
import type * as z from 'zod';
import { api } from './api';

/** A route's reads. Its name is also the first part of its query keys. */
export interface Collection<Reply extends Page<{ id: string }>, Filters> {
  name: string;
  list: (filters: Filters & { page: number }, signal?: AbortSignal) => Promise<Reply>;
  get: (id: string, signal?: AbortSignal) => Promise<Reply['items'][number]>;
}

function collection<
  Reply extends Page<{ id: string }>,
  Query extends z.ZodType,
  Input extends object = never,
  Change extends object = never,
>(name: string) {
  type Item = Reply['items'][number];
  const path = (id: string) => `/${name}/${encodeURIComponent(id)}`;
  return {
    name,
    list: (filters: Partial<z.output<Query>>, signal?: AbortSignal) =>
      api.get<Reply>(`/${name}`, filters, signal),
    get: (id: string, signal?: AbortSignal) => api.get<Item>(path(id), undefined, signal),
    create: (input: Input, key: string) => api.post<Item>(`/${name}`, input, key),
    change: (id: string, change: Change) => api.patch<Item>(path(id), change),
    remove: (id: string) => api.delete(path(id)),
  };
}

const bulk =
  <Input extends object>(name: string) =>
  (input: Input, key: string) =>
    api.post<BulkOutcome>(`/${name}/bulk`, input, key);

export const projects = collection<
  Page<Contract.Project>,
  typeof Contract.projectQuery,
  Contract.ProjectInput,
  Contract.ProjectChange
>('projects');

export const calls = collection<
  Page<Contract.CastingCall>,
  typeof Contract.callQuery,
  Contract.CallInput,
  Contract.CallChange
>('calls');

export const applications = collection<
  Contract.ApplicationPage,
  typeof Contract.applicationQuery,
  never,
  { status: Contract.ApplicationStatus }
>('applications');

export const shortlist = {
  ...collection<
    Page<Contract.ShortlistEntry>,
    typeof Contract.shortlistQuery,
    Contract.ShortlistInput,
    Contract.ShortlistChange
  >('shortlist'),
  createMany: bulk<Contract.ShortlistBulkInput>('shortlist'),
};

export const invites = {
  ...collection<
    Page<Contract.Invite>,
    typeof Contract.inviteQuery,
    Contract.InviteInput,
    { status: 'cancelled' }
  >('invites'),
  createMany: bulk<Contract.InviteBulkInput>('invites'),
};

export const slots = {
  ...collection<
    Page<Contract.Slot>,
    typeof Contract.slotQuery,
    Contract.SlotInput,
    Contract.SlotChange
  >('slots'),
  overlapping: async (span: { start: string; durationMin: number; exceptId?: string }) =>
    (await api.get<Page<Contract.Slot>>('/slots/overlaps', span)).items,
};

export const threads = collection<
  Contract.ThreadPage,
  typeof Contract.threadQuery,
  never,
  { unreadForRecruiter: 0 }
>('threads');

export const messages = {
  ...collection<Page<Contract.Message>, typeof Contract.messageQuery, Contract.MessageInput>(
    'messages',
  ),
  createMany: bulk<Contract.MessageBulkInput>('messages'),
};

export const notifications = {
  ...collection<Contract.NotificationPage, typeof Contract.pageQuery, never, { read: true }>(
    'notifications',
  ),
  readAll: () => api.patch('/notifications', { read: true }),
};

/** Every page of a list, for a picker. */
export async function listAll<Item>(
  list: (paging: Contract.PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let page = 1; ; page++) {
    const reply = await list({ page, pageSize: MAX_PAGE_SIZE });
    items.push(...reply.items);
    if (page * MAX_PAGE_SIZE >= reply.total) return items;
  }
}
