import { withRoom } from './columns';
import { chordOf, type Vector } from './sphere';
import type { ArtistTable } from './table';

/** Covers rounding, so that a bound never cuts off a point on it. */
const SLACK = 1e-12;
const [X, Y, Z, REACH, STRIDE] = [0, 1, 2, 3, 4];

/** Bounds on the places and activity in each run of slots, by which most runs are settled unopened. */
export class Bounds {
  /** For each run, its first artist's point and the chord to its farthest. */
  private balls = new Float64Array();
  private lastActive = new Float64Array();

  constructor(
    private readonly table: ArtistTable,
    private readonly slotsInRun: number,
  ) {}

  add(slot: number) {
    const { x, y, z, lastActiveAt } = this.table.columns;
    const run = Math.floor(slot / this.slotsInRun);
    const at = run * STRIDE;
    if (slot % this.slotsInRun === 0) {
      this.balls = withRoom(this.balls, at + STRIDE);
      this.balls.set([x[slot], y[slot], z[slot]], at);
      this.lastActive = withRoom(this.lastActive, run + 1);
      this.lastActive[run] = -Infinity;
    }
    const { balls } = this;
    const chord = chordOf(
      x[slot] - balls[at + X],
      y[slot] - balls[at + Y],
      z[slot] - balls[at + Z],
    );
    balls[at + REACH] = Math.max(balls[at + REACH], chord + SLACK);
    this.lastActive[run] = Math.max(this.lastActive[run], lastActiveAt[slot]);
  }

  latestActivity(run: number) {
    return this.lastActive[run];
  }

  private chordToCentre({ x, y, z }: Vector, run: number) {
    const { balls } = this;
    const at = run * STRIDE;
    return chordOf(balls[at + X] - x, balls[at + Y] - y, balls[at + Z] - z);
  }

  /** Nobody in the run is nearer than this. */
  shortestChord(origin: Vector, run: number) {
    return Math.max(0, this.chordToCentre(origin, run) - this.balls[run * STRIDE + REACH]);
  }

  shortestChordToAny(origins: readonly Vector[], run: number) {
    let shortest = Infinity;
    for (const origin of origins) shortest = Math.min(shortest, this.shortestChord(origin, run));
    return shortest;
  }

  /** Nobody in the run is farther than this. */
  longestChord(origin: Vector, run: number) {
    return this.chordToCentre(origin, run) + this.balls[run * STRIDE + REACH];
  }
}
