import * as z from 'zod';
import { id, instant, MAX_PAGE_SIZE, pageOf, pageQuery, text } from '../common';
import { artistIds, plausibleInstant, withArtist } from './shared';

export const REQUEST_STATUSES = ['sent', 'answered', 'declined', 'cancelled'] as const;
const status = z.enum(REQUEST_STATUSES);
export type RequestStatus = z.infer<typeof status>;

export const QUESTION_KINDS = ['yes_no', 'text'] as const;
export const MAX_QUESTIONS = 10;
export const MAX_INSTRUCTIONS = 2000;
export const MAX_SIDES_MB = 20;
const MAX_TAKES = 10;

export const question = z.object({
  text: text(1, 300),
  kind: z.enum(QUESTION_KINDS, 'Choose yes_no or text.'),
});
export type Question = z.infer<typeof question>;

export const requestDetails = z
  .object({
    dueAt: plausibleInstant,
    wantsTape: z.boolean('Say whether you want a self-tape.'),
    instructions: text(0, MAX_INSTRUCTIONS).nullish(),
    /** A PDF from `POST /media`. */
    sidesPath: id.nullish(),
    questions: z
      .array(question)
      .max(MAX_QUESTIONS, `Ask at most ${MAX_QUESTIONS} questions.`)
      .optional(),
  })
  .refine(({ wantsTape, questions }) => wantsTape || Boolean(questions?.length), {
    path: ['questions'],
    error: 'Ask for a self-tape, or add a question.',
  });
export const requestBulkInput = requestDetails.safeExtend({ callId: id, artistIds });
export type RequestBulkInput = z.infer<typeof requestBulkInput>;

export const requestChange = z.object({ status: z.literal('cancelled') });
export const requestsSeen = z.object({
  requestIds: z.array(id).min(1).max(MAX_PAGE_SIZE),
  seen: z.literal(true),
});
export const reminderInput = z.object({ callId: id });
export const reminderOutcome = z.object({ reminded: z.int() });

export const requestQuery = pageQuery.extend({
  projectId: id.optional(),
  callId: id.optional(),
  artistId: id.optional(),
  status: status.optional(),
});
export type RequestQuery = z.output<typeof requestQuery>;

export const artistRequest = z.object({
  id: z.string(),
  recruiterId: z.string(),
  callId: z.string(),
  callTitle: z.string(),
  ...withArtist,
  status,
  dueAt: instant,
  wantsTape: z.boolean(),
  instructions: z.string(),
  sidesUrl: z.string().nullable(),
  questions: z.array(z.object({ text: z.string(), kind: question.shape.kind })),
  /** In the questions' order, and `yes` or `no` for a yes_no question. Empty until answered. */
  answers: z.array(z.string()),
  takes: z.array(
    z.object({ url: z.string(), thumbUrl: z.string().nullable(), durationSec: z.int() }),
  ),
  note: z.string(),
  /** Answered after it was due. */
  late: z.boolean(),
  /** The recruiter has looked at the answer. */
  seen: z.boolean(),
  sentAt: instant,
  remindedAt: instant.nullable(),
  respondedAt: instant.nullable(),
});
export type ArtistRequest = z.infer<typeof artistRequest>;

/** `counts` ignores the status filter. */
export const requestPage = pageOf(artistRequest).extend({ counts: z.record(status, z.int()) });

export const requestAnswer = z.object({
  status: z.enum(['declined', 'answered']),
  answers: z
    .array(z.union([text(0, 1000), z.boolean()], 'Use text of up to 1,000 characters.'))
    .max(MAX_QUESTIONS)
    .optional(),
  takes: z
    .array(z.object({ path: id }))
    .max(MAX_TAKES, `Send at most ${MAX_TAKES} takes.`)
    .optional(),
  note: text(0, 2000).nullish(),
});
export type RequestAnswer = z.infer<typeof requestAnswer>;
