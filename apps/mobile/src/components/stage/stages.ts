import { IN_THE_RUNNING, type Stage } from '@callboard/contract';
import type { Href } from 'expo-router';
import { statusName } from '@/components/ui/StatusBadge';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { STAGE_GROUPS } from './groups';

export const stageName = (stage: Stage) => statusName(stage);

/** Names a pipeline filter, which is one stage or several joined by commas. */
export function stagesName(filter: string) {
  if (filter === IN_THE_RUNNING.join()) return 'In the running';
  const group = STAGE_GROUPS.find(({ stages }) => stages.join() === filter);
  return group?.name ?? filter.split(',').map(statusName).join(', ');
}

export const totalOf = (counts: Record<string, number>) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export const pipelineLink = (params: PipelineFilters = {}): Href => ({
  pathname: '/pipeline',
  params,
});

export const candidateLink = (id: string): Href => ({
  pathname: '/candidates/[id]',
  params: { id },
});

export const castLink = (projectId: string): Href => `/projects/${projectId}/cast`;

/** Any pipeline list, one face at a time. */
export const reviewLink = (params: PipelineFilters): Href => ({ pathname: '/reviewing', params });

/** The applicants who have no verdict yet, earliest first. */
export const applicantsReviewLink = ({
  callId,
  projectId,
}: Pick<PipelineFilters, 'callId' | 'projectId'>) =>
  reviewLink({
    ...(callId ? { callId } : projectId && { projectId }),
    stage: 'applied',
    rating: 'none',
    sort: 'waiting',
  });

/** Who has answered a role's requests, and what. */
export const answersLink = (callId: string) => ({ pathname: '/requests', params: { callId } });
