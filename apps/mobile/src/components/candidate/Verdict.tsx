import {
  candidateChange,
  MAX_CANDIDATE_NOTE,
  RATINGS,
  type PipelineRow,
} from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { isInPlay } from '@/components/stage/decisions';
import { BACKUP } from '@/components/stage/Marks';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormError, FormText } from '@/components/ui/form';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { changeCandidates } from '@/hooks/useCandidates';
import { useDecide } from '@/hooks/useDecide';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useOnline } from '@/hooks/useOnline';

const schema = candidateChange.pick({ note: true });

function Note({ candidate }: { candidate: PipelineRow }) {
  const form = useForm({
    resolver: zodResolver(schema),
    values: { note: candidate.note },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);
  const write = useFormWrite(changeCandidates, {
    form,
    toInput: (change) => ({ rows: [candidate], change }),
    onSuccess(_outcome, { change }) {
      // Whatever was typed meanwhile stays, unsaved.
      if (form.getValues('note')?.trim() === change.note)
        form.reset(change, { keepDirtyValues: false });
    },
  });
  return (
    <View className="gap-2">
      <FormText
        control={form.control}
        name="note"
        label="Private note"
        hideLabel
        placeholder="A note for this role"
        multiline
        limit={isDirty ? MAX_CANDIDATE_NOTE : undefined}
        style={{ minHeight: 68 }}
      />
      <FormError control={form.control} />
      {(isDirty || write.pending) && (
        <WriteButton
          label="Save note"
          variant="secondary"
          size="sm"
          loading={write.pending}
          onPress={write.submit}
        />
      )}
    </View>
  );
}

/** The rating, the backup mark and the note. None of them moves the stage. */
export function Verdict({ candidate }: { candidate: PipelineRow }) {
  const { rating, backup, stage } = candidate;
  const { decide } = useDecide();
  const disabled = !useOnline();
  return (
    <Card className="gap-2">
      <Text variant="eyebrow">Only you see this</Text>
      <ChipRow>
        {RATINGS.map((value) => (
          <Chip
            key={value}
            label={RATING_LOOKS[value].label}
            spoken={`Rate ${RATING_LOOKS[value].label}`}
            selected={rating === value}
            disabled={disabled}
            onPress={() => decide([candidate], { rating: rating === value ? null : value })}
          />
        ))}
        {isInPlay(candidate) && stage !== 'booked' && (
          <Chip
            label={BACKUP.label}
            icon={BACKUP.icon}
            selected={backup}
            disabled={disabled}
            onPress={() => decide([candidate], { backup: !backup })}
          />
        )}
      </ChipRow>
      <Note candidate={candidate} />
    </Card>
  );
}
