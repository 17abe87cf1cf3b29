import { IN_THE_RUNNING, type Stage } from '@callboard/contract';
import type { Href } from 'expo-router';
import { statusName, statusTone } from '@/components/ui/StatusBadge';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { tones } from '@/theme';

export const stageName = (stage: Stage) => statusName(stage);

/** Names a pipeline filter, which is one stage or several joined by commas. */
export const stagesName = (filter: string) =>
  filter === IN_THE_RUNNING.join()
    ? 'In the running'
    : filter.split(',').map(statusName).join(', ');

/** Stages that share a status colour must still differ side by side. */
const FILLS: Partial<Record<Stage, string>> = {
  accepted: 'bg-success/50',
  scheduled: 'bg-success/75',
  auditioned: 'bg-accent/50',
  callback: 'bg-info/50',
  hold: 'bg-waiting/50',
  offered: 'bg-waiting/75',
  rejected: 'bg-danger/50',
};
export const stageFill = (stage: Stage) => FILLS[stage] ?? tones[statusTone(stage)].fill;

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
