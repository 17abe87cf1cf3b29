import type { Slot } from '@callboard/contract';
import dayjs from 'dayjs';
import { nameOf } from '@/components/ui/ArtistRow';
import { formatTime } from '@/lib/format';

export const SLOT_TYPE_NAMES = { audition: 'Audition', interview: 'Interview' };

export const formatSpan = ({ start, durationMin }: Pick<Slot, 'start' | 'durationMin'>) =>
  `${formatTime(start)} – ${formatTime(dayjs(start).add(durationMin, 'minute'))}`;

const MAX_NAMED = 3;

export function describeOverlaps(overlaps: Slot[]) {
  const named = overlaps
    .slice(0, MAX_NAMED)
    .map((slot) => `${nameOf(slot.artist)} (${formatSpan(slot)})`);
  const more = overlaps.length > MAX_NAMED ? ` and ${overlaps.length - MAX_NAMED} more` : '';
  return `Overlaps with ${named.join(', ')}${more}.`;
}
