import type { Invite, Message, Slot } from '@callboard/contract';
import { useInvites } from '@/hooks/useInvites';
import { useAllSlots } from '@/hooks/useSlots';

export type Entry = { id: string; at: string } & (
  { message: Message } | { invite: Invite } | { slot: Slot }
);

/**
 * Messages with the artist's invites and slots among them, newest first. `hasOlder` and `hasNewer`
 * say that the messages are only a stretch of the thread.
 */
export function useThreadEntries(
  artistId: string,
  messages: Message[],
  { hasOlder, hasNewer }: { hasOlder: boolean; hasNewer: boolean },
): Entry[] {
  const invites = useInvites({ artistId }).items;
  const slots = useAllSlots({ artistId }).data?.items ?? [];
  const [newest, oldest] = [messages.at(0)?.sentAt ?? '', messages.at(-1)?.sentAt ?? ''];
  const records = [
    ...slots.map((slot) => ({ id: slot.id, at: slot.createdAt, slot })),
    ...invites.map((invite) => ({ id: invite.id, at: invite.sentAt, invite })),
  ].filter(({ at }) => (!hasOlder || at >= oldest) && (!hasNewer || at <= newest));
  return [
    ...messages.map((message) => ({ id: message.id, at: message.sentAt, message })),
    ...records,
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
