import type { EventKind } from '@callboard/contract';
import type { notifications } from '../db/schema';

type Row = Pick<typeof notifications.$inferSelect, 'eventKind' | 'detail'>;

/** What follows the artist's name, for each event that `audiences` gives a notification. */
const PREDICATES: Partial<Record<EventKind, (detail: Row['detail']) => string>> = {
  applied: ({ role }) => `applied for ${role}`,
  withdrew: ({ role }) => `withdrew from ${role}`,
  invite_accepted: ({ role }) => `accepted your invite for ${role}`,
  invite_declined: ({ role }) => `declined your invite for ${role}`,
  slot_confirmed: ({ role, type }) => `confirmed the ${type} for ${role}`,
  slot_declined: ({ role, type }) => `declined the ${type} for ${role}`,
  request_answered: ({ role, takes }) =>
    `${takes ? 'sent a self-tape' : 'answered your questions'} for ${role}`,
  request_declined: ({ role }) => `declined your request for ${role}`,
  message_received: () => 'sent you a message',
};

/** A hidden artist has no name. */
export const notificationText = ({ eventKind, detail }: Row, name = 'An artist') =>
  `${name} ${PREDICATES[eventKind]?.({ ...detail, role: detail.role ?? 'a role' })}`;
