import type { AuditionDayInput, AuditionDayPlan } from '@callboard/contract';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { formatSpan } from '@/components/contact/slot-text';
import { Avatar } from '@/components/ui/Headshot';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatDay, formatTime, plural } from '@/lib/format';
import type { Recipient } from '@/stores/contact';

const LEFT_OUT: Record<string, string> = {
  already_booked: 'Has a slot already',
  no_time_left: 'No time left',
  not_found: 'Unavailable',
};

interface Props {
  plan: AuditionDayPlan;
  artists: Recipient[];
  pause: AuditionDayInput['break'];
}

/** The planned slots by day, then whoever is left out. */
export function RunningOrder({ plan: { results, busy }, artists, pause }: Props) {
  const lines = [...results.filter(({ ok }) => ok), ...results.filter(({ ok }) => !ok)];
  const headings = lines.map(({ start }) => (start ? formatDay(start) : 'Left out'));
  return (
    <View
      role="list"
      aria-label="Running order"
      className="rounded-xl border border-line bg-card px-3.5 pb-1.5"
    >
      {lines.map(({ artistId, start, code }, at) => {
        const artist = artists.find(({ id }) => id === artistId);
        const previous = lines[at - 1]?.start;
        const comesBefore = (span: { start: string }) =>
          start &&
          dayjs(span.start).isBefore(start) &&
          (!previous || dayjs(span.start).isAfter(previous));
        const held = busy.filter(comesBefore).length;
        return (
          <View key={artistId} role="listitem">
            {headings[at] !== headings[at - 1] && (
              <Text variant="eyebrow" className="pb-1 pt-3">
                {headings[at]}
              </Text>
            )}
            {pause && comesBefore(pause) && (
              <Text variant="caption" className="py-1.5 text-info">
                Break, {formatSpan(pause)}
              </Text>
            )}
            {held > 0 && (
              <Text variant="caption" className="py-1.5 text-waiting">
                After {plural(held, 'slot')} that you already hold
              </Text>
            )}
            <View className="min-h-10 flex-row items-center gap-2.5">
              {start && (
                <Text
                  variant="label"
                  className={cn('min-w-[66px]', start === previous && 'text-muted')}
                >
                  {formatTime(start)}
                </Text>
              )}
              <Avatar name={artist?.stageName ?? ''} url={artist?.photoUrl} size={28} />
              <Text numberOfLines={1} className="flex-1 text-[14px]">
                {artist?.stageName}
              </Text>
              {code && <Text variant="caption">{LEFT_OUT[code]}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const IN_BRIEF = 4;

/** The first few and the last, for beside the button, where they cannot be scrolled out of sight. */
export function RunningOrderInBrief({ plan, artists }: Omit<Props, 'pause'>) {
  const placed = plan.results.filter(({ ok }) => ok);
  const skipped = Math.max(0, placed.length - IN_BRIEF);
  const faces = placed.map(({ artistId, start }) => {
    const artist = artists.find(({ id }) => id === artistId);
    return (
      <View key={artistId} className="shrink items-center gap-0.5">
        <Avatar name={artist?.stageName ?? ''} url={artist?.photoUrl} size={32} />
        <Text variant="caption" maxFontSizeMultiplier={1} className="text-[12px]">
          {formatTime(start)}
        </Text>
      </View>
    );
  });
  if (skipped > 0) {
    const rest = (
      <Text key="rest" variant="caption" maxFontSizeMultiplier={1}>{`+${skipped}`}</Text>
    );
    faces.splice(IN_BRIEF - 1, skipped, rest);
  }
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-3">
      {faces}
    </View>
  );
}
