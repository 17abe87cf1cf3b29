import type { CastingCall } from '@callboard/contract';
import { GENDER_LABELS } from '@/lib/talent/labels';

export const CALL_GENDER_LABELS = { any: 'Any', ...GENDER_LABELS };
export const MODE_LABELS = { in_person: 'In person', remote: 'Remote' };

export const placeOf = ({ mode, city }: CastingCall) => (mode === 'remote' ? 'Remote' : city);
