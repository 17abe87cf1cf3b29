import { pipeline } from '@/services/pipeline';
import { candidateKeys, ROW_FOLLOWS } from './usePipeline';
import { useRead } from './useRead';

const castQuery = (projectId: string) => ({
  queryKey: candidateKeys.other('cast', projectId),
  queryFn: () => pipeline.cast(projectId),
  meta: { offline: 'lists', follows: ROW_FOLLOWS } as const,
});

export const useCast = (projectId: string) => useRead(castQuery(projectId));
