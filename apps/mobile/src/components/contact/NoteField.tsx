import { MAX_NOTE_LENGTH } from '@callboard/contract';
import type { FieldValues } from 'react-hook-form';
import { FormText, type Bound } from '@/components/ui/form';

export function NoteField<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  return (
    <FormText
      {...bound}
      label="Private note"
      hint="Only you see this"
      multiline
      limit={MAX_NOTE_LENGTH}
    />
  );
}
