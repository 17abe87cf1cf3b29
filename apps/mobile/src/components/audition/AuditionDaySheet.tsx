import { auditionDayInput, endOf } from '@callboard/contract';
import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { CallField, useCallChoice } from '@/components/contact/CallField';
import { LeftOut } from '@/components/contact/LeftOut';
import { reportOutcome } from '@/components/contact/outcome';
import { SlotFields } from '@/components/contact/SlotFields';
import { useSlotForm } from '@/components/contact/useSlotForm';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form';
import { Notice } from '@/components/ui/Notice';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useStillInPlay } from '@/hooks/useArtistHistory';
import { useFormWrite } from '@/hooks/useFormWrite';
import { bookAuditionDay, useAuditionDayPlan } from '@/hooks/useSlots';
import { formatDateTime, formatTime, plural } from '@/lib/format';
import type { Recipient } from '@/stores/contact';
import { DayShapeFields, useDayShape } from './DayShape';
import { RunningOrder, RunningOrderInBrief } from './RunningOrder';

interface Props {
  artists: Recipient[];
  callId: string | null | undefined;
  onClose: () => void;
  onBooked: () => void;
}

export function AuditionDaySheet({ artists: selected, callId, onClose, onBooked }: Props) {
  const choice = useCallChoice(callId, ({ status }) => status !== 'draft');
  const { go: artists, leftOut, isLoading } = useStillInPlay(selected, choice.callId);
  const slot = useSlotForm({ defaults: { durationMin: 20 }, warnOfOverlaps: false });
  const { control } = slot.form;
  const [type, start, durationMin] = useWatch({ control, name: ['type', 'start', 'durationMin'] });
  const shape = useDayShape(start);
  const artistIds = artists.map(({ id }) => id);
  const day = auditionDayInput.safeParse({
    callId: choice.call?.id,
    artistIds,
    type,
    start,
    durationMin,
    ...shape.fields,
  }).data;
  const preview = useAuditionDayPlan(isLoading ? undefined : day);
  const plan = day && !preview.error ? preview.data : undefined;
  const starts = plan?.results.flatMap((result) => result.start ?? []);
  const last = starts?.at(-1);
  const unplaced = plan?.results.filter(({ code }) => code === 'no_time_left').length ?? 0;
  const isPlanning =
    isLoading || (day !== undefined && (preview.isLoading || preview.isPlaceholderData));

  const booking = useFormWrite(bookAuditionDay, {
    form: slot.form,
    toInput(details) {
      // Nothing is booked that has not been previewed.
      if (!choice.require() || !day || !starts) return undefined;
      return { ...day, ...details, expectedStarts: starts };
    },
    onError: () => void preview.refetch(),
    onSuccess: (outcome) => {
      reportOutcome(outcome, artists, 'scheduled');
      onClose();
      onBooked();
    },
  });

  return (
    <Sheet
      tall
      title="Book an audition day"
      dirty={slot.form.formState.isDirty || shape.isDirty}
      onClose={onClose}
      footer={
        <>
          <ProfileGate to="book auditions" onLeave={onClose} />
          <LeftOut artists={leftOut} />
          {last && !dayjs(last).isSame(start, 'day') && (
            <Notice message={`This runs past the day. Last slot: ${formatDateTime(last)}.`} />
          )}
          {unplaced > 0 && <Notice message={`No time left for ${plural(unplaced, 'artist')}.`} />}
          {day && preview.error && (
            <Notice
              tone="danger"
              message={preview.error.message}
              action={
                <Button label="Retry" variant="ghost" size="sm" onPress={() => preview.refetch()} />
              }
            />
          )}
          {plan && <RunningOrderInBrief {...{ plan, artists }} />}
          {last && (
            <Text variant="caption" className="text-center">
              {formatDateTime(starts?.[0])} – {formatTime(endOf({ start: last, durationMin }))}
            </Text>
          )}
          <FormError control={control} />
          <WriteButton
            needsProfile
            label={`Propose ${plural(starts?.length ?? artists.length, 'slot')}`}
            disabled={starts?.length === 0}
            loading={booking.pending || isPlanning}
            onPress={booking.submit}
          />
        </>
      }
    >
      <CallField choice={choice} />
      <SlotFields slot={slot} callId={choice.callId} startLabel="First slot">
        <DayShapeFields shape={shape} />
        {plan ? (
          <RunningOrder plan={plan} artists={artists} pause={day?.break} />
        ) : (
          !day && (
            <Text variant="caption">Choose a call and valid times to see the running order.</Text>
          )
        )}
      </SlotFields>
    </Sheet>
  );
}
