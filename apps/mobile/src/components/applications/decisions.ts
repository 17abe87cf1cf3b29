import type { Application } from '@callboard/contract';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { statusTone } from '@/components/ui/StatusBadge';
import { tones } from '@/theme';

export const DECISIONS = {
  rejected: { label: 'Reject', icon: X, tone: tones[statusTone('rejected')] },
  shortlisted: { label: 'Shortlist', icon: Star, tone: tones[statusTone('shortlisted')] },
};
export type Verdict = keyof typeof DECISIONS;

/** Withdrawn is final, and an artist who is gone can only be turned down. */
export const canDecide = ({ status, artist }: Application, to: Verdict) =>
  status !== 'withdrawn' && (artist !== null || to === 'rejected' || status === to);
