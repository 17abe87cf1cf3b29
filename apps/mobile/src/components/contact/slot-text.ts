import type { Slot } from '@callboard/contract';
import dayjs, { type ConfigType } from 'dayjs';
import type { Href } from 'expo-router';
import { nameOf } from '@/components/ui/ArtistRow';
import { formatTime } from '@/lib/format';

export const SLOT_TYPE_NAMES = { audition: 'Audition', interview: 'Interview' };

export const formatSpan = ({ start, durationMin }: Pick<Slot, 'start' | 'durationMin'>) =>
  `${formatTime(start)} – ${formatTime(dayjs(start).add(durationMin, 'minute'))}`;

/** How a slot stands, for its badge. */
export function slotState({ status, attendance }: Pick<Slot, 'status' | 'attendance'>) {
  return attendance === 'no_show' ? 'no-show' : (attendance ?? status);
}

export const toDay = (date?: ConfigType) => dayjs(date).format('YYYY-MM-DD');

export const runningOrderLink = (date?: ConfigType): Href => ({
  pathname: '/running-order',
  params: { date: toDay(date) },
});

const MAX_NAMED = 3;

export function describeOverlaps(overlaps: Slot[]) {
  const named = overlaps
    .slice(0, MAX_NAMED)
    .map((slot) => `${nameOf(slot.artist)} (${formatSpan(slot)})`);
  const more = overlaps.length > MAX_NAMED ? ` and ${overlaps.length - MAX_NAMED} more` : '';
  return `Overlaps with ${named.join(', ')}${more}.`;
}

/** Compares clocks, since one zone can have two names. */
function showsSameTime(instant: string, timeZone: string) {
  const date = new Date(instant);
  try {
    return date.toLocaleString('en', { timeZone }) === date.toLocaleString('en');
  } catch {
    // The device does not know that zone, so it is not in it.
    return false;
  }
}

/** Says so when the artist will be told another clock time than the form shows. */
export function describeZones(start: string, call: { city: string; timeZone: string }) {
  if (showsSameTime(start, call.timeZone)) return undefined;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return `Times here are in this device's zone (${timeZone}). The artist is told the time in ${call.city}.`;
}
