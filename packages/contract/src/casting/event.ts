import * as z from 'zod';
import { instant } from '../common';
import { rating } from './candidate';
import { SLOT_TYPES } from './slot';

/** The events that a candidate's history shows. */
export const HISTORY_KINDS = [
  'applied',
  'withdrew',
  'application_removed',
  'reconsidered',
  'shortlisted',
  'unshortlisted',
  'rated',
  'invited',
  'invite_accepted',
  'invite_declined',
  'invite_cancelled',
  'invite_expired',
  'requested',
  'request_reminded',
  'request_answered',
  'request_declined',
  'request_cancelled',
  'slot_proposed',
  'slot_moved',
  'slot_relocated',
  'slot_confirmed',
  'slot_declined',
  'slot_cancelled',
  'slot_missed',
  'slot_done',
  'slot_no_show',
  'slot_unmarked',
  'callback',
  'hold',
  'offered',
  'booked',
  'taken_back',
  'rejected',
  'released',
] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

export type EventKind =
  | HistoryKind
  | 'application_changed'
  | 'slot_awaits_invite'
  | 'slot_stands'
  | 'message_sent'
  | 'message_received';

export const eventDetail = z
  .object({ type: z.enum(SLOT_TYPES), start: instant, rating: rating.nullable(), takes: z.int() })
  .partial();
export type EventDetail = z.infer<typeof eventDetail>;

export const historyEvent = z.object({
  id: z.string(),
  kind: z.enum(HISTORY_KINDS),
  at: instant,
  /** The application, invite, request or slot. */
  refId: z.string().nullable(),
  detail: eventDetail,
});
export type HistoryEvent = z.infer<typeof historyEvent>;
