import { create } from 'zustand';
import { onSessionEnd } from './session';

/** A message that the API has not confirmed. Its id is its idempotency key. */
export interface Outgoing {
  id: string;
  threadId: string;
  artistId: string;
  body: string;
  /** When the thread's newest message was sent, at the time of writing this one. */
  after: string;
  writtenAt: number;
  failed: boolean;
}

interface Chat {
  /** Typed text and unsent messages outlive their screen, and a restart. */
  drafts: Record<string, string | undefined>;
  outbox: Outgoing[];
  threadInSight: string | null;
}

const EMPTY: Chat = { drafts: {}, outbox: [], threadInSight: null };

export const useChat = create<Chat>(() => EMPTY);
onSessionEnd(() => useChat.setState(EMPTY));

export const setDraft = (threadId: string, text: string) =>
  useChat.setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: text } }));

export const queueOutgoing = (message: Outgoing) =>
  useChat.setState(({ outbox }) => ({ outbox: [...outbox, message] }));

export const markOutgoing = (id: string, failed: boolean) =>
  useChat.setState(({ outbox }) => ({
    outbox: outbox.map((message) => (message.id === id ? { ...message, failed } : message)),
  }));

export const dropOutgoing = (id: string) =>
  useChat.setState(({ outbox }) => ({ outbox: outbox.filter((message) => message.id !== id) }));
