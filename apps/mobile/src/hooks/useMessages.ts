import type { Message, MessageQuery, Page, Thread, ThreadQuery } from '@callboard/contract';
import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { createQueue } from '@/lib/queue';
import { messages, threads } from '@/services/messages';
import { dropOutgoing, markOutgoing, type Outgoing } from '@/stores/chat';
import { findListed, keysOf, useRecord } from './records';
import { useList, type Filters } from './useList';
import { contactWrite, defineWrite } from './write';

const threadKeys = keysOf('threads');
const messagesKey = (filters: Filters<MessageQuery>) => threadKeys.other('messages', filters);

export const useThreads = (filters: Filters<ThreadQuery>) =>
  useList({
    queryKey: threadKeys.list(filters),
    fetch: (paging, signal) => threads.list({ ...filters, ...paging }, signal),
  });

export const useThread = (id: string) => useRecord(threadKeys, id, threads.get);

export const useMessages = (filters: Filters<MessageQuery>, enabled = true) =>
  useList({
    enabled,
    queryKey: messagesKey(filters),
    fetch: (paging, signal) => messages.list({ ...filters, ...paging }, signal),
  });

/** A thread's messages, newest first. The one that its row previews is there even offline. */
export function useThreadMessages(thread: Thread) {
  const { query, items } = useMessages({ threadId: thread.id });
  const listed = findListed<Thread>(useQueryClient(), threadKeys, thread.id);
  const { lastMessage } = listed && listed.lastMessageAt > thread.lastMessageAt ? listed : thread;
  const ahead = lastMessage !== null && lastMessage.sentAt > (items.at(0)?.sentAt ?? '');
  return {
    query,
    items: ahead ? [lastMessage, ...items] : items,
    /** Messages before the newest may be missing, and are not on their way. */
    hasGap: ahead && !query.isFetching,
  };
}

/** The latest thread with unread messages, other than this one. */
export const useNextUnread = (threadId: string) =>
  useThreads({ unread: 'true' }).items.find(({ id }) => id !== threadId);

export const useUnreadMessages = () =>
  useQuery({
    queryKey: threadKeys.other('unread'),
    queryFn: async () => (await threads.list({ pageSize: 1 })).unread,
    meta: { offline: 'account' },
  }).data ?? 0;

export const markThreadRead = defineWrite({
  send: threads.markRead,
  touches: ['threads', 'notifications'],
});

/** The route for one artist fills in no template, so `filled` is the text as they will read it. */
export const messageArtists = contactWrite<{ body: string; filled: string; callId?: string }>(
  ({ artistId, filled }, key) => messages.create({ artistId, body: filled }, key),
  ({ filled, ...input }, key) => messages.createMany(input, key),
);

const inOrder = createQueue();

/** Sends a message of the outbox, and moves it to its thread. */
export const deliverMessage = defineWrite({
  send({ id, artistId, body }: Outgoing) {
    markOutgoing(id, false);
    return inOrder(() => messages.create({ artistId, body }, id));
  },
  touches: ['threads'],
  keep(client, saved, { id, threadId }) {
    client.setQueryData<InfiniteData<Page<Message>>>(messagesKey({ threadId }), (data) => {
      if (!data) return undefined;
      const [newest, ...older] = data.pages;
      if (newest.items.some((shown) => shown.id === saved.id)) return undefined;
      return { ...data, pages: [{ ...newest, items: [saved, ...newest.items] }, ...older] };
    });
    dropOutgoing(id);
  },
});
