import * as z from 'zod';
import { id, instant, MAX_BULK_ARTISTS, pageOf, pageQuery } from '../common';
import { APPLICATION_STATUSES, artistIds, withArtist } from '../casting';

export const STAGES = [
  'applied',
  'shortlisted',
  'invited',
  'accepted',
  'scheduled',
  'declined',
  'rejected',
] as const;
const stage = z.enum(STAGES);
export type Stage = z.infer<typeof stage>;
export const stageCounts = z.record(stage, z.int());
export type StageCounts = z.infer<typeof stageCounts>;

export const PIPELINE_SORTS = ['activity', 'waiting', 'distance', 'name'] as const;
export type PipelineSort = (typeof PIPELINE_SORTS)[number];

export const pipelineQuery = pageQuery.extend({
  projectId: id.optional(),
  callId: id.optional(),
  stage: stage.optional(),
  sort: z.enum(PIPELINE_SORTS).default('activity'),
});
export type PipelineQuery = z.output<typeof pipelineQuery>;

/** Where an artist stands for one role. One shortlisted for a project alone has no call. */
const standing = z.object({
  projectId: z.string(),
  projectTitle: z.string(),
  callId: z.string().nullable(),
  callTitle: z.string().nullable(),
  stage,
  /** When the stage began. */
  since: instant,
  /** The start of the slot that makes the stage `scheduled`. */
  slotStart: instant.nullable(),
});
export type Standing = z.infer<typeof standing>;

export const pipelineRow = standing.extend({
  id: z.string(),
  ...withArtist,
  activityAt: instant,
  /** How many calls the artist is still up for. */
  roleCount: z.int(),
  applicationId: z.string().nullable(),
  applicationStatus: z.enum(APPLICATION_STATUSES).nullable(),
});
export type PipelineRow = z.infer<typeof pipelineRow>;

/** `counts` ignores the stage filter. */
export const pipelinePage = pageOf(pipelineRow).extend({ counts: stageCounts });
export type PipelinePage = z.infer<typeof pipelinePage>;

/** The first rows of every stage. */
export const boardQuery = pipelineQuery.omit({ stage: true, page: true });
export const pipelineBoard = z.object({ items: z.array(pipelineRow), counts: stageCounts });
export type PipelineBoard = z.infer<typeof pipelineBoard>;

export const historyInput = z.object({ artistIds });
/** Only artists with a history are listed, each with their latest standing first. */
export const artistHistories = z.object({
  items: z.array(z.object({ artistId: z.string(), standings: z.array(standing) })),
});
export type ArtistHistories = z.infer<typeof artistHistories>;

export const applicationBulkChange = z.object({
  applicationIds: z
    .array(id)
    .min(1, 'Choose at least one applicant.')
    .max(MAX_BULK_ARTISTS, `Choose at most ${MAX_BULK_ARTISTS} applicants.`),
  status: z.literal('rejected'),
});
