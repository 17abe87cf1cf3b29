import type { Application, ApplicationQuery } from '@callboard/contract';
import { hasCommitments } from '@/lib/cancellations';
import { applications } from '@/services/applications';
import { keysOf, patchRecords, useRecord } from './records';
import { inDecisionOrder } from './useCandidates';
import { useList, type Filters } from './useList';
import { CANDIDACY, defineWrite, STANDING } from './write';

const keys = keysOf('applications');

/** An application carries its candidate's stage, invite and slots. */
const follows = ['candidates', 'invites', 'slots'] as const;

export const useApplications = (filters: Filters<ApplicationQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => applications.list({ ...filters, ...paging }, signal),
    follows,
  });

export const useApplication = (id: string) => useRecord(keys, id, applications.get, follows);

export type Verdict = 'shortlisted' | 'rejected' | 'viewed';

const sendStatus = (id: string, status: Verdict) =>
  inDecisionOrder(() => applications.change(id, { status }));

// A read that crosses a verdict still says "new", and "viewed" would then undo the verdict.
const judged = new Set<string>();

export const markViewed = defineWrite({
  send: async (id: string) => judged.has(id) || sendStatus(id, 'viewed'),
  touches: ['applications'],
});

interface Judgement {
  application: Pick<Application, 'id' | 'status' | 'candidate'> & {
    artist: { stageName: string } | null;
  };
  to: Verdict;
  undoable: boolean;
}

export const judgeApplication = defineWrite({
  send: ({ application, to }: Judgement) => sendStatus(application.id, to),
  touches: ({ application: { candidate }, to }) =>
    to === 'rejected' && candidate && hasCommitments(candidate) ? CANDIDACY : STANDING,
  showEarly(client, { application: { id, status: before }, to }) {
    const show = (status: Application['status']) =>
      patchRecords<Application>(client, keys, [id], () => ({ status }));
    judged.add(id);
    show(to);
    return () => {
      judged.delete(id);
      show(before);
    };
  },
});
