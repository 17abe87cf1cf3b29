import type { ArtistRequest, RequestStatus } from '@callboard/contract';
import dayjs from 'dayjs';
import { formatAgo, formatDateTime } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import type { Tone } from '@/theme';

interface Look {
  label: string;
  tone: Tone;
}

export const REQUEST_LOOKS: Record<RequestStatus, Look> = {
  answered: { label: 'Answered', tone: 'success' },
  sent: { label: 'Waiting', tone: 'waiting' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function lookOf({ status, late, dueAt }: ArtistRequest): Look {
  if (late) return { label: 'Answered late', tone: 'waiting' };
  if (status === 'sent' && dayjs().isAfter(dueAt)) return { label: 'Overdue', tone: 'danger' };
  return REQUEST_LOOKS[status];
}

export const titleOf = ({ wantsTape, questions }: ArtistRequest) =>
  wantsTape ? (questions.length > 0 ? 'Self-tape and questions' : 'Self-tape') : 'Questions';

export const timingOf = ({ dueAt, remindedAt, respondedAt }: ArtistRequest) =>
  dotted(
    `Due ${formatDateTime(dueAt)}`,
    respondedAt
      ? `Replied ${formatAgo(respondedAt)}`
      : remindedAt !== null && `Reminded ${formatAgo(remindedAt)}`,
  );

/** The answer to the question at this place, as it is shown. */
export function answerAt({ questions, answers }: ArtistRequest, at: number) {
  const answer = answers.at(at);
  if (!answer) return undefined;
  if (questions[at].kind === 'text') return { text: answer, className: 'text-ink' };
  return answer === 'yes'
    ? { text: 'Yes', className: 'font-semibold text-success' }
    : { text: 'No', className: 'font-semibold text-danger' };
}
