import dayjs from 'dayjs';
import { plural } from '@/lib/format';

/** "3 days", "5 hours" or "under an hour". */
export function timeLeft(until: string) {
  const hours = dayjs(until).diff(undefined, 'hour');
  if (hours < 1) return 'under an hour';
  return hours < 24 ? plural(hours, 'hour') : plural(Math.floor(hours / 24), 'day');
}
