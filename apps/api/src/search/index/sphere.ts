import { EARTH_RADIUS_KM, type Geo } from '@callboard/contract';

// Places are points on the unit sphere. The chord between two is twice the root of their haversine,
// so it gives the same distance, needs no trigonometry to compare, and knows no date line.

const RADIANS = Math.PI / 180;

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ lat, lng }: Geo): Vector {
  const ring = Math.cos(lat * RADIANS);
  return {
    x: ring * Math.cos(lng * RADIANS),
    y: ring * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

export const chordOf = (dx: number, dy: number, dz: number) =>
  Math.sqrt(dx * dx + dy * dy + dz * dz);

/** The distance as it is shown, in tenths of a kilometre. */
export const tenthsOfKm = (chord: number) =>
  Math.round(20 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2)));

/** Shorter chords show as at most this radius. */
export function chordLimit(radiusKm: number) {
  const tenths = Math.floor(radiusKm * 10 + 1e-9) + 0.5;
  return 2 * Math.sin(tenths / (20 * EARTH_RADIUS_KM));
}

function spreadBits(fraction: number) {
  let bits = Math.floor(fraction * 0xffff);
  bits = (bits | (bits << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

/** The place along a Z-order curve, which keeps neighbours together. */
export const curvePosition = ({ lat, lng }: Geo) =>
  ((spreadBits((lng + 180) / 360) << 1) | spreadBits((lat + 180) / 360)) >>> 0;
