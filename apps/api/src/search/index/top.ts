import quickselect from 'quickselect';

export interface Ranked {
  item: number;
  key: number;
}

/** So few are trimmed often, since a tight limit spares the caller more than the trimming costs. */
const QUICKLY_TRIMMED = 64;

/** Collects the items with the lowest keys. */
export class Top {
  /** No item with a higher key can be among them any more. */
  limit = Infinity;
  private lastItem: number | undefined;
  private readonly kept: Ranked[] = [];
  private trimAt;

  constructor(
    private readonly size: number,
    private readonly breakTie: (a: number, b: number) => number,
  ) {
    this.trimAt = size;
  }

  /** Selection never ends unless an item equals itself. */
  private readonly compare = (a: Ranked, b: Ranked) =>
    a === b ? 0 : a.key - b.key || this.breakTie(a.item, b.item);

  offer(item: number, key: number) {
    if (key > this.limit) return;
    if (key === this.limit && this.breakTie(item, this.lastItem ?? item) > 0) return;
    if (this.kept.push({ item, key }) === this.trimAt) this.trim();
  }

  private trim() {
    const { kept, size } = this;
    quickselect(kept, size - 1, 0, kept.length - 1, this.compare);
    kept.length = size;
    ({ item: this.lastItem, key: this.limit } = kept[size - 1]);
    this.trimAt = size + (size > QUICKLY_TRIMMED ? size >>> 1 : 2);
  }

  /** In order, without the first `offset`. */
  from(offset: number): Ranked[] {
    const { kept } = this;
    if (kept.length > this.size) this.trim();
    if (offset >= kept.length) return [];
    if (offset > 0) quickselect(kept, offset, 0, kept.length - 1, this.compare);
    return kept.slice(offset).sort(this.compare);
  }
}
