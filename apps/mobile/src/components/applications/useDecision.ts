import type { Application } from '@callboard/contract';
import { judgeApplication, type Verdict } from '@/hooks/useApplications';
import { useWrite } from '@/hooks/useWrite';
import { describeCancellations } from '@/lib/cancellations';
import { confirmEnding } from '@/stores/confirm-ending';
import { toast } from '@/stores/toast';

const OUTCOMES = { shortlisted: 'shortlisted', rejected: 'rejected', viewed: 'is back in review' };

/** Shortlists or rejects an applicant. The change shows at once, and its toast offers Undo. */
export function useDecision() {
  const write = useWrite(judgeApplication, {
    onSuccess: (_saved, { application, to, undoable }) => {
      const { status, artist } = application;
      const undo = () =>
        void write.run({
          application: { ...application, status: to },
          to: status === 'shortlisted' || status === 'rejected' ? status : 'viewed',
          undoable: false,
        });
      toast(`${artist?.stageName ?? 'Applicant'} ${OUTCOMES[to]}`, {
        action: undoable ? { label: 'Undo', onPress: undo } : undefined,
      });
    },
  });
  async function decide(application: Application, to: Verdict) {
    const { candidate, artist } = application;
    const ending = to === 'rejected' && candidate ? [{ ...candidate, artist }] : undefined;
    if (ending && !(await confirmEnding('rejected', ending))) return;
    // What was cancelled cannot be brought back.
    await write.run({ application, to, undoable: !(ending && describeCancellations(ending)) });
  }
  return (application: Application, to: Verdict): void => void decide(application, to);
}
