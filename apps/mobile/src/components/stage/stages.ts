import type { Stage } from '@callboard/contract';
import type { Href } from 'expo-router';
import { statusTone } from '@/components/ui/StatusBadge';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { tones } from '@/theme';

export const stageName = (stage: string) => stage[0].toUpperCase() + stage.slice(1);

/** Stages that share a status colour must still differ side by side. */
const FILLS: Partial<Record<Stage, string>> = {
  accepted: 'bg-success/50',
  rejected: 'bg-muted/50',
};
export const stageFill = (stage: Stage) => FILLS[stage] ?? tones[statusTone(stage)].fill;

export const totalOf = (counts: Record<string, number>) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export const pipelineLink = (params: PipelineFilters = {}): Href => ({
  pathname: '/pipeline',
  params,
});
