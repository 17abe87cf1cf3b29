import * as z from 'zod';
import { calendarDate, id, instant, MAX_BULK_ARTISTS, pageOf, pageQuery } from '../common';
import {
  APPLICATION_STATUSES,
  artistIds,
  CALL_STATUSES,
  commitments,
  historyEvent,
  rating,
  RATINGS,
  stage,
  STAGES,
  withArtist,
} from '../casting';

export const stageCounts = z.record(stage, z.int());
export type StageCounts = z.infer<typeof stageCounts>;

export const PIPELINE_SORTS = ['activity', 'waiting', 'distance', 'name', 'votes'] as const;
export type PipelineSort = (typeof PIPELINE_SORTS)[number];

/** One of the values, or several joined by commas. */
const anyOf = (values: readonly string[]) =>
  z
    .string()
    .refine(
      (list) => list.split(',').every((value) => values.includes(value)),
      `Use one or more of: ${values.join(', ')}.`,
    )
    .meta({ examples: [values[0]] });

export const pipelineQuery = pageQuery.extend({
  projectId: id.optional(),
  callId: id.optional(),
  artistId: id.optional(),
  stage: anyOf(STAGES).optional(),
  /** Only those who have answered a request. */
  answered: z.literal('true').optional(),
  /** `none` finds the unrated. */
  rating: anyOf([...RATINGS, 'none']).optional(),
  sort: z.enum(PIPELINE_SORTS).default('activity'),
});
export type PipelineQuery = z.output<typeof pipelineQuery>;

/** Where an artist stands for one role. One shortlisted for a project alone has no call. */
const standing = z.object({
  id: z.string(),
  projectId: z.string(),
  projectTitle: z.string(),
  callId: z.string().nullable(),
  callTitle: z.string().nullable(),
  stage,
  /** When the stage began. */
  since: instant,
  /** The start of their next held slot, or else of the last that took place. */
  slotStart: instant.nullable(),
});
export type Standing = z.infer<typeof standing>;

/** Another role that the artist is still up for, whose working dates overlap this one's. */
const clash = z.object({
  id: z.string(),
  callTitle: z.string(),
  projectTitle: z.string(),
  stage,
  workStart: calendarDate,
  workEnd: calendarDate,
});
export type Clash = z.infer<typeof clash>;

export const pipelineRow = standing.extend({
  ...withArtist,
  ...commitments.shape,
  rating: rating.nullable(),
  note: z.string(),
  backup: z.boolean(),
  votes: z.array(z.object({ reviewer: z.string(), vote: rating, comment: z.string() })),
  clashes: z.array(clash),
  /** Whether they applied, or anything has been asked of them. A shortlisting is private. */
  knowsOfRole: z.boolean(),
  /** They turned a slot down, and are in play with no other. */
  declinedSlot: z.boolean(),
  activityAt: instant,
  /** How many calls the artist is still up for. */
  roleCount: z.int(),
  applicationId: z.string().nullable(),
  coverNote: z.string(),
  /** How many requests they have answered for this role. */
  answeredRequests: z.int(),
  takeCount: z.int(),
  /** What the artist lacks of the role's needs, each fit to show. */
  misses: z.array(z.string()),
  applicationStatus: z.enum(APPLICATION_STATUSES).nullable(),
});
export type PipelineRow = z.infer<typeof pipelineRow>;

/** `history` is oldest first. */
export const candidateDetail = pipelineRow.extend({ history: z.array(historyEvent) });
export type CandidateDetail = z.infer<typeof candidateDetail>;

const rows = z.array(pipelineRow);
/** `backups` are the live candidates with that mark who are not booked. */
export const castBoard = z.object({
  roles: z.array(
    z.object({
      callId: z.string(),
      title: z.string(),
      openings: z.int(),
      status: z.enum(CALL_STATUSES),
      workStart: calendarDate.nullable(),
      workEnd: calendarDate.nullable(),
      /** How many are live and not booked. */
      waiting: z.int(),
      booked: rows,
      offered: rows,
      hold: rows,
      backups: rows,
    }),
  ),
});
export type CastBoard = z.infer<typeof castBoard>;
export type CastRole = CastBoard['roles'][number];

/** Each row once, though a backup may also be on hold or have an offer. */
export const everyoneOn = (roles: CastRole[]) => [
  ...new Map(
    roles
      .flatMap(({ booked, offered, hold, backups }) => [...booked, ...offered, ...hold, ...backups])
      .map((row) => [row.id, row]),
  ).values(),
];

export const isCast = ({ booked, openings }: CastRole) => booked.length >= openings;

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
