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

/** A list of codes for each slot, stored end to end. */
export class CodeLists {
  starts = new Uint32Array(1);
  codes = new Uint32Array(0);
  size = 0;
  private open = 0;

  /** Adds a code to the list that the next `endList` closes. */
  push(code: number) {
    if (this.open === this.codes.length) this.codes = withRoom(this.codes, this.open + 1);
    this.codes[this.open++] = code;
  }

  pushOnce(code: number) {
    for (let at = this.starts[this.size]; at < this.open; at++) if (this.codes[at] === code) return;
    this.push(code);
  }

  endList() {
    if (++this.size === this.starts.length) this.starts = withRoom(this.starts, this.size + 1);
    this.starts[this.size] = this.open;
  }

  at(slot: number) {
    return this.codes.subarray(this.starts[slot], this.starts[slot + 1]);
  }

  pick(slots: Uint32Array): CodeLists {
    const { starts, codes } = this;
    const picked = new CodeLists();
    picked.starts = new Uint32Array(roomFor(slots.length));
    picked.codes = new Uint32Array(roomFor(this.open));
    for (let place = 0; place < slots.length; place++) {
      const end = starts[slots[place] + 1];
      for (let at = starts[slots[place]]; at < end; at++) picked.codes[picked.open++] = codes[at];
      picked.starts[++picked.size] = picked.open;
    }
    return picked;
  }
}
