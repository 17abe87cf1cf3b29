import { setImmediate as breathe } from 'node:timers/promises';
import type { ArtistTable } from './table';

/** At the least; up to twice as many are held. */
const CHANGES_KEPT = 50_000;
const ARTISTS_A_TURN = 8192;

/** Finer than `Date.now()`, and comparable between processes. */
export const preciseNow = () => performance.timeOrigin + performance.now();

/**
 * What changed artists' activity was before. Later pages of a search rank by the activity of its
 * first, or whoever became active meanwhile would jump to a page already read.
 */
export class ActivityHistory {
  private changes: { id: string; at: number; was: number }[] = [];

  private add(id: string, was: number) {
    if (this.changes.push({ id, at: preciseNow(), was }) < 2 * CHANGES_KEPT) return;
    this.changes = this.changes.slice(CHANGES_KEPT);
  }

  /** Call just before these artists change in the table. */
  note(table: ArtistTable, ids: readonly string[]) {
    for (const id of ids) {
      const slot = table.slotOf(id);
      if (slot !== undefined) this.add(id, table.columns.lastActiveAt[slot]);
    }
  }

  /** The ids of those whose activity differs between two loadings. */
  async differing(old: ArtistTable, fresh: ArtistTable) {
    const ids: string[] = [];
    for (let slot = 0; slot < old.size && ids.length < CHANGES_KEPT; slot++) {
      const id = old.idAt(slot);
      const now = fresh.columns.lastActiveAt[fresh.slotOf(id) ?? -1];
      if (now !== old.columns.lastActiveAt[slot]) ids.push(id);
      if (slot % ARTISTS_A_TURN === 0) await breathe();
    }
    return ids;
  }

  /** By slot: the activity, at that moment, of each artist who has changed since. */
  async asOf(moment: number, table: ArtistTable) {
    const { changes } = this;
    const activity = new Map<number, number>();
    // From the latest back, so that the earliest change has the last word.
    for (let at = changes.length - 1; at >= 0 && changes[at].at > moment; at--) {
      if ((changes.length - at) % ARTISTS_A_TURN === 0) await breathe();
      const { id, was } = changes[at];
      const slot = table.slotOf(id);
      if (slot === undefined) continue;
      if (was === table.columns.lastActiveAt[slot]) activity.delete(slot);
      else activity.set(slot, was);
    }
    return activity;
  }
}
