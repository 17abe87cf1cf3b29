import type { PipelineRow } from '@callboard/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { plural } from '@/lib/format';
import { tones } from '@/theme';
import { isDoubleBooked, isInPlay } from './decisions';
import { RATING_LOOKS } from './ratings';
import { voteMarks } from './Votes';

export const BACKUP = { label: 'Backup', icon: LifeBuoy, tone: tones.info };
const TAKES = { icon: Video, tone: tones.accent };
export const DECLINED_SLOT = { label: 'Declined the time', icon: CalendarX, tone: tones.waiting };
const CLASH = { label: 'Dates clash', icon: CalendarX, tone: tones.danger };

export const marksOf = (row: PipelineRow) => [
  ...(row.declinedSlot ? [DECLINED_SLOT] : []),
  ...(row.rating ? [RATING_LOOKS[row.rating]] : []),
  ...voteMarks(row.votes),
  ...(row.backup && isInPlay(row) && row.stage !== 'booked' ? [BACKUP] : []),
  ...(isDoubleBooked(row) ? [CLASH] : []),
  ...(row.takeCount > 0 ? [{ ...TAKES, label: plural(row.takeCount, 'take') }] : []),
];

/** A row's declined slot, rating, votes, backup mark, clash and takes. */
export function Marks({ row }: { row: PipelineRow }) {
  const marks = marksOf(row);
  if (marks.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {marks.map(({ label, icon: Icon, tone }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1">
          <Icon size={13} strokeWidth={2.5} color={tone.color} />
          <Text variant="label" className={cn('shrink text-[12px]', tone.text)}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
