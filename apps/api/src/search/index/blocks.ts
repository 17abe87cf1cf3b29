import { withRoom } from './columns';
import { blockOf, firstSlot, passing, type Selection } from './selection';
import { chordLimit, chordOf, type Vector } from './sphere';
import type { ArtistTable } from './table';

/** Covers rounding, so that a bound never cuts off a point on it. */
const SLACK = 1e-12;
const [X, Y, Z, REACH, STRIDE] = [0, 1, 2, 3, 4];

/** Bounds on each block's places and activity, by which most blocks are settled unopened. */
export class Blocks {
  /** For each block, its first artist's point and the chord to its farthest. */
  private balls = new Float64Array();
  private lastActive = new Float64Array();

  constructor(private readonly columns: ArtistTable['columns']) {}

  add(slot: number) {
    const { x, y, z, lastActiveAt } = this.columns;
    const block = blockOf(slot);
    const at = block * STRIDE;
    if (slot === firstSlot(block)) {
      this.balls = withRoom(this.balls, at + STRIDE);
      this.balls.set([x[slot], y[slot], z[slot]], at);
      this.lastActive = withRoom(this.lastActive, block + 1);
      this.lastActive[block] = -Infinity;
    }
    const { balls } = this;
    const chord = chordOf(
      x[slot] - balls[at + X],
      y[slot] - balls[at + Y],
      z[slot] - balls[at + Z],
    );
    balls[at + REACH] = Math.max(balls[at + REACH], chord + SLACK);
    this.lastActive[block] = Math.max(this.lastActive[block], lastActiveAt[slot]);
  }

  latestActivity(block: number) {
    return this.lastActive[block];
  }

  chordToSlot(origin: Vector, slot: number) {
    const { x, y, z } = this.columns;
    return chordOf(x[slot] - origin.x, y[slot] - origin.y, z[slot] - origin.z);
  }

  private chordToCentre({ x, y, z }: Vector, block: number) {
    const { balls } = this;
    const at = block * STRIDE;
    return chordOf(balls[at + X] - x, balls[at + Y] - y, balls[at + Z] - z);
  }

  /** Nobody in the block is nearer than this. */
  shortestChord(origin: Vector, block: number) {
    return Math.max(0, this.chordToCentre(origin, block) - this.balls[block * STRIDE + REACH]);
  }

  within(selection: Selection, origin: Vector, radiusKm: number): Selection {
    const limit = chordLimit(radiusKm);
    const isInside = (slot: number) => this.chordToSlot(origin, slot) < limit;
    return selection.narrow((block, bits) => {
      const chord = this.chordToCentre(origin, block);
      const reach = this.balls[block * STRIDE + REACH];
      if (chord - reach >= limit) return 0;
      return chord + reach < limit ? bits : passing(block, bits, isInside);
    });
  }
}
