import {
  shortlistChange,
  type CastingCall,
  type ShortlistChange,
  type ShortlistEntry,
} from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { NoteField } from '@/components/contact/NoteField';
import { nameOf } from '@/components/ui/ArtistRow';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormError } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { WriteButton } from '@/components/ui/WriteButton';
import { useFormWrite } from '@/hooks/useFormWrite';
import { changeEntry } from '@/hooks/useShortlist';

interface Props {
  entry: ShortlistEntry;
  roles: CastingCall[];
  onClose: () => void;
}

export function EntrySheet({ entry: { id, artist, note, callIds }, roles, onClose }: Props) {
  const form = useForm<ShortlistChange>({
    resolver: zodResolver(shortlistChange),
    defaultValues: { note, callIds },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'callIds' });
  const linked = field.value ?? [];
  const toggle = (callId: string) =>
    field.onChange(
      linked.includes(callId) ? linked.filter((other) => other !== callId) : [...linked, callId],
    );
  const save = useFormWrite(changeEntry, {
    form,
    toInput: (change) => ({ ...change, id }),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={nameOf(artist)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <WriteButton label="Save" loading={save.pending} onPress={save.submit} />
        </>
      }
    >
      <NoteField control={control} name="note" />
      {roles.length > 0 && (
        <Field label="Up for" error={fieldState.error?.message}>
          <ChipRow>
            {roles.map((role) => (
              <Chip
                key={role.id}
                label={role.title}
                selected={linked.includes(role.id)}
                onPress={() => toggle(role.id)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </Sheet>
  );
}
