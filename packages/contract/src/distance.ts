import type { Geo } from './common';

export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** Haversine distance, rounded to one decimal. */
export function distanceKm(from: Geo, to: Geo): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return Math.round(20 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)))) / 10;
}

/** Exact distances from three points would reveal a home, so distances use this coarser point. */
export function coarsePoint({ lat, lng }: Geo, decimals: number): Geo {
  const scale = 10 ** decimals;
  return { lat: Math.round(lat * scale) / scale, lng: Math.round(lng * scale) / scale };
}
