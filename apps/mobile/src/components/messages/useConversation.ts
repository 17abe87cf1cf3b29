import type { Thread } from '@callboard/contract';
import { useEffect } from 'react';
import { useInSight } from '@/hooks/useInSight';
import { deliverMessage, markThreadRead, useThreadMessages } from '@/hooks/useMessages';
import { useQuietWrite, useWrite } from '@/hooks/useWrite';
import { randomId } from '@/lib/random-id';
import { dropOutgoing, markOutgoing, queueOutgoing, useChat, type Outgoing } from '@/stores/chat';
import { undelivered } from './undelivered';

/** While the thread's end is in sight its messages count as read, and raise no alert. */
function useReading({ id, unreadForRecruiter, lastMessageAt }: Thread, showsLatest: boolean) {
  const inSight = useInSight() && showsLatest;
  const markRead = useQuietWrite(markThreadRead);
  useEffect(() => {
    if (inSight && unreadForRecruiter > 0) markRead(id);
  }, [id, inSight, unreadForRecruiter, lastMessageAt, markRead]);
  useEffect(() => {
    if (!inSight) return;
    useChat.setState({ threadInSight: id });
    return () => useChat.setState({ threadInSight: null });
  }, [id, inSight]);
}

export function useConversation(thread: Thread, showsLatest: boolean) {
  const { id: threadId, artistId } = thread;
  const list = useThreadMessages(thread);
  const outbox = useChat((chat) => chat.outbox).filter((each) => each.threadId === threadId);
  const unsent = undelivered(outbox, list.items);
  useReading(thread, showsLatest);

  const arrivedId = outbox.find((message) => message.failed && !unsent.includes(message))?.id;
  useEffect(() => {
    if (arrivedId) dropOutgoing(arrivedId);
  }, [arrivedId]);

  const write = useWrite(deliverMessage, { onError: (_error, { id }) => markOutgoing(id, true) });

  function send(body: string) {
    const after = list.items.at(0)?.sentAt ?? '';
    const writtenAt = Date.now();
    const message = { id: randomId(), threadId, artistId, body, after, writtenAt, failed: false };
    queueOutgoing(message);
    void write.run(message);
  }

  function discard({ id }: Outgoing) {
    write.withdrawRetry();
    dropOutgoing(id);
  }

  return { list, unsent, send, discard, retry: write.run };
}
