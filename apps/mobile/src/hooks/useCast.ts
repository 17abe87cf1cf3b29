import {
  isCast,
  LIVE_STAGES,
  type CastRole,
  type PipelineRow,
  type RegretsInput,
} from '@callboard/contract';
import { useQueryClient } from '@tanstack/react-query';
import { decisions } from '@/services/decisions';
import { pipeline } from '@/services/pipeline';
import { listAll } from './useList';
import { candidateKeys, ROW_FOLLOWS } from './usePipeline';
import { useRead } from './useRead';
import { CANDIDACY, defineWrite } from './write';

const castQuery = (projectId: string) => ({
  queryKey: candidateKeys.other('cast', projectId),
  queryFn: () => pipeline.cast(projectId),
  meta: { offline: 'lists', follows: ROW_FOLLOWS } as const,
});

export const useCast = (projectId: string) => useRead(castQuery(projectId));

export const useCastRole = (row: Pick<PipelineRow, 'projectId' | 'callId'>) =>
  useCast(row.projectId).data?.roles.find(({ callId }) => callId === row.callId);

/** Every opening is booked, yet the call is open or someone other than a backup still waits. */
export const owesRegrets = (role: CastRole) =>
  isCast(role) && (role.status === 'published' || role.waiting > role.backups.length);

/** Returns the function that finds which roles these bookings have just filled. */
export function useFilledRoles() {
  const client = useQueryClient();
  return async (booked: PipelineRow[]) => {
    const casts = await Promise.allSettled(
      [...new Set(booked.map(({ projectId }) => projectId))].map(async (projectId) => {
        const query = castQuery(projectId);
        // A read that is under way may be from before the booking.
        await client.cancelQueries({ queryKey: query.queryKey });
        return client.fetchQuery({ ...query, staleTime: 0 });
      }),
    );
    // Where the read fails, the cast board still makes the offer.
    return casts
      .flatMap((cast) => (cast.status === 'fulfilled' ? cast.value.roles : []))
      .filter((role) => owesRegrets(role) && booked.some(({ callId }) => callId === role.callId));
  };
}

const COMMITTED = LIVE_STAGES.slice(LIVE_STAGES.indexOf('invited'), -1).join();

/** A role's unbooked candidates who may have an invite, a slot or a promise. */
export const useCommitted = (callId: string) =>
  useRead({
    queryKey: candidateKeys.other('committed', callId),
    queryFn: () => listAll((paging) => pipeline.list({ callId, stage: COMMITTED, ...paging })),
    meta: { follows: ROW_FOLLOWS },
  });

export const sendRegrets = defineWrite({
  send: ({ callId, ...input }: RegretsInput & { callId: string }, key) =>
    decisions.sendRegrets(callId, input, key),
  touches: ['calls', ...CANDIDACY],
});
