import { slotDetails, type Slot } from '@callboard/contract';
import { FormProblems } from '@/components/ui/FormProblems';
import { Text } from '@/components/ui/Text';
import { useFormWrite } from '@/hooks/useFormWrite';
import { moveSlot, proposeSlot } from '@/hooks/useSlots';
import { formatDateTime } from '@/lib/format';
import { useContactSheet, type ContactRequest, type OpenSheet } from '@/stores/contact';
import { toast } from '@/stores/toast';
import { CallField, useCallChoice } from './CallField';
import { ContactSheet } from './ContactSheet';
import { HeldSlotWarning } from './HeldSlotWarning';
import { OverlapWarning, SlotFields } from './SlotFields';
import { useSlotForm, type SlotForm } from './useSlotForm';

function SlotNotices({ slot, invalid }: { slot: SlotForm; invalid?: boolean }) {
  return (
    <>
      <OverlapWarning slot={slot} />
      <FormProblems control={slot.form.control} invalid={invalid} />
    </>
  );
}

function finish(request: OpenSheet, { start, status }: Slot) {
  useContactSheet.getState().close(request);
  toast(`Slot ${status === 'proposed' ? 'proposed' : 'saved'} for ${formatDateTime(start)}`, {
    tone: 'success',
  });
}

export function ScheduleSheet({ request }: { request: ContactRequest }) {
  const [artist] = request.artists;
  const choice = useCallChoice(request.callId, ({ status }) => status !== 'draft');
  const slot = useSlotForm();
  const write = useFormWrite(proposeSlot, {
    form: slot.form,
    async toInput(details) {
      const callId = choice.require();
      if (!callId || !(await slot.acceptsOverlaps())) return undefined;
      return { ...details, callId, artistId: artist.id };
    },
    onSuccess: (saved) => {
      finish(request, saved);
      request.onDone?.();
    },
  });
  return (
    <ContactSheet
      request={request}
      artists={[artist]}
      title="Schedule a slot"
      gate="schedule artists"
      dirty={slot.form.formState.isDirty}
      notices={
        <>
          <HeldSlotWarning artist={artist} callId={choice.callId} />
          <SlotNotices slot={slot} invalid={Boolean(choice.error)} />
        </>
      }
      submit={{ label: 'Propose slot', loading: write.pending, onPress: write.submit }}
    >
      <CallField choice={choice} />
      <SlotFields slot={slot} callId={choice.callId} />
    </ContactSheet>
  );
}

export function RescheduleSheet({ request }: { request: { action: 'reschedule'; slot: Slot } }) {
  const { id, artist, callTitle, status } = request.slot;
  const slot = useSlotForm({ defaults: slotDetails.parse(request.slot), exceptId: id });
  const write = useFormWrite(moveSlot, {
    form: slot.form,
    toInput: async (details) => ((await slot.acceptsOverlaps()) ? { ...details, id } : undefined),
    onSuccess: (saved) => finish(request, saved),
  });
  return (
    <ContactSheet
      request={request}
      artists={artist ? [artist] : []}
      title="Reschedule"
      gate="schedule artists"
      dirty={slot.form.formState.isDirty}
      notices={<SlotNotices slot={slot} />}
      submit={{ label: 'Save new time', loading: write.pending, onPress: write.submit }}
    >
      <Text variant="caption">
        For {callTitle}.{status === 'confirmed' && ' A new time has to be confirmed again.'}
        {status === 'declined' && ' Saving proposes it again, also at the same time.'}
      </Text>
      <SlotFields slot={slot} callId={request.slot.callId} />
    </ContactSheet>
  );
}
