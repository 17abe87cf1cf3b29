import { ENDED_STAGES, type Stage, type StageCounts } from '@callboard/contract';

export interface StageGroup {
  name: string;
  stages: readonly Stage[];
  fill: string;
}

export const LIVE_GROUPS: StageGroup[] = [
  { name: 'Applied', stages: ['applied'], fill: 'bg-accent' },
  { name: 'Shortlisted', stages: ['shortlisted'], fill: 'bg-info' },
  {
    name: 'Auditions',
    stages: ['invited', 'accepted', 'scheduled', 'auditioned'],
    fill: 'bg-muted',
  },
  { name: 'Finalists', stages: ['callback', 'hold', 'offered'], fill: 'bg-waiting' },
  { name: 'Booked', stages: ['booked'], fill: 'bg-success' },
];
export const OUT: StageGroup = { name: 'Out', stages: ENDED_STAGES, fill: 'bg-danger' };
export const STAGE_GROUPS = [...LIVE_GROUPS, OUT];

export const countIn = ({ stages }: StageGroup, counts: StageCounts) =>
  stages.reduce((sum, stage) => sum + counts[stage], 0);

/** The group that holds every stage of a pipeline filter. */
export const groupOf = (filter: string | undefined) =>
  STAGE_GROUPS.find(({ stages }) =>
    filter?.split(',').every((wanted) => stages.some((stage) => stage === wanted)),
  );
