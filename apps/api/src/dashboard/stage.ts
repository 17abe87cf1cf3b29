import type { NeedKind, Stage } from '@callboard/contract';
import { groupByRole, type Dealings, type Records } from './dealings';

interface Verdict {
  stage: Stage;
  since: string;
  slotStart?: string;
  need?: { kind: NeedKind; refId: string; at: string };
}

export const isOut = (stage: Stage) => stage === 'declined' || stage === 'rejected';

/** Instants here are all UTC in one format, so they order as text. */
export const inTimeOrder = (instants: (string | null | undefined | false)[]) =>
  instants.filter((instant) => typeof instant === 'string').sort();

/** The furthest that the records take the artist. A rejection ends whatever began before it. */
function judge(dealings: Dealings): Verdict | undefined {
  const application = dealings.applications.at(0);
  const rejectedAt = application?.status === 'rejected' ? application.statusAt : '';
  const standing = <Row extends { createdAt: string }>(rows: Row[]) =>
    rows.filter(({ createdAt }) => createdAt > rejectedAt);
  const invites = standing(dealings.invites);
  const slots = standing(dealings.slots);
  const pending = invites.find(({ status }) => status === 'sent');

  // A slot offered with an invite waits for that answer; one that passed unanswered never happened.
  const booked = slots.filter(({ id, status, isAhead }) =>
    status === 'proposed'
      ? isAhead && id !== pending?.slotId
      : status === 'confirmed' || status === 'done',
  );
  const slot = booked.find(({ isAhead }) => isAhead) ?? booked.at(-1);
  const refused = slots.findLast(
    ({ status, updatedAt }) =>
      status === 'declined' && !booked.some((other) => other.isAhead || other.start > updatedAt),
  );
  const rebook: Verdict['need'] = refused && {
    kind: 'declined_slot',
    refId: refused.id,
    at: refused.updatedAt,
  };
  if (slot)
    return { stage: 'scheduled', since: slot.createdAt, slotStart: slot.start, need: rebook };

  const accepted = invites.find(({ status }) => status === 'accepted');
  if (accepted) {
    const since = accepted.respondedAt ?? accepted.createdAt;
    const need = rebook ?? { kind: 'accepted_invite', refId: accepted.id, at: since };
    return { stage: 'accepted', since, need };
  }
  if (pending) {
    const need = { kind: 'expiring_invite', refId: pending.id, at: pending.expiresAt } as const;
    return { stage: 'invited', since: pending.createdAt, need };
  }

  const declinedAt = inTimeOrder([
    ...invites.map(({ status, respondedAt }) => status === 'declined' && respondedAt),
    application?.status === 'withdrawn' && application.statusAt,
    refused?.updatedAt,
  ]).at(-1);
  const appliedSince = declinedAt && application && application.createdAt > declinedAt;
  if (declinedAt && !appliedSince) {
    return {
      stage: 'declined',
      since: declinedAt,
      need: rebook?.at === declinedAt ? rebook : undefined,
    };
  }

  const shortlisting = standing(dealings.shortlistings).at(0);
  if (shortlisting) return { stage: 'shortlisted', since: shortlisting.createdAt };
  if (rejectedAt) return { stage: 'rejected', since: rejectedAt };
  return application && { stage: 'applied', since: application.createdAt };
}

/** Opening an application is no activity: it would move the row from under the reader. */
const lastActivity = ({ applications, shortlistings, invites, slots }: Dealings) =>
  inTimeOrder([
    ...applications.map((row) => (row.status === 'viewed' ? row.createdAt : row.statusAt)),
    ...shortlistings.map((row) => row.createdAt),
    ...invites.map((row) => row.respondedAt ?? row.createdAt),
    ...slots.map((row) => row.updatedAt),
  ]).at(-1);

const nextChange = ({ invites, slots }: Dealings) =>
  inTimeOrder([
    ...invites.map(({ status, expiresAt }) => status === 'sent' && expiresAt),
    ...slots.map(({ isAhead, start }) => isAhead && start),
  ]).at(0);

/** Where each artist stands for each role. A lapsed invite alone leaves no standing. */
export function standingsOf(records: Records) {
  const all = groupByRole(records).flatMap((dealings) => {
    const verdict = judge(dealings);
    if (!verdict) return [];
    const activityAt = lastActivity(dealings) ?? verdict.since;
    return { ...dealings, ...verdict, activityAt, staleAt: nextChange(dealings) };
  });
  const place = ({ projectId, artistId }: Dealings) => `${projectId}:${artistId}`;
  const withRole = new Set(all.filter(({ callId, stage }) => callId && !isOut(stage)).map(place));
  return all.filter((standing) => standing.callId ?? !withRole.has(place(standing)));
}
