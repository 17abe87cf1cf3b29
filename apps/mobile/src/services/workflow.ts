import {
  MAX_PAGE_SIZE,
  type ApplicationPage,
  type applicationQuery,
  type ApplicationStatus,
  type BulkOutcome,
  type CallChange,
  type CallInput,
  type callQuery,
  type CastingCall,
  type Invite,
  type InviteBulkInput,
  type InviteInput,
  type inviteQuery,
  type Message,
  type MessageBulkInput,
  type MessageInput,
  type messageQuery,
  type NotificationPage,
  type Page,
  type PageQuery,
  type pageQuery,
  type Project,
  type ProjectChange,
  type ProjectInput,
  type projectQuery,
  type ShortlistBulkInput,
  type ShortlistChange,
  type ShortlistEntry,
  type ShortlistInput,
  type shortlistQuery,
  type Slot,
  type SlotChange,
  type SlotInput,
  type slotQuery,
  type ThreadPage,
  type threadQuery,
} from '@callboard/contract';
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

export const projects = collection<Page<Project>, typeof projectQuery, ProjectInput, ProjectChange>(
  'projects',
);

export const calls = collection<Page<CastingCall>, typeof callQuery, CallInput, CallChange>(
  'calls',
);

export const applications = collection<
  ApplicationPage,
  typeof applicationQuery,
  never,
  { status: ApplicationStatus }
>('applications');

export const shortlist = {
  ...collection<Page<ShortlistEntry>, typeof shortlistQuery, ShortlistInput, ShortlistChange>(
    'shortlist',
  ),
  createMany: bulk<ShortlistBulkInput>('shortlist'),
};

export const invites = {
  ...collection<Page<Invite>, typeof inviteQuery, InviteInput, { status: 'cancelled' }>('invites'),
  createMany: bulk<InviteBulkInput>('invites'),
};

export const slots = {
  ...collection<Page<Slot>, typeof slotQuery, SlotInput, SlotChange>('slots'),
  overlapping: async (span: { start: string; durationMin: number; exceptId?: string }) =>
    (await api.get<Page<Slot>>('/slots/overlaps', span)).items,
};

export const threads = collection<ThreadPage, typeof threadQuery, never, { unreadForRecruiter: 0 }>(
  'threads',
);

export const messages = {
  ...collection<Page<Message>, typeof messageQuery, MessageInput>('messages'),
  createMany: bulk<MessageBulkInput>('messages'),
};

export const notifications = {
  ...collection<NotificationPage, typeof pageQuery, never, { read: true }>('notifications'),
  readAll: () => api.patch('/notifications', { read: true }),
};

/** Every page of a list, for a picker. */
export async function listAll<Item>(
  list: (paging: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let page = 1; ; page++) {
    const reply = await list({ page, pageSize: MAX_PAGE_SIZE });
    items.push(...reply.items);
    if (page * MAX_PAGE_SIZE >= reply.total) return items;
  }
}
