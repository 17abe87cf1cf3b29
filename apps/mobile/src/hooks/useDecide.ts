import type { CandidateChange, CandidateOutcomes, PipelineRow } from '@callboard/contract';
import { confirmEnding } from '@/stores/confirm-ending';
import { changeCandidates, type CandidatesChange } from './useCandidates';
import { useWrite, type WriteOptions } from './useWrite';

/**
 * Sets the stage, rating, note or backup mark of one candidate or many, and shows it at once.
 * A rejection or release first lists what it would cancel, and asks.
 */
export function useDecide(options?: WriteOptions<CandidatesChange, CandidateOutcomes>) {
  const { run, pending } = useWrite(changeCandidates, options);

  /** Resolves to undefined when the recruiter says no, or the save fails. */
  async function decide(rows: PipelineRow[], change: CandidateChange) {
    const { stage } = change;
    const isEnding = stage === 'rejected' || stage === 'released';
    if (isEnding && !(await confirmEnding(stage, rows))) return undefined;
    return run({ rows, change });
  }

  return { decide, pending };
}
