import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { isRefusal } from '@/lib/api-error';
import type { Verdict } from '@/lib/verdicts';
import { applications } from '@/services/applications';
import { pipeline } from '@/services/pipeline';
import { passOf, setPass, useReviewPasses } from '@/stores/review-passes';
import { toast } from '@/stores/toast';
import { inDecisionOrder } from './useCandidates';
import { useWrite } from './useWrite';
import { defineWrite, STANDING } from './write';

async function sendVerdict({ candidateId, applicationId, rating, move }: Verdict) {
  if (!move) return pipeline.change(candidateId, { rating });
  const seenStages = { [candidateId]: move.from };
  try {
    if (move.to !== 'applied' || !applicationId)
      return await pipeline.change(candidateId, { rating, stage: move.to, seenStages });
    const rated = await pipeline.change(candidateId, { rating, seenStages });
    await applications.change(applicationId, { status: 'viewed' });
    return rated;
  } catch (error) {
    if (!isRefusal(error) || error.code !== 'stage_changed') throw error;
    // What was decided meanwhile stands, and the verdict is only a rating.
    return pipeline.change(candidateId, { rating });
  }
}

const saveVerdict = defineWrite({
  send: (verdict: Verdict) => inDecisionOrder(() => sendVerdict(verdict)),
  touches: STANDING,
});

/** Sending waits this long, so that it does not hold up the next face. */
const DRAWING_MS = 120;

const useSending = create<Record<string, boolean>>(() => ({}));

/** Saves a list's verdicts in order, behind the reviewer. After a failure the rest wait for a retry. */
export function useVerdictOutbox(list: string) {
  const waiting = useReviewPasses((passes) => passes[list]?.unsaved.length ?? 0);
  const sending = useSending((lists) => lists[list]);
  const isOnScreen = useRef(false);
  useEffect(() => {
    isOnScreen.current = true;
    return () => void (isOnScreen.current = false);
  }, []);

  const drop = (done: Verdict) =>
    setPass(list, { unsaved: passOf(list).unsaved.filter(({ id }) => id !== done.id) });

  const { run } = useWrite(saveVerdict, {
    onSuccess: (_saved, verdict) => drop(verdict),
    onError(error, verdict) {
      if (!isRefusal(error) || error.status === 429) return isOnScreen.current;
      drop(verdict);
      toast(`A verdict was not saved. ${error.message}`, { tone: 'danger' });
      return true;
    },
    retryWith: () => retry,
  });

  async function retry() {
    if (useSending.getState()[list]) return;
    useSending.setState({ [list]: true });
    await new Promise((resolve) => setTimeout(resolve, DRAWING_MS));
    let tried: Verdict | undefined;
    for (let next; (next = passOf(list).unsaved[0]) && next !== tried; tried = next)
      await run(next);
    useSending.setState({ [list]: false });
  }

  function add(verdict: Verdict) {
    setPass(list, { unsaved: [...passOf(list).unsaved, verdict] });
    void retry();
  }

  return { add, retry, stuck: sending ? 0 : waiting };
}
