import type { Announced, PipelineRow } from '@callboard/contract';
import { useState } from 'react';
import { Recipients } from '@/components/contact/ContactSheet';
import { reportDecision } from '@/components/contact/outcome';
import { TemplatePreview } from '@/components/contact/TemplatePreview';
import { DECISION_LOOKS, takesDates } from '@/components/stage/decisions';
import { FormError } from '@/components/ui/form';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { WriteButton } from '@/components/ui/WriteButton';
import { changeCandidates } from '@/hooks/useCandidates';
import { useFormWrite } from '@/hooks/useFormWrite';
import { selectedOf } from '../selection-actions';
import { Letter, useLetter } from './Letter';
import { CancellationWarning, ClashWarning, MovedWarning, OpeningsWarning } from './Warnings';
import { whoOf } from './who';

interface Props {
  stage: Announced;
  rows: PipelineRow[];
  /** Gets the rows that were not refused. */
  onDecided: (rows: PipelineRow[], wantsSlots: boolean) => void;
  onClose: () => void;
}

export function DecisionSheet({ stage, rows, onDecided, onClose }: Props) {
  const { label, done } = DECISION_LOOKS[stage];
  const { artists, callId } = selectedOf(rows);
  const isEnding = stage === 'rejected' || stage === 'released';
  const role = rows.find(({ artist }) => artist)?.callTitle ?? '';
  const roles = [...new Set(rows.map(({ callTitle }) => callTitle))].join(', ');
  const unaware = isEnding ? rows.filter(({ knowsOfRole }) => !knowsOfRole).length : 0;
  const canBookSlots = stage === 'callback' && Boolean(callId) && artists.length > 0;
  const [wantsSlots, setWantsSlots] = useState(true);
  const [seen, setSeen] = useState(rows);
  const moved = rows.filter(
    (row) =>
      row.stage !== stage && seen.some((old) => old.id === row.id && old.stage !== row.stage),
  );
  const letter = useLetter(stage, {
    isUsual: artists.length > 0 && unaware < rows.length,
    reader: rows.length === 1 && artists[0] ? { name: artists[0].stageName, role } : undefined,
  });
  const { form, message } = letter;

  const write = useFormWrite(changeCandidates, {
    form,
    toInput: () => (moved.length > 0 ? undefined : { rows, change: { stage, message } }),
    onSuccess(outcome, { change }) {
      const decided = rows.filter((row) =>
        outcome.results.some(({ id, ok }) => ok && id === row.id),
      );
      letter.remember(change.message);
      reportDecision(outcome, rows, done);
      onDecided(decided, canBookSlots && wantsSlots);
    },
  });

  return (
    <Sheet
      title={`${label} ${whoOf(rows)}`}
      dirty={letter.isEdited}
      onClose={onClose}
      footer={
        <>
          {message !== '' && <ProfileGate to="send messages" onLeave={onClose} />}
          <MovedWarning rows={moved} onAccept={() => setSeen(rows)} />
          <FormError control={form.control} />
          <WriteButton
            once
            label={message ? `${label} and send` : `${label} without a message`}
            variant={isEnding ? 'danger' : 'primary'}
            needsProfile={message !== ''}
            disabled={moved.length > 0}
            loading={write.pending || letter.isLoading}
            onPress={write.submit}
          />
        </>
      }
    >
      {artists.length > 0 && <Recipients artists={artists} detail={roles} />}
      {takesDates(stage) && <ClashWarning rows={rows} />}
      {stage === 'booked' && <OpeningsWarning rows={rows} />}
      {isEnding && <CancellationWarning rows={rows} />}
      {artists.length > 0 && (
        <Letter
          letter={letter}
          detail={
            unaware > 0
              ? `${rows.length > 1 ? `${unaware} of them never` : 'They never'} heard of the role, but would get it`
              : undefined
          }
        />
      )}
      <TemplatePreview template={message} {...{ artists, role }} />
      {canBookSlots && (
        <SwitchRow label="Choose times next" value={wantsSlots} onChange={setWantsSlots} />
      )}
    </Sheet>
  );
}
