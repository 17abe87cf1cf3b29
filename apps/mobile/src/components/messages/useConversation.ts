import type { Message, Page, Thread } from '@callboard/contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useInSight } from '@/hooks/useInSight';
import { useQuietWrite } from '@/hooks/useQuietWrite';
import { useMessages, workflowKeys } from '@/hooks/useWorkflow';
import { useWrite } from '@/hooks/useWrite';
import { createQueue } from '@/lib/queue';
import { randomId } from '@/lib/random-id';
import { messages, threads } from '@/services/workflow';
import { dropOutgoing, markOutgoing, queueOutgoing, useChat, type Outgoing } from '@/stores/chat';
import { undelivered } from './undelivered';

const inOrder = createQueue();

/** While the thread is in sight its messages count as read, and raise no alert. */
function useReading({ id, unreadForRecruiter, lastMessageAt }: Thread) {
  const inSight = useInSight();
  const markRead = useQuietWrite((threadId: string) =>
    threads.change(threadId, { unreadForRecruiter: 0 }),
  );
  useEffect(() => {
    if (inSight && unreadForRecruiter > 0) markRead(id);
  }, [id, inSight, unreadForRecruiter, lastMessageAt, markRead]);
  useEffect(() => {
    if (!inSight) return;
    useChat.setState({ threadInSight: id });
    return () => useChat.setState({ threadInSight: null });
  }, [id, inSight]);
}

export function useConversation(thread: Thread) {
  const { id: threadId, artistId } = thread;
  const client = useQueryClient();
  const list = useMessages({ threadId });
  const outbox = useChat((chat) => chat.outbox).filter((each) => each.threadId === threadId);
  const unsent = undelivered(outbox, list.items);
  useReading(thread);

  const arrivedId = outbox.find((message) => message.failed && !unsent.includes(message))?.id;
  useEffect(() => {
    if (arrivedId) dropOutgoing(arrivedId);
  }, [arrivedId]);

  const showSaved = (saved: Message) =>
    client.setQueryData<InfiniteData<Page<Message>>>(
      workflowKeys.list(messages.name, { threadId }),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) =>
            index === 0 ? { ...page, items: [saved, ...page.items] } : page,
          ),
        },
    );

  const write = useWrite({
    send: async ({ id, body }: Outgoing) => {
      markOutgoing(id, false);
      const saved = await inOrder(() => messages.create({ artistId, body }, id));
      if (!list.items.some((shown) => shown.id === saved.id)) showSaved(saved);
      dropOutgoing(id);
    },
    onError: (_error, { id }) => markOutgoing(id, true),
  });

  function send(body: string) {
    const after = list.items.at(0)?.sentAt ?? thread.lastMessage?.sentAt ?? '';
    const message = { id: randomId(), threadId, artistId, body, after, failed: false };
    queueOutgoing(message);
    void write.run(message);
  }

  return { list, unsent, send, retry: write.run };
}
