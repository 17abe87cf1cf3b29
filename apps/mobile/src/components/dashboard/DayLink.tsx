import type { Slot } from '@callboard/contract';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { runningOrderLink } from '@/components/contact/slot-text';
import { nameOf } from '@/components/ui/ArtistRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { formatDay, formatTime } from '@/lib/format';

/** Opens the running order of the day that the next slot is on. */
export function DayLink({ next: { start, artist } }: { next: Slot }) {
  return (
    <LinkRow
      icon={ListOrdered}
      label={`${formatDay(start)}’s running order`}
      detail={`Next: ${nameOf(artist)}, ${formatTime(start)}`}
      href={runningOrderLink(start)}
    />
  );
}
