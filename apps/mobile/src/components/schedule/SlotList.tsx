import type { Slot } from '@callboard/contract';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import {
  formatSpan,
  runningOrderLink,
  SLOT_TYPE_NAMES,
  slotState,
} from '@/components/contact/slot-text';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { useSlots } from '@/hooks/useSlots';
import { formatDay } from '@/lib/format';

interface Props {
  list: ReturnType<typeof useSlots>;
  empty: string;
  selectedId: string | undefined;
  onOpen: (slot: Slot) => void;
}

export function SlotList({ list, empty, selectedId, onOpen }: Props) {
  return (
    <PagedList
      list={list}
      renderItem={({ item, index }) => (
        <>
          {(index === 0 || !dayjs(item.start).isSame(list.items[index - 1]?.start, 'day')) && (
            <View className="flex-row flex-wrap items-center justify-between">
              <DayHeading date={item.start} previous={undefined} />
              <Button
                label="Running order"
                spoken={`Running order: ${formatDay(item.start)}`}
                variant="ghost"
                size="sm"
                className="-mr-3"
                onPress={() => router.push(runningOrderLink(item.start))}
              />
            </View>
          )}
          <ArtistRow
            artist={item.artist}
            detail={`${formatSpan(item)} · ${SLOT_TYPE_NAMES[item.type]}`}
            caption={item.callTitle}
            trailing={<StatusBadge status={slotState(item)} />}
            spoken={slotState(item)}
            selected={item.id === selectedId}
            onPress={() => onOpen(item)}
          />
        </>
      )}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={empty}
          message="Propose an audition or an interview with New slot, or from an artist’s profile."
        />
      }
    />
  );
}
