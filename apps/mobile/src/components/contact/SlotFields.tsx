import { SLOT_TYPES } from '@callboard/contract';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormDate, FormNumber, FormText } from '@/components/ui/form';
import { Notice } from '@/components/ui/Notice';
import { useCall } from '@/hooks/useCalls';
import { describeOverlaps, describeZones, SLOT_TYPE_NAMES } from './slot-text';
import type { SlotForm } from './useSlotForm';

const TYPES = SLOT_TYPES.map((value) => ({ value, label: SLOT_TYPE_NAMES[value] }));

export function SlotFields({
  slot,
  callId,
  startLabel = 'Start',
  children,
}: {
  slot: SlotForm;
  callId: string | null | undefined;
  startLabel?: string;
  /** Goes between the timing and the place. */
  children?: ReactNode;
}) {
  const { control } = slot.form;
  const call = useCall(callId).data;
  const start = useWatch({ control, name: 'start' });
  return (
    <>
      <FormChoice control={control} name="type" label="Type" hideLabel options={TYPES} />
      <FormDate
        control={control}
        name="start"
        label={startLabel}
        mode="datetime"
        hint={call && describeZones(start, call)}
      />
      <FormNumber control={control} name="durationMin" label="Length in minutes" icon={Clock} />
      {children}
      <FormText
        control={control}
        name="place"
        label="Place"
        placeholder="Studio or address"
        icon={MapPin}
      />
      <FormText
        control={control}
        name="videoLink"
        label="Video link"
        placeholder="For a remote slot"
        icon={Video}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="instructions"
        label="Instructions"
        hint="The artist sees these, with the time, place and link"
        placeholder="What to prepare or bring"
        multiline
      />
      <FormText
        control={control}
        name="notes"
        label="Private note"
        hint="Only you see this"
        multiline
      />
    </>
  );
}

/** Goes beside the submit button, where it cannot be scrolled out of sight. */
export function OverlapWarning({ slot: { overlaps } }: { slot: SlotForm }) {
  return overlaps.length > 0 ? <Notice message={describeOverlaps(overlaps)} /> : null;
}
