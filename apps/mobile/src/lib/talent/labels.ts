import type { ArtistCard, Experience, Gender, SearchSort } from '@callboard/contract';
import dayjs from 'dayjs';
import { formatAgo, formatCount } from '@/lib/format';

export const GENDER_LABELS: Record<Gender, string> = {
  female: 'Female',
  male: 'Male',
  non_binary: 'Non-binary',
  undisclosed: 'Undisclosed',
};

export const LEVEL_LABELS: Record<Experience, string> = {
  new: 'Newcomer',
  mid: 'Mid-level',
  pro: 'Pro',
};

export const SORT_LABELS: Record<SearchSort, string> = {
  relevance: 'Relevance',
  distance: 'Distance',
  recent: 'Recently active',
};

export const UNDER_18 = 'May be under 18';

/** The facts that are known, on one line. */
export const dotted = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** "Hindi or Tamil", "Pune, Nashik or Thane". */
export const either = (names: string[]) =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');

/** "4.2 km". From 1,000 km the decimal would only crowd the line. */
export const formatKm = (km: number) =>
  `${km < 1000 ? km.toFixed(1) : formatCount(Math.round(km))} km`;

export const CM_PER_INCH = 2.54;

export function formatFeet(cm: number) {
  const inches = Math.round(cm / CM_PER_INCH);
  return `${Math.floor(inches / 12)}′${inches % 12}″`;
}

export const formatHeight = (cm: number) => `${cm} cm (${formatFeet(cm)})`;

/** "Age 24 · 168 cm" */
export const formatBuild = ({ age, heightCm }: Pick<ArtistCard, 'age' | 'heightCm'>) =>
  dotted(`Age ${age}`, heightCm !== null && `${heightCm} cm`);

/** Always relative, and so short enough to sit on a photo. */
export function formatSince(instant: string) {
  const days = dayjs().diff(instant, 'day');
  if (days < 30) return formatAgo(instant);
  return days < 365 ? `${Math.floor(days / 30)} mo ago` : `${Math.floor(days / 365)} y ago`;
}

export const formatActive = (lastActiveAt: string) => `Active ${formatSince(lastActiveAt)}`;

export const formatDuration = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** "20–30", "30+", "up to 24", or nothing when both ends are open. */
export function formatRange(
  min: number | undefined,
  max: number | undefined,
  format: (value: number) => string = String,
) {
  if (min === undefined) return max === undefined ? undefined : `up to ${format(max)}`;
  if (max === undefined) return `${format(min)}+`;
  return min === max ? format(min) : `${format(min)}–${format(max)}`;
}
