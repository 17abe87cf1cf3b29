import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tones, type Tone } from '@/theme';
import { Text } from './Text';

const STATUS_TONES: Record<string, Tone> = {
  new: 'accent',
  applied: 'accent',
  viewed: 'waiting',
  sent: 'waiting',
  invited: 'waiting',
  proposed: 'waiting',
  shortlisted: 'info',
  active: 'success',
  published: 'success',
  accepted: 'success',
  confirmed: 'success',
  scheduled: 'success',
  rejected: 'danger',
  declined: 'danger',
};

/** The colour of any record's status or pipeline stage. */
export const statusTone = (status: string): Tone => STATUS_TONES[status] ?? 'neutral';

interface Props {
  status: string;
  tone?: Tone;
  label?: string;
  className?: string;
}

export function StatusBadge({
  status,
  tone = statusTone(status),
  label = status,
  className,
}: Props) {
  return (
    <View className={cn('self-start rounded-full px-2.5 py-1', tones[tone].tint, className)}>
      <Text
        variant="eyebrow"
        numberOfLines={1}
        className={cn('tracking-[0.6px]', tones[tone].text)}
      >
        {label}
      </Text>
    </View>
  );
}
