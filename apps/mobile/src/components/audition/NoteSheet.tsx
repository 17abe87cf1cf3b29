import { candidateChange, MAX_CANDIDATE_NOTE, type PipelineRow } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { nameOf } from '@/components/ui/ArtistRow';
import { FormError, FormText } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { WriteButton } from '@/components/ui/WriteButton';
import { changeCandidates } from '@/hooks/useCandidates';
import { useFormWrite } from '@/hooks/useFormWrite';

const schema = candidateChange.pick({ note: true });

/** A sheet, so that the day can move on to the next person while this one's note is being typed. */
export function NoteSheet({ candidate, onClose }: { candidate: PipelineRow; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: candidate.note } });
  const write = useFormWrite(changeCandidates, {
    form,
    toInput: (change) => ({ rows: [candidate], change }),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={nameOf(candidate.artist)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <WriteButton label="Save note" loading={write.pending} onPress={write.submit} />
        </>
      }
    >
      <FormText
        control={form.control}
        name="note"
        label="Private note"
        hint="Only you see this"
        autoFocus
        multiline
        limit={MAX_CANDIDATE_NOTE}
      />
    </Sheet>
  );
}
