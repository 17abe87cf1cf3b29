import dayjs from 'dayjs';
import { useState } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { SwitchRow } from '@/components/ui/SwitchRow';

const choices = (values: number[]) =>
  values.map((value) => ({ value, label: value ? `${value}` : 'None' }));
const GAPS = choices([0, 5, 10, 15, 30]);
const GROUPS = choices([1, 2, 3, 4, 6, 10, 20]);
const BREAKS = choices([0, 15, 30, 45, 60, 90]);

const atHour = (hour: number) => dayjs().hour(hour).startOf('hour').toISOString();

/** How a day that begins at `start` is laid out. `fields` go into the plan. */
export function useDayShape(start: string) {
  const [shape, setShape] = useState(() => ({
    gapMin: 5,
    groupSize: 1,
    breakMin: 0,
    breakAt: atHour(13),
    hasEnd: false,
    endAt: atHour(18),
  }));
  const [isDirty, setDirty] = useState(false);
  const { gapMin, groupSize, breakMin, breakAt, hasEnd, endAt } = shape;
  const onTheDay = (time: string) =>
    start &&
    time &&
    dayjs(start).hour(dayjs(time).hour()).minute(dayjs(time).minute()).toISOString();
  return {
    ...shape,
    isDirty,
    change(part: Partial<typeof shape>) {
      setShape({ ...shape, ...part });
      setDirty(true);
    },
    fields: {
      gapMin,
      groupSize,
      break: breakMin > 0 ? { start: onTheDay(breakAt), durationMin: breakMin } : null,
      end: hasEnd ? onTheDay(endAt) : null,
    },
  };
}

const problemOf = (time: string) => (time ? undefined : 'Enter a time.');

export function DayShapeFields({ shape }: { shape: ReturnType<typeof useDayShape> }) {
  const { gapMin, groupSize, breakMin, breakAt, hasEnd, endAt, change } = shape;
  return (
    <>
      <ChoiceField
        label="Gap in minutes"
        options={GAPS}
        value={gapMin}
        onChange={(gapMin) => change({ gapMin })}
      />
      <ChoiceField
        label="People at once"
        options={GROUPS}
        value={groupSize}
        onChange={(groupSize) => change({ groupSize })}
      />
      <ChoiceField
        label="Break in minutes"
        options={BREAKS}
        value={breakMin}
        onChange={(breakMin) => change({ breakMin })}
      />
      {breakMin > 0 && (
        <DateField
          mode="time"
          label="Break starts"
          value={breakAt}
          error={problemOf(breakAt)}
          onChange={(breakAt) => change({ breakAt })}
        />
      )}
      <SwitchRow
        label="Finish by a set time"
        value={hasEnd}
        onChange={(hasEnd) => change({ hasEnd })}
      />
      {hasEnd && (
        <DateField
          mode="time"
          label="Day ends"
          hint="Whoever does not fit is left for another day"
          value={endAt}
          error={problemOf(endAt)}
          onChange={(endAt) => change({ endAt })}
        />
      )}
    </>
  );
}
