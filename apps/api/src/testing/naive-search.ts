import { coarsePoint, distanceKm, type SearchParams } from '@callboard/contract';
import type { artists } from '../db/schema';
import { phraseOf, readSearchText, wordsOf } from '../text/words';

type Artist = typeof artists.$inferSelect;

const DAY_MS = 86_400_000;

const listed = (text = '') => text.split(',').filter(Boolean);
const isAmong = (wanted: string | undefined, held: string[]) =>
  !wanted || listed(wanted).some((value) => held.includes(value));
const isWithin = (value: number | null, min?: number, max?: number) =>
  (min === undefined && max === undefined) ||
  (value !== null && value >= (min ?? -Infinity) && value <= (max ?? Infinity));

function hasText(text = '', wholes: string[]) {
  const { words, phrases } = readSearchText(text);
  return (
    words.every((word) => wholes.flatMap(wordsOf).some((held) => held.startsWith(word))) &&
    phrases.every((phrase) => wholes.map(phraseOf).includes(phrase))
  );
}

function textPoints(text = '', wholes: string[]) {
  const { words } = readSearchText(text);
  const wholeWords = words.filter((word) => wholes.flatMap(wordsOf).includes(word));
  const isWhole = words.length > 0 && wholes.map(phraseOf).includes(words.join(' '));
  return 100_000 * wholeWords.length + (isWhole ? 10_000 : 0);
}

/** The search rules spelt out one artist at a time, for tests to hold the index against. */
export function naiveSearch(everyone: Artist[], params: SearchParams, now: Date): string[] {
  const { lat, lng, radiusKm, category } = params;
  const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const km = (artist: Artist) => (origin ? distanceKm(origin, coarsePoint(artist, 2)) : 0);
  const spoken = (artist: Artist) =>
    [...new Set(listed(params.lang))].filter((code) => artist.languages.includes(code));

  const matches = (artist: Artist) =>
    artist.visible &&
    isAmong(category, artist.categories) &&
    isAmong(params.gender, [artist.gender]) &&
    isAmong(params.exp, [artist.experience]) &&
    isAmong(params.lang, artist.languages) &&
    (params.langMode !== 'all' ||
      listed(params.lang).every((code) => spoken(artist).includes(code))) &&
    isWithin(now.getUTCFullYear() - artist.birthYear, params.ageMin, params.ageMax) &&
    isWithin(artist.heightCm, params.heightMin, params.heightMax) &&
    (radiusKm === undefined || km(artist) <= radiusKm) &&
    hasText(params.skills, artist.skills) &&
    hasText(params.q, [artist.stageName, ...artist.skills]);

  function chordKm(artist: Artist) {
    if (!origin) return 0;
    const point = coarsePoint(artist, 2);
    const [sin, cos] = [Math.sin, Math.cos].map(
      (of) => (angle: number) => of((angle * Math.PI) / 180),
    );
    const haversine =
      sin((point.lat - origin.lat) / 2) ** 2 +
      cos(point.lat) * cos(origin.lat) * sin((point.lng - origin.lng) / 2) ** 2;
    return 2 * 6371 * Math.sqrt(haversine);
  }

  function relevance(artist: Artist) {
    const endOfDay = new Date(now).setUTCHours(24, 0, 0, 0);
    const idleDays = Math.max(0, endOfDay - Date.parse(artist.lastActiveAt)) / DAY_MS;
    return (
      textPoints(params.q, [artist.stageName, ...artist.skills]) +
      textPoints(params.skills, artist.skills) +
      20 * spoken(artist).length +
      (artist.categories[0] === category ? 16 : 0) +
      (artist.reels.length > 0 ? 10 : 0) +
      (artist.portfolio.length > 0 ? 5 : 0) +
      12 / (1 + idleDays / 30) +
      10 / (1 + chordKm(artist) / 25)
    );
  }

  const keyOf = {
    relevance: (artist: Artist) => -relevance(artist),
    distance: km,
    recent: (artist: Artist) => -Date.parse(artist.lastActiveAt),
  }[params.sort ?? 'relevance'];
  return everyone
    .filter(matches)
    .map((artist) => ({ id: artist.id, key: keyOf(artist) }))
    .sort((a, b) => a.key - b.key || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}
