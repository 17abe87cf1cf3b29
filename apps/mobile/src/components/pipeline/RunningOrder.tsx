import type { AuditionDayPlan } from '@callboard/contract';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { formatSpan } from '@/components/schedule/slot-text';
import { Avatar } from '@/components/ui/Headshot';
import { Text } from '@/components/ui/Text';
import { formatDay, formatTime } from '@/lib/format';
import type { Recipient } from '@/stores/contact';

const LEFT_OUT: Record<string, string> = {
  already_booked: 'Already booked',
  not_found: 'Unavailable',
};

interface Props {
  plan: AuditionDayPlan;
  artists: Recipient[];
}

/** The planned slots among those that they step around, then whoever is left out. */
export function RunningOrder({ plan: { results, busy }, artists }: Props) {
  const lines = [
    ...results.map(({ artistId, start, code = '' }) => {
      const artist = artists.find(({ id }) => id === artistId);
      return { start, artist, note: LEFT_OUT[code] };
    }),
    ...busy.map((slot) => ({
      start: slot.start,
      artist: undefined,
      note: `Busy ${formatSpan(slot)}`,
    })),
  ].sort((a, b) => Number(!a.start) - Number(!b.start) || dayjs(a.start).diff(b.start));
  return (
    <View
      role="list"
      aria-label="Running order"
      className="rounded-xl border border-line bg-card px-3.5 pb-1.5"
    >
      {lines.map(({ start, artist, note }, at) => (
        <View key={at} role="listitem">
          {(at === 0 || (start && !dayjs(start).isSame(lines[at - 1].start, 'day'))) && (
            <Text variant="eyebrow" className="pb-1 pt-3">
              {start ? formatDay(start) : 'Left out'}
            </Text>
          )}
          <View className="min-h-10 flex-row items-center gap-2.5">
            <Text variant="label" className="min-w-[66px]">
              {artist && start ? formatTime(start) : ''}
            </Text>
            {artist && <Avatar name={artist.stageName} url={artist.photoUrl} size={28} />}
            {artist && (
              <Text numberOfLines={1} className="flex-1 text-[14px]">
                {artist.stageName}
              </Text>
            )}
            {note && (
              <Text variant="caption" className="text-waiting">
                {note}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
