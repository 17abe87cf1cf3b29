import type { Application, ApplicationQuery } from '@callboard/contract';
import { createQueue } from '@/lib/queue';
import { applications } from '@/services/applications';
import { keysOf, patchRecords, useRecord } from './records';
import { useList, type Filters } from './useList';
import { CANDIDACY, defineWrite } from './write';

const keys = keysOf('applications');

export const useApplications = (filters: Filters<ApplicationQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => applications.list({ ...filters, ...paging }, signal),
  });

export const useApplication = (id: string) => useRecord(keys, id, applications.get);

export type Verdict = 'shortlisted' | 'rejected' | 'viewed';

const inOrder = createQueue();
const sendStatus = (id: string, status: Verdict) =>
  inOrder(() => applications.change(id, { status }));

// A read that crosses a verdict still says "new", and "viewed" would then undo the verdict.
const judged = new Set<string>();

export const markViewed = defineWrite({
  send: async (id: string) => judged.has(id) || sendStatus(id, 'viewed'),
  touches: ['applications'],
});

interface Judgement {
  application: Pick<Application, 'id' | 'status'> & { artist: { stageName: string } | null };
  to: Verdict;
  undoable: boolean;
}

export const judgeApplication = defineWrite({
  send: ({ application, to }: Judgement) => sendStatus(application.id, to),
  touches: CANDIDACY,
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

export const rejectApplications = defineWrite({
  send: applications.rejectMany,
  touches: CANDIDACY,
});
