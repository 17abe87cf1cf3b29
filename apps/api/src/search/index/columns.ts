export type Column = Uint16Array | Uint32Array | Float64Array;

const blank = <C extends Column>(like: C, length: number) =>
  new (like.constructor as new (length: number) => C)(length);

/** The column itself if it has this many places, else a longer copy. */
export function withRoom<C extends Column>(column: C, length: number): C {
  if (length <= column.length) return column;
  const longer = blank(column, 2 * length);
  longer.set(column);
  return longer;
}

/** Leaves room for later additions. Pages that are never written take no memory. */
export const roomFor = (length: number) => length + (length >>> 3) + 64;

/** A new column of the values at these places. */
export function pick<C extends Column>(column: C, places: Uint32Array): C {
  const picked = blank(column, roomFor(places.length));
  for (let at = 0; at < places.length; at++) picked[at] = column[places[at]];
  return picked;
}
