import type { Message } from '@callboard/contract';
import type { Outgoing } from '@/stores/chat';

/** Leaves out what the thread already holds: a message can arrive although its reply was lost. */
export function undelivered(outbox: Outgoing[], thread: Message[]) {
  const unclaimed = thread.filter(({ senderRole }) => senderRole === 'recruiter');
  return outbox.filter(({ body, after }) => {
    const index = unclaimed.findIndex((sent) => sent.body === body && sent.sentAt > after);
    if (index >= 0) unclaimed.splice(index, 1);
    return index < 0;
  });
}
