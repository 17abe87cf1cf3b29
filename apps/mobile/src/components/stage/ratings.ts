import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { tones } from '@/theme';

export const RATING_LOOKS = {
  no: { label: 'No', icon: X, tone: tones.danger },
  maybe: { label: 'Maybe', icon: CircleQuestionMark, tone: tones.waiting },
  yes: { label: 'Yes', icon: Check, tone: tones.success },
};
