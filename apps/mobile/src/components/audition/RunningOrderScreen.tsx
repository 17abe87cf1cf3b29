import { candidateIdOf, type PipelineRow, type RunningOrder, type Slot } from '@callboard/contract';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';
import { toDay } from '@/components/contact/slot-text';
import { PrintDayButton } from '@/components/paper/PrintDayButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useMinute } from '@/hooks/useMinute';
import { useRunningOrder } from '@/hooks/useRunningOrder';
import { formatDay, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { NoteSheet } from './NoteSheet';
import { canBeDelayed, RunningLateSheet } from './RunningLateSheet';
import { OnNowCard, TurnCard } from './TurnCard';
import { sortIntoTurns } from './turns';

function summaryOf(slots: Slot[]) {
  const marked = (mark: Slot['attendance']) =>
    slots.filter(({ attendance }) => attendance === mark).length;
  return dotted(
    plural(slots.length, 'slot'),
    marked('came') > 0 && `${marked('came')} came`,
    marked('no_show') > 0 && plural(marked('no_show'), 'no-show'),
  );
}

function Day({ day: { slots, items }, isToday }: { day: RunningOrder; isToday: boolean }) {
  const [noting, setNoting] = useState<PipelineRow>();
  const { on, next, later, before, earlier } = sortIntoTurns(slots, useMinute());
  const candidateOf = ({ callId, artistId }: Slot) =>
    items.find(({ id }) => callId && id === candidateIdOf(callId, artistId));
  const part = (title: string, turns: Slot[], Turn = TurnCard) =>
    turns.length > 0 && (
      <View role="region" aria-label={title} className="gap-2">
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {title}
        </Text>
        {turns.map((slot) => (
          <Turn key={slot.id} slot={slot} candidate={candidateOf(slot)} onNote={setNoting} />
        ))}
      </View>
    );
  return (
    <>
      <Text variant="caption">{summaryOf(slots)}</Text>
      {isToday ? (
        <View className="gap-4 lg:flex-row lg:gap-6">
          <View className="gap-4 lg:flex-1">
            {part('On now', on, OnNowCard)}
            {part('Next', next)}
            {part('Just before', before)}
          </View>
          <View className="gap-4 lg:flex-1">
            {part('Later', later)}
            {part('Earlier', earlier)}
          </View>
        </View>
      ) : (
        part('In order', slots)
      )}
      {noting && <NoteSheet candidate={noting} onClose={() => setNoting(undefined)} />}
    </>
  );
}

export function RunningOrderScreen() {
  const now = useMinute();
  const { date: asked } = useLocalSearchParams<{ date?: string }>();
  const date = toDay(dayjs(asked).isValid() ? asked : now);
  const isToday = date === toDay(now);
  const query = useRunningOrder(date);
  const slots = query.data?.slots ?? [];
  const [isLate, setLate] = useState(false);
  const go = (days: number) => router.setParams({ date: toDay(dayjs(date).add(days, 'day')) });
  return (
    <Screen
      eyebrow="Running order"
      title={formatDay(date)}
      back="/schedule"
      actions={
        <View className="-mr-2 flex-row">
          <PrintDayButton date={date} day={query.data} />
          <IconButton icon={ChevronLeft} label="Previous day" onPress={() => go(-1)} />
          <IconButton icon={ChevronRight} label="Next day" onPress={() => go(1)} />
        </View>
      }
      footer={
        isToday &&
        slots.some(canBeDelayed) && (
          <WriteButton
            label="Running late"
            icon={Timer}
            variant="secondary"
            className="md:self-end"
            onPress={() => setLate(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(day) =>
          day.slots.length > 0 ? (
            <Day key={date} {...{ day, isToday }} />
          ) : (
            <EmptyState
              icon={CalendarDays}
              title="Nobody on this day"
              message="Select artists in the pipeline to book an audition day."
            />
          )
        }
      </QueryState>
      {isLate && <RunningLateSheet {...{ slots, now }} onClose={() => setLate(false)} />}
    </Screen>
  );
}
