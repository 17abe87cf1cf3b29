import type { Attendance, RunningOrder, Slot } from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { auditionDays, slots } from '@/services/slots';
import { inDecisionOrder } from './useCandidates';
import { candidateKeys, ROW_FOLLOWS } from './usePipeline';
import { useRead } from './useRead';
import { CANDIDACY, defineWrite } from './write';

/** The slots of a day ("2027-03-10") in the device's zone, and in `items` their candidates. */
export function useRunningOrder(date: string) {
  const day = dayjs(date);
  const span = { from: day.toISOString(), to: day.add(1, 'day').toISOString() };
  return useRead({
    queryKey: candidateKeys.list({ runningOrder: span }),
    queryFn: ({ signal }) => auditionDays.read(span, signal),
    meta: { offline: 'lists', follows: [...ROW_FOLLOWS, 'artists'] },
  });
}

function showMark(client: QueryClient, id: string, attendance: Attendance) {
  client.setQueriesData<RunningOrder>(
    { queryKey: candidateKeys.list({ runningOrder: {} }) },
    (day) =>
      day && {
        ...day,
        slots: day.slots.map((slot) => (slot.id === id ? { ...slot, attendance } : slot)),
      },
  );
}

export const markAttendance = defineWrite({
  send: ({ slot, attendance }: { slot: Slot; attendance: Attendance }) =>
    inDecisionOrder(() => slots.change(slot.id, { attendance })),
  touches: ['slots', 'candidates'],
  showEarly(client, { slot, attendance }) {
    showMark(client, slot.id, attendance);
    return () => showMark(client, slot.id, slot.attendance);
  },
});

export const delaySlots = defineWrite({ send: auditionDays.delay, touches: CANDIDACY });
