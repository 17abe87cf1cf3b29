import { slotDetails, type Slot, type SlotDetails, type SlotInput } from '@callboard/contract';
import { OverlapWarning, SlotFields } from '@/components/schedule/SlotFields';
import { useSlotForm, type SlotForm } from '@/components/schedule/useSlotForm';
import { Text } from '@/components/ui/Text';
import { FormProblems } from '@/components/workflow/FormProblems';
import { useWrite } from '@/hooks/useWrite';
import { formatDateTime } from '@/lib/format';
import { slots } from '@/services/workflow';
import { useContactSheet, type ContactRequest, type OpenSheet } from '@/stores/contact';
import { toast } from '@/stores/toast';
import { CallField, useCallChoice } from './CallField';
import { ContactSheet } from './ContactSheet';

function SlotNotices({ slot, invalid }: { slot: SlotForm; invalid?: boolean }) {
  return (
    <>
      <OverlapWarning slot={slot} />
      <FormProblems control={slot.form.control} invalid={invalid} />
    </>
  );
}

function finish(request: OpenSheet, verb: string, { start }: Slot) {
  useContactSheet.getState().close(request);
  toast(`Slot ${verb} for ${formatDateTime(start)}`, { tone: 'success' });
}

export function ScheduleSheet({ request }: { request: ContactRequest }) {
  const [artist] = request.artists;
  const choice = useCallChoice(request.callId, ({ status }) => status !== 'draft');
  const slot = useSlotForm();
  const write = useWrite({
    form: slot.form,
    send: (input: SlotInput, key) => slots.create(input, key),
    onSuccess: (saved) => {
      finish(request, 'proposed', saved);
      request.onDone?.();
    },
  });
  const propose = async () => {
    const callId = choice.require();
    const details = callId && (await slot.read());
    if (details) await write.run({ ...details, callId, artistId: artist.id });
  };
  return (
    <ContactSheet
      request={request}
      artists={[artist]}
      title="Schedule a slot"
      gate="schedule artists"
      dirty={slot.form.formState.isDirty}
      notices={<SlotNotices slot={slot} invalid={Boolean(choice.error)} />}
      submit={{ label: 'Propose slot', loading: write.pending, onPress: propose }}
    >
      <CallField choice={choice} />
      <SlotFields slot={slot} />
    </ContactSheet>
  );
}

export function RescheduleSheet({ request }: { request: { action: 'reschedule'; slot: Slot } }) {
  const { id, artist, callTitle, status } = request.slot;
  const slot = useSlotForm({ defaults: slotDetails.parse(request.slot), exceptId: id });
  const write = useWrite({
    form: slot.form,
    send: (details: SlotDetails) => slots.change(id, details),
    onSuccess: (saved) => finish(request, 'saved', saved),
  });
  const save = async () => {
    const details = await slot.read();
    if (details) await write.run(details);
  };
  return (
    <ContactSheet
      request={request}
      artists={artist ? [artist] : []}
      title="Reschedule"
      gate="schedule artists"
      dirty={slot.form.formState.isDirty}
      notices={<SlotNotices slot={slot} />}
      submit={{ label: 'Save new time', loading: write.pending, onPress: save }}
    >
      <Text variant="caption">
        For {callTitle}.{status === 'confirmed' && ' A new time has to be confirmed again.'}
      </Text>
      <SlotFields slot={slot} />
    </ContactSheet>
  );
}
