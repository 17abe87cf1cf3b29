import type { Slot, SlotQuery } from '@callboard/contract';
import dayjs, { type Dayjs } from 'dayjs';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { runningOrderLink, slotState } from '@/components/contact/slot-text';
import { nameOf } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { Avatar } from '@/components/ui/Headshot';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { statusName, statusTone } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Filters } from '@/hooks/useList';
import { useMinute } from '@/hooks/useMinute';
import { useAllSlots } from '@/hooks/useSlots';
import { cn } from '@/lib/cn';
import { formatDate, formatDay, formatTime, plural } from '@/lib/format';
import { tones } from '@/theme';

function WeekSlot({ slot }: { slot: Slot }) {
  const { id, start, artist, callTitle } = slot;
  const state = slotState(slot);
  const tone = tones[statusTone(state)];
  return (
    <Touchable
      label={[nameOf(artist), formatTime(start), callTitle, state].join(', ')}
      className="gap-1 rounded-xl border border-line bg-card p-2 web:hover:border-white/25"
      onPress={() => router.push(`/slots/${id}`)}
    >
      <View className="flex-row items-center gap-2">
        <Avatar name={artist?.stageName ?? ''} url={artist?.photoUrl} size={32} />
        <View className="flex-1">
          <Text variant="label">{formatTime(start)}</Text>
          <Text variant="caption" numberOfLines={1} className={cn('text-[12px]', tone.text)}>
            {statusName(state)}
          </Text>
        </View>
      </View>
      <Text variant="label" numberOfLines={1}>
        {nameOf(artist)}
      </Text>
      <Text variant="caption" numberOfLines={1} className="text-[12px]">
        {callTitle}
      </Text>
    </Touchable>
  );
}

function DayColumn({ day, slots, isToday }: { day: Dayjs; slots: Slot[]; isToday: boolean }) {
  return (
    <View className="flex-1 gap-2">
      <Touchable
        label={`Running order: ${formatDay(day)}`}
        className={cn('rounded-xl px-2.5 py-2', isToday ? 'bg-accent/15' : 'bg-white/5')}
        onPress={() => router.push(runningOrderLink(day))}
      >
        <Text variant="strong" className={cn(isToday && 'text-accent-soft')}>
          {day.format('ddd D')}
        </Text>
        <Text variant="caption">{slots.length > 0 ? plural(slots.length, 'slot') : 'Free'}</Text>
      </Touchable>
      {slots.map((slot) => (
        <WeekSlot key={slot.id} slot={slot} />
      ))}
    </View>
  );
}

/** Seven days side by side, from today. A day's heading opens its running order. */
export function Week({ filters }: { filters: Filters<SlotQuery> }) {
  const today = dayjs(useMinute()).startOf('day');
  const [weeksAhead, setWeeksAhead] = useState(0);
  const first = today.add(weeksAhead, 'week');
  const days = Array.from({ length: 7 }, (_, at) => first.add(at, 'day'));
  const query = useAllSlots({
    ...filters,
    withoutCancelled: 'true',
    from: first.toISOString(),
    to: first.add(1, 'week').toISOString(),
  });
  return (
    <>
      <View className="flex-row items-center px-10 pb-1">
        <Text variant="heading" className="flex-1">
          {formatDate(first)} – {formatDate(days[6])}
        </Text>
        {weeksAhead !== 0 && (
          <Button label="Today" variant="ghost" size="sm" onPress={() => setWeeksAhead(0)} />
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={() => setWeeksAhead(weeksAhead - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          onPress={() => setWeeksAhead(weeksAhead + 1)}
        />
      </View>
      <ScrollView>
        <QueryState query={query}>
          {({ items }) => (
            <View className="flex-row gap-2 px-10 pb-8">
              {days.map((day) => (
                <DayColumn
                  key={day.valueOf()}
                  day={day}
                  isToday={day.isSame(today)}
                  slots={items.filter(({ start }) => day.isSame(start, 'day'))}
                />
              ))}
            </View>
          )}
        </QueryState>
      </ScrollView>
    </>
  );
}
