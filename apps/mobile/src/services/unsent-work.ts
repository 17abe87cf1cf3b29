import AsyncStorage from '@react-native-async-storage/async-storage';
import { queueOutgoing, setDraft, useChat, type Outgoing } from '@/stores/chat';
import { setFormDraft, useFormDrafts } from '@/stores/form-drafts';
import { setPass, useReviewPasses, type Pass } from '@/stores/review-passes';
import { onSessionEnd, useSession } from '@/stores/session';
import { eraseStored, ownerOf } from './account-storage';

const PREFIX = 'callboard.unsent.';
const prefixOf = (token: string) => `${PREFIX}${ownerOf(token)}.`;

onSessionEnd(() => void eraseStored(PREFIX));

/** Each is stored by itself, so that two browser tabs never overwrite each other's. */
type Piece =
  | { kind: 'typed'; id: string; value: string }
  | { kind: 'form'; id: string; value: Record<string, unknown> }
  | { kind: 'review'; id: string; value: Pass }
  | { kind: 'outgoing'; id: string; value: Outgoing };

function currentPieces() {
  const { drafts, outbox } = useChat.getState();
  const pieces = [
    ...Object.entries(drafts).flatMap(([id, value]): Piece[] =>
      value ? [{ kind: 'typed', id, value }] : [],
    ),
    ...Object.entries(useFormDrafts.getState()).flatMap(([id, value]): Piece[] =>
      value ? [{ kind: 'form', id, value }] : [],
    ),
    ...Object.entries(useReviewPasses.getState()).flatMap(([id, value]): Piece[] =>
      value ? [{ kind: 'review', id, value }] : [],
    ),
    ...outbox.map((value): Piece => ({ kind: 'outgoing', id: value.id, value })),
  ];
  return new Map(pieces.map((piece) => [`${piece.kind}.${piece.id}`, piece]));
}

/** Brings back what this session had typed or not yet sent, and erases anyone else's. */
export async function restoreUnsentWork(token: string) {
  const stored = await AsyncStorage.multiGet(await eraseStored(PREFIX, prefixOf(token)));
  if (useSession.getState().token !== token) return;
  const held = currentPieces();
  const outbox: Outgoing[] = [];
  for (const [key, json] of stored) {
    if (!json || held.has(key.slice(prefixOf(token).length))) continue;
    const { kind, id, value }: Piece = JSON.parse(json);
    if (kind === 'typed') setDraft(id, value);
    else if (kind === 'form') setFormDraft(id, value);
    else if (kind === 'review') setPass(id, value);
    else outbox.push(value);
  }
  // Nothing goes out unasked. Retry repeats the key, so a message that did arrive is not doubled.
  for (const message of outbox.sort((a, b) => a.writtenAt - b.writtenAt))
    queueOutgoing({ ...message, failed: true });
}

/** Stores each change at once, since an app can be ended at any moment. Returns what stops it. */
export function storeUnsentWork(token: string) {
  const prefix = prefixOf(token);
  let stored = currentPieces();
  function save() {
    if (useSession.getState().token !== token) return;
    const pieces = currentPieces();
    const changed = [...pieces].filter(([key, { value }]) => stored.get(key)?.value !== value);
    const gone = [...stored.keys()].filter((key) => !pieces.has(key));
    stored = pieces;
    // With a full disk the work is still there until the app ends.
    void Promise.allSettled([
      ...changed.map(([key, piece]) => AsyncStorage.setItem(prefix + key, JSON.stringify(piece))),
      ...gone.map((key) => AsyncStorage.removeItem(prefix + key)),
    ]);
  }
  const stops = [useChat, useFormDrafts, useReviewPasses].map((store) => store.subscribe(save));
  return () => stops.forEach((stop) => stop());
}
