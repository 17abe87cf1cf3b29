import type { Application } from '@callboard/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { patchCached } from '@/hooks/useWorkflow';
import { useWrite } from '@/hooks/useWrite';
import { applications } from '@/services/workflow';
import { toast } from '@/stores/toast';

export type Decision = 'shortlisted' | 'rejected' | 'viewed';
type Applicant = Pick<Application, 'id' | 'status'> & { artist: { stageName: string } | null };

const OUTCOMES = { shortlisted: 'shortlisted', rejected: 'rejected', viewed: 'is back in review' };

interface Change {
  application: Applicant;
  to: Decision;
  undoable: boolean;
}

/** Shortlists or rejects an applicant. The change shows at once, and its toast offers Undo. */
export function useDecision() {
  const client = useQueryClient();
  // Quick changes of mind must reach the API in the order in which they were made.
  const lastSent = useRef<Promise<unknown>>(Promise.resolve());
  const write = useWrite({
    send: ({ application, to }: Change) => {
      patchCached(client, applications, application.id, { status: to });
      const send = () => applications.change(application.id, { status: to });
      lastSent.current = lastSent.current.then(send, send);
      return lastSent.current;
    },
    onError: (_error, { application }) =>
      patchCached(client, applications, application.id, { status: application.status }),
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
