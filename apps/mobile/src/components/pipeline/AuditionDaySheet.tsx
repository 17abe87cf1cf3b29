import { auditionDayInput } from '@callboard/contract';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ProfileGate } from '@/components/account/ProfileGate';
import { CallField, useCallChoice } from '@/components/contact/CallField';
import { reportOutcome } from '@/components/contact/outcome';
import { SlotFields } from '@/components/schedule/SlotFields';
import { useSlotForm } from '@/components/schedule/useSlotForm';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormError } from '@/components/ui/form';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { WriteButton } from '@/components/ui/WriteButton';
import { useAuditionDayPlan } from '@/hooks/useDashboard';
import { useWrite } from '@/hooks/useWrite';
import { formatDateTime, plural } from '@/lib/format';
import { bookAuditionDay } from '@/services/dashboard';
import type { Recipient } from '@/stores/contact';
import { RunningOrder } from './RunningOrder';

const GAPS = [0, 5, 10, 15, 30].map((value) => ({ value, label: value ? `${value}` : 'None' }));

interface Props {
  artists: Recipient[];
  callId: string | null | undefined;
  onClose: () => void;
  onBooked: () => void;
}

export function AuditionDaySheet({ artists, callId, onClose, onBooked }: Props) {
  const choice = useCallChoice(callId, ({ status }) => status !== 'draft');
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
  const preview = useAuditionDayPlan(day);
  const plan = day && !preview.error ? preview.data : undefined;
  const starts = plan?.results.flatMap((result) => result.start ?? []);
  const overrun = starts?.findLast((each) => !dayjs(each).isSame(start, 'day'));

  const booking = useWrite({
    form: slot.form,
    send: bookAuditionDay,
    onError: () => void preview.refetch(),
    onSuccess: (outcome) => {
      reportOutcome(outcome, artists, 'booked');
      onClose();
      onBooked();
    },
  });

  async function send() {
    const chosenId = choice.require();
    const details = await slot.read();
    if (!chosenId || !details) return;
    await booking.run({ ...details, callId: chosenId, artistIds, gapMin, expectedStarts: starts });
  }

  return (
    <Sheet
      tall
      title="Book an audition day"
      dirty={slot.form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ProfileGate to="book auditions" onLeave={onClose} />
          {overrun && (
            <Notice message={`This runs past the day. Last slot: ${formatDateTime(overrun)}.`} />
          )}
          <FormError control={control} />
          <WriteButton
            needsProfile
            label={`Propose ${plural(starts?.length ?? artists.length, 'slot')}`}
            disabled={starts?.length === 0}
            loading={booking.pending || (day !== undefined && preview.isPlaceholderData)}
            onPress={send}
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
