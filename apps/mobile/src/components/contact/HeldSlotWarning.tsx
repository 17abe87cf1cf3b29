import { Notice } from '@/components/ui/Notice';
import { useHeldSlots } from '@/hooks/useSlots';
import { formatDateTime } from '@/lib/format';
import type { Recipient } from '@/stores/contact';

/** Says so when the artist already has a slot for this role, since a new one does not replace it. */
export function HeldSlotWarning({ artist, callId }: { artist: Recipient; callId?: string }) {
  const held = useHeldSlots(artist.id, callId);
  if (held.length === 0) return null;
  const times = held.map(({ start, status }) => `${formatDateTime(start)} (${status})`).join('; ');
  return (
    <Notice
      message={`${artist.stageName} already has a slot for this role: ${times}. This adds another.`}
    />
  );
}
