import type { Commitments, Stage } from '@callboard/contract';
import { formatCount, formatDateTime } from './format';

export interface Committed extends Commitments {
  stage: Stage | null;
  artist: { stageName: string } | null;
}

const MAX_LISTED = 8;

const PROMISES: Partial<Record<Stage, string>> = {
  callback: 'the callback',
  hold: 'the hold',
  offered: 'the offer',
  booked: 'the booking',
};

export const hasCommitments = ({ openInvite, openRequests, futureSlots }: Commitments) =>
  openInvite !== null || openRequests > 0 || futureSlots.length > 0;

const cancelledFor = ({ stage, openInvite, openRequests, futureSlots }: Committed) => [
  ...(stage && PROMISES[stage] ? [PROMISES[stage]] : []),
  ...(openInvite ? [`the ${openInvite.status === 'sent' ? 'unanswered' : 'accepted'} invite`] : []),
  ...(openRequests > 0
    ? [openRequests === 1 ? 'the unanswered request' : `${openRequests} unanswered requests`]
    : []),
  ...futureSlots.map(
    ({ status, type, start }) => `the ${status} ${type} (${formatDateTime(start)})`,
  ),
];

/** What rejecting or releasing these people would cancel, a line each; or '' when nothing. */
export function describeCancellations(people: Committed[]) {
  const lines = people.flatMap((person) => {
    const cancelled = cancelledFor(person).join(', ');
    return cancelled ? [`• ${person.artist?.stageName ?? 'A hidden artist'}: ${cancelled}`] : [];
  });
  if (lines.length === 0) return '';
  const more = lines.length - MAX_LISTED;
  const told = people.some(({ futureSlots }) =>
    futureSlots.some(({ status }) => status === 'confirmed'),
  );
  return [
    'This cancels:',
    ...lines.slice(0, MAX_LISTED),
    ...(more > 0 ? [`• and the same for ${formatCount(more)} more`] : []),
    ...(told ? ['', 'An artist who confirmed a slot is told in a message.'] : []),
  ].join('\n');
}
