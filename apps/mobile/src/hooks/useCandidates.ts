import type {
  CandidateChange,
  CandidateDetail,
  CandidateOutcomes,
  PipelineRow,
} from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import { hasCommitments } from '@/lib/cancellations';
import { createQueue } from '@/lib/queue';
import { pipeline } from '@/services/pipeline';
import { patchRecords, useRecord } from './records';
import { candidateKeys, ROW_FOLLOWS } from './usePipeline';
import { CANDIDACY, defineWrite, STANDING } from './write';

/** A list's copy of a candidate has no `history`. */
export type Candidate = PipelineRow & Partial<Pick<CandidateDetail, 'history'>>;

export const useCandidate = (id: string | null | undefined) =>
  useRecord<Candidate>(candidateKeys, id, pipeline.get, ROW_FOLLOWS);

/** Quick decisions, and their undoing, must reach the API in the order they were made. */
export const inDecisionOrder = createQueue();

export interface CandidatesChange {
  rows: PipelineRow[];
  change: CandidateChange;
}

function show(client: QueryClient, rows: PipelineRow[], fieldsOf: (row: PipelineRow) => object) {
  const fields = new Map(rows.map((row) => [row.id, fieldsOf(row)]));
  patchRecords<PipelineRow>(client, candidateKeys, [...fields.keys()], ({ id }) => ({
    ...fields.get(id),
  }));
}

/** Puts back only what the change set, since a later one may have set the rest. */
function takeBack(client: QueryClient, { rows, change }: CandidatesChange) {
  show(client, rows, (row) =>
    Object.fromEntries(Object.entries(row).filter(([name]) => name in change)),
  );
}

/** One candidate's refusal is an error. Of many, each has an outcome. */
export const changeCandidates = defineWrite({
  send: ({ rows, change }: CandidatesChange, key) =>
    inDecisionOrder(async (): Promise<CandidateOutcomes> => {
      const ids = rows.map(({ id }) => id);
      const seenStages = change.stage && Object.fromEntries(rows.map((row) => [row.id, row.stage]));
      if (ids.length > 1) return pipeline.changeMany({ ...change, seenStages, ids }, key);
      await pipeline.change(ids[0], { ...change, seenStages });
      return { results: [{ id: ids[0], ok: true }] };
    }),
  touches: ({ rows, change }) =>
    change.message || (change.stage && rows.some(hasCommitments)) ? CANDIDACY : STANDING,
  showEarly(client, input) {
    const given = Object.entries(input.change).filter(([, value]) => value !== undefined);
    const { message, ...fields } = Object.fromEntries(given);
    show(client, input.rows, () => fields);
    return () => takeBack(client, input);
  },
  keep(client, { results }, { rows, change }) {
    const refused = rows.filter(({ id }) => results.some((each) => each.id === id && !each.ok));
    takeBack(client, { rows: refused, change });
  },
});
