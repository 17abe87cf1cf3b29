import { isLive, type Announced, type CastRole } from '@callboard/contract';
import { takesDates } from '@/components/stage/decisions';
import type { Candidate } from '@/hooks/useCandidates';

export type NextStep =
  | Announced
  | 'choose_role'
  | 'shortlist'
  | 'open_call'
  | 'invite'
  | 'message'
  | 'schedule'
  | 'open_slot'
  | 'cast_board';

const isShort = ({ openings, booked, offered, hold }: CastRole) =>
  booked.length + offered.length + hold.length < openings;

/** What a casting director would most likely do now. */
export function nextStep(candidate: Candidate, role: CastRole | undefined): NextStep {
  const { artist, callId, stage, since, futureSlots, slotStart, backup } = candidate;
  if (!artist) return 'cast_board';
  if (!callId) return 'choose_role';
  if (backup && isLive(stage) && !takesDates(stage) && role && isShort(role)) return 'offered';
  const hasSlot = futureSlots.length > 0;
  switch (stage) {
    case 'applied':
      return 'shortlist';
    case 'shortlisted':
      if (role?.status === 'draft') return 'open_call';
      return role?.status === 'closed' ? 'schedule' : 'invite';
    case 'invited':
      return 'message';
    case 'accepted':
    case 'scheduled':
      return hasSlot ? 'open_slot' : 'schedule';
    case 'auditioned':
      return 'callback';
    case 'callback':
      if (hasSlot) return 'open_slot';
      return slotStart && slotStart > since ? 'offered' : 'schedule';
    case 'hold':
      return 'offered';
    case 'offered':
      return 'booked';
    default:
      return 'cast_board';
  }
}
