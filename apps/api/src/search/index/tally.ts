import { withRoom } from './columns';

/** Counts codes. It is made to be reused: emptying it costs only as much as the codes it met. */
export class Tally {
  private counts = new Uint32Array();
  private met = new Uint32Array();
  private metCount = 0;

  makeRoom(codeCount: number) {
    this.counts = withRoom(this.counts, codeCount);
    this.met = withRoom(this.met, codeCount);
  }

  add(code: number, times: number) {
    const count = this.counts[code];
    if (count === 0) this.met[this.metCount++] = code;
    this.counts[code] = count + times;
  }

  drain(take: (code: number, count: number) => void) {
    const { counts, met, metCount } = this;
    for (let at = 0; at < metCount; at++) {
      take(met[at], counts[met[at]]);
      counts[met[at]] = 0;
    }
    this.metCount = 0;
  }
}
