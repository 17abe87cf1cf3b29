import { auditionDayInput } from '@callboard/contract';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CallField, useCallChoice } from '@/components/contact/CallField';
import { LeftOut } from '@/components/contact/LeftOut';
import { reportOutcome } from '@/components/contact/outcome';
import { SlotFields } from '@/components/contact/SlotFields';
import { useSlotForm } from '@/components/contact/useSlotForm';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormError } from '@/components/ui/form';
import { Notice } from '@/components/ui/Notice';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { Sheet } from '@/components/ui/Sheet';
import { WriteButton } from '@/components/ui/WriteButton';
import { useStillInPlay } from '@/hooks/useArtistHistory';
import { useFormWrite } from '@/hooks/useFormWrite';
import { bookAuditionDay, useAuditionDayPlan } from '@/hooks/useSlots';
import { formatDateTime, plural } from '@/lib/format';
import type { Recipient } from '@/stores/contact';
import { RunningOrder } from './RunningOrder';

const GAPS = [0, 5, 10, 15, 30].map((value) => ({ value, label: value ? `${value}` : 'None' }));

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
  const [gapMin, setGapMin] = useState(5);
  const artistIds = artists.map(({ id }) => id);
  const day = auditionDayInput.safeParse({
    callId: choice.call?.id,
    artistIds,
    type,
    start,
    durationMin,
    gapMin,
  }).data;
  const preview = useAuditionDayPlan(isLoading ? undefined : day);
  const plan = day && !preview.error ? preview.data : undefined;
  const starts = plan?.results.flatMap((result) => result.start ?? []);
  const overrun = starts?.findLast((each) => !dayjs(each).isSame(start, 'day'));

  const booking = useFormWrite(bookAuditionDay, {
    form: slot.form,
    toInput(details) {
      const chosenId = choice.require();
      if (!chosenId) return undefined;
      return { ...details, callId: chosenId, artistIds, gapMin, expectedStarts: starts };
    },
    onError: () => void preview.refetch(),
    onSuccess: (outcome) => {
      reportOutcome(outcome, artists, 'booked');
      onClose();
      onBooked();
    },
  });

  return (
    <Sheet
      tall
      title="Book an audition day"
      dirty={slot.form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ProfileGate to="book auditions" onLeave={onClose} />
          <LeftOut artists={leftOut} />
          {overrun && (
            <Notice message={`This runs past the day. Last slot: ${formatDateTime(overrun)}.`} />
          )}
          <FormError control={control} />
          <WriteButton
            needsProfile
            label={`Propose ${plural(starts?.length ?? artists.length, 'slot')}`}
            disabled={starts?.length === 0}
            loading={
              booking.pending || isLoading || (day !== undefined && preview.isPlaceholderData)
            }
            onPress={booking.submit}
          />
        </>
      }
    >
      <CallField choice={choice} />
      <SlotFields slot={slot} startLabel="First slot">
        <ChoiceField label="Gap in minutes" options={GAPS} value={gapMin} onChange={setGapMin} />
        {plan && <RunningOrder plan={plan} artists={artists} />}
        {day && preview.error && <Notice message={preview.error.message} />}
      </SlotFields>
    </Sheet>
  );
}
