import { crc32 } from 'node:zlib';
import { withRoom } from './columns';

const MAX_BYTES_PER_UNIT = 3;

/**
 * Numbers each distinct id. As strings in a Map, a million ids would take twice the memory and
 * lengthen every garbage collection.
 */
export class Ids {
  private count = 0;
  private bytes = Buffer.alloc(0);
  private starts = new Uint32Array(1);
  private hashes = new Uint32Array();
  /** An open hash table of codes plus one, at most half full. */
  private places = new Uint32Array(2);

  textOf(code: number) {
    return this.bytes.toString('utf8', this.starts[code], this.starts[code + 1]);
  }

  compare(a: number, b: number) {
    return this.compareTo(a, this.bytes, this.starts[b], this.starts[b + 1]);
  }

  /** Bytewise, as the database orders ids. On ids this short, `Buffer.compare` is slower. */
  compareTo(code: number, other: Buffer, right: number, rightEnd: number) {
    const { bytes, starts } = this;
    let left = starts[code];
    for (; left < starts[code + 1] && right < rightEnd; left++, right++) {
      if (bytes[left] !== other[right]) return bytes[left] - other[right];
    }
    return starts[code + 1] - left - (rightEnd - right);
  }

  find(id: string): number | undefined {
    const stored = this.places[this.placeOf(crc32(id), id)];
    return stored ? stored - 1 : undefined;
  }

  add(id: string): number {
    const hash = crc32(id);
    const place = this.placeOf(hash, id);
    if (this.places[place]) return this.places[place] - 1;

    const code = this.count++;
    const start = this.starts[code];
    const room = start + id.length * MAX_BYTES_PER_UNIT;
    if (room > this.bytes.length) {
      const longer = Buffer.alloc(2 * room);
      this.bytes.copy(longer, 0, 0, start);
      this.bytes = longer;
    }
    this.starts = withRoom(this.starts, code + 2);
    this.starts[code + 1] = start + this.bytes.write(id, start);
    this.hashes = withRoom(this.hashes, code + 1);
    this.hashes[code] = hash;
    this.places[place] = code + 1;
    if (2 * this.count > this.places.length) this.spreadOut();
    return code;
  }

  /** Where this id is, or else the free place for it. */
  private placeOf(hash: number, id?: string) {
    const { places, hashes } = this;
    const last = places.length - 1;
    for (let place = hash & last; ; place = (place + 1) & last) {
      const code = places[place] - 1;
      if (code < 0 || (hashes[code] === hash && this.textOf(code) === id)) return place;
    }
  }

  private spreadOut() {
    this.places = new Uint32Array(2 * this.places.length);
    for (let code = 0; code < this.count; code++) {
      this.places[this.placeOf(this.hashes[code])] = code + 1;
    }
  }
}
