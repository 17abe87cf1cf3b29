import { setImmediate as breathe } from 'node:timers/promises';
import type { ArtistIndex } from './index/artist-index';
import { emptySet, type Selection } from './index/selection';
import type { Surroundings } from './surroundings';

const TURN_MS = 5;

/** One request's work on the artists who were visible when it began. */
export class Run {
  readonly everyone: Selection;
  readonly contacted;
  readonly tagged;
  readonly liked;
  private readonly known = new Map<string, Promise<unknown>>();
  private turnEndsAt = performance.now() + TURN_MS;

  constructor(
    readonly index: ArtistIndex,
    readonly around: Surroundings,
  ) {
    this.everyone = index.everyone;
    // An artist who changes later moves to another slot, so ids are looked up at once.
    this.contacted = around.contactedIds && this.setOf(around.contactedIds);
    this.tagged = around.taggedIds && this.setOf(around.taggedIds);
    this.liked = around.liked && this.setOf([around.liked.id]);
  }

  setOf(ids: readonly string[]) {
    const { table } = this.index;
    const set = emptySet(table.size);
    for (const id of ids) {
      const slot = table.slotOf(id);
      if (slot !== undefined) set.add(slot);
    }
    return set;
  }

  get isTurnOver() {
    return performance.now() > this.turnEndsAt;
  }

  /** Called between steps, so that a long search lets other requests through. */
  async pace() {
    if (!this.isTurnOver) return;
    await breathe();
    this.turnEndsAt = performance.now() + TURN_MS;
  }

  /** Ways out and near misses repeat most of a search, so its dear parts are made once. */
  once<Made>(key: unknown[], make: () => Promise<Made> | Made): Promise<Made> {
    const text = JSON.stringify(key);
    const made = this.known.get(text) ?? this.pace().then(make);
    this.known.set(text, made);
    return made as Promise<Made>;
  }
}
