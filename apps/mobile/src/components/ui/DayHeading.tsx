import dayjs from 'dayjs';
import { cn } from '@/lib/cn';
import { formatDay } from '@/lib/format';
import { Text } from './Text';

interface Props {
  date: string;
  /** The date of the row above. Only a day's first row gets the heading. */
  previous: string | undefined;
  className?: string;
}

export function DayHeading({ date, previous, className }: Props) {
  if (previous && dayjs(date).isSame(previous, 'day')) return null;
  return (
    <Text variant="eyebrow" role="heading" aria-level={2} className={cn('py-2', className)}>
      {formatDay(date)}
    </Text>
  );
}
