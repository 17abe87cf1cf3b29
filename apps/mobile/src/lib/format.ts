import dayjs, { type ConfigType } from 'dayjs';

const COUNT_FORMAT = new Intl.NumberFormat('en');

export const formatCount = (count: number) => COUNT_FORMAT.format(count);

/** "1 artist", "2,140 artists". */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "10 Mar", with the year when it is not this one. All times are in the device's zone. */
export const formatDate = (date: ConfigType) =>
  dayjs(date).format(dayjs().isSame(date, 'year') ? 'D MMM' : 'D MMM YYYY');

/** "10 Mar – 14 Mar", one day alone, or '' with neither. */
export const formatDates = (...days: (string | null | undefined)[]) =>
  [...new Set(days)].flatMap((day) => (day ? formatDate(day) : [])).join(' – ');

/** The last day before `end`: what ends at midnight on the 14th ends on the 13th. */
export const formatLastDay = (end: ConfigType) => formatDate(dayjs(end).subtract(1, 'ms'));

export const formatTime = (date: ConfigType) => dayjs(date).format('h:mm A');

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow", "Yesterday" or "Wed 10 Mar". */
export function formatDay(date: ConfigType) {
  const daysAhead = dayjs(date).startOf('day').diff(dayjs().startOf('day'), 'day');
  return NEAR_DAYS[daysAhead] ?? `${dayjs(date).format('ddd')} ${formatDate(date)}`;
}

export const formatDateTime = (date: ConfigType) => `${formatDay(date)}, ${formatTime(date)}`;

/** "just now", "5 min ago", "3 h ago", "6 d ago", then the date. */
export function formatAgo(date: ConfigType) {
  const minutes = dayjs().diff(date, 'minute');
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  if (minutes < 30 * 24 * 60) return `${Math.floor(minutes / (24 * 60))} d ago`;
  return formatDate(date);
}
