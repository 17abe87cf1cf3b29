import type { Application } from '@callboard/contract';
import { useQueryClient } from '@tanstack/react-query';
import { patchCached } from '@/hooks/useWorkflow';
import { useWrite } from '@/hooks/useWrite';
import { createQueue } from '@/lib/queue';
import { applications } from '@/services/workflow';
import { toast } from '@/stores/toast';

type Decision = 'shortlisted' | 'rejected' | 'viewed';
type Applicant = Pick<Application, 'id' | 'status'> & { artist: { stageName: string } | null };

const OUTCOMES = { shortlisted: 'shortlisted', rejected: 'rejected', viewed: 'is back in review' };

const inOrder = createQueue();
const sendStatus = (id: string, status: Decision) =>
  inOrder(() => applications.change(id, { status }));

// A read that crosses a decision still says "new", and "viewed" would then undo the decision.
const decided = new Set<string>();
export const markViewed = async (id: string) => decided.has(id) || sendStatus(id, 'viewed');

interface Change {
  application: Applicant;
  to: Decision;
  undoable: boolean;
}

/** Shortlists or rejects an applicant. The change shows at once, and its toast offers Undo. */
export function useDecision() {
  const client = useQueryClient();
  const write = useWrite({
    send: ({ application, to }: Change) => {
      decided.add(application.id);
      patchCached(client, applications, application.id, { status: to });
      return sendStatus(application.id, to);
    },
    onError: (_error, { application }) => {
      decided.delete(application.id);
      patchCached(client, applications, application.id, { status: application.status });
    },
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
  return (application: Applicant, to: Decision): void =>
    void write.run({ application, to, undoable: true });
}
