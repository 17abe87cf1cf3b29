import FlatQueue from 'flatqueue';

type Compare<T> = (a: T, b: T) => number;

/** The first few in order, without sorting a long list whole. */
function firstInOrder<T>(items: T[], count: number, compare: Compare<T>): T[] {
  const first: T[] = [];
  let last: T | undefined;
  for (const item of items) {
    if (last !== undefined && compare(item, last) > 0) continue;
    if (first.push(item) < 2 * count + 32) continue;
    first.sort(compare).length = count;
    last = first[count - 1];
  }
  return first.sort(compare).slice(0, count);
}

/** Collects one page of the items with the lowest keys. */
export class Top {
  /** No item with a higher key can reach the page any more. */
  limit = Infinity;
  /** The lowest keys so far, negated so that the highest of them is at the head. */
  private readonly lowest = new FlatQueue<number>();
  private readonly items: number[] = [];
  private readonly keys: number[] = [];

  constructor(
    private readonly offset: number,
    private readonly size: number,
    private readonly breakTie: Compare<number>,
  ) {}

  offer(item: number, key: number) {
    if (key > this.limit) return;
    this.items.push(item);
    this.keys.push(key);
    if (key === this.limit) return;
    const { lowest } = this;
    const wanted = this.offset + this.size;
    lowest.push(item, -key);
    if (lowest.length > wanted) lowest.pop();
    if (lowest.length === wanted) this.limit = -lowest.values[0];
  }

  /** Call once, after the last offer. */
  page(): { item: number; key: number }[] {
    const { lowest, items, keys, offset, breakTie } = this;
    if (lowest.length <= offset) return [];
    while (lowest.length > offset + 1) lowest.pop();
    const firstKey = -lowest.values[0];
    const contenders: number[] = [];
    let skip = offset;
    keys.forEach((key, at) => {
      if (key < firstKey) skip--;
      else if (key <= this.limit) contenders.push(at);
    });
    const compare = (a: number, b: number) => keys[a] - keys[b] || breakTie(items[a], items[b]);
    return firstInOrder(contenders, skip + this.size, compare)
      .slice(skip)
      .map((at) => ({ item: items[at], key: keys[at] }));
  }
}
