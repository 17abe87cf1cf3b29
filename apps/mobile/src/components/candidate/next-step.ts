import type { Announced, CallStatus } from '@callboard/contract';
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

/** What a casting director would most likely do now. */
export function nextStep(candidate: Candidate, call: CallStatus | undefined): NextStep {
  const { artist, callId, stage, since, futureSlots, slotStart, backup } = candidate;
  if (!artist) return 'cast_board';
  if (!callId) return 'choose_role';
  const hasSlot = futureSlots.length > 0;
  switch (stage) {
    case 'applied':
      return backup ? 'offered' : 'shortlist';
    case 'shortlisted':
      if (backup) return 'offered';
      return call === 'draft' ? 'open_call' : call === 'closed' ? 'schedule' : 'invite';
    case 'invited':
      return 'message';
    case 'accepted':
    case 'scheduled':
      return hasSlot ? 'open_slot' : 'schedule';
    case 'auditioned':
      return backup ? 'offered' : 'callback';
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
