import type { Ballots } from './ballots';
import { sendVote, type Failure } from './requests';

const RETRY_MS = 5000;

/** Sends votes one at a time, so that a later one never overtakes an earlier. */
export function createOutbox(onAnswer: (failure?: Failure) => void) {
  const waiting: { ballots: Ballots; candidateId: string }[] = [];
  let isSending = false;
  let timer: number | undefined;

  async function send({ ballots, candidateId }: (typeof waiting)[number]) {
    const { vote, comment, isSent } = ballots.get(candidateId);
    if (!vote || isSent) return undefined;
    const { failure } = await sendVote({ candidateId, reviewer: ballots.reviewer, vote, comment });
    const now = ballots.get(candidateId);
    if (!failure && now.vote === vote && now.comment === comment) {
      ballots.change(candidateId, { isSent: true });
    }
    return failure;
  }

  async function flush() {
    if (isSending) return;
    isSending = true;
    clearTimeout(timer);
    const failed: typeof waiting = [];
    let trouble: Failure | undefined;
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      const failure = await send(next);
      onAnswer(failure ?? trouble);
      // A 404 is for someone who has left the link, or for the link itself.
      if (!failure || failure.status === 404) continue;
      trouble = failure;
      failed.push(next);
      // Unless this one vote was at fault, the others would fare no better.
      if (failure.status !== 422) break;
    }
    waiting.unshift(...failed);
    isSending = false;
    if (waiting.length > 0) timer = setTimeout(flush, RETRY_MS);
  }

  function add(ballots: Ballots, candidateId: string) {
    const isQueued = waiting.some(
      (each) => each.ballots === ballots && each.candidateId === candidateId,
    );
    if (!isQueued) waiting.push({ ballots, candidateId });
    void flush();
  }

  return { add, flush };
}
