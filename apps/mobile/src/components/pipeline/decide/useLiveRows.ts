import type { PipelineRow } from '@callboard/contract';
import { useCandidate } from '@/hooks/useCandidates';

/** The rows that a sheet opened with, as they now are. A lone row that has left `shown` is read. */
export function useLiveRows(opened: PipelineRow[], shown: PipelineRow[]) {
  const find = (id: string) => shown.find((row) => row.id === id);
  const isLost = opened.length === 1 && !find(opened[0].id);
  const { data, isFetchedAfterMount } = useCandidate(isLost ? opened[0].id : undefined);
  if (isLost && data && isFetchedAfterMount) return [data];
  return opened.map((row) => find(row.id) ?? row);
}
