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
  auditioned: 'accent',
  callback: 'info',
  hold: 'waiting',
  offered: 'waiting',
  booked: 'success',
  came: 'success',
  'no-show': 'danger',
  rejected: 'danger',
  declined: 'danger',
};

/** The colour of any record's status or pipeline stage. */
export const statusTone = (status: string): Tone => STATUS_TONES[status] ?? 'neutral';

/** A status or stage in words: "on hold". */
export const statusLabel = (status: string) => (status === 'hold' ? 'on hold' : status);

/** The same, to begin a line. */
export const statusName = (status: string) =>
  statusLabel(status).replace(/^./, (first) => first.toUpperCase());

interface Props {
  status: string;
  tone?: Tone;
  label?: string;
  className?: string;
}

export function StatusBadge({
  status,
  tone = statusTone(status),
  label = statusLabel(status),
  className,
}: Props) {
  return (
    <View className={cn('self-start rounded-full px-2.5 py-1', tones[tone].tint, className)}>
      <Text
        variant="eyebrow"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className={cn('tracking-[0.6px]', tones[tone].text)}
      >
        {label}
      </Text>
    </View>
  );
}
