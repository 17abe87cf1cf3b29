import { isCast, type CastRole, type PipelineRow, type RegretsOutcome } from '@callboard/contract';
import { useState } from 'react';
import { Recipients } from '@/components/contact/ContactSheet';
import { nameOf } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useCandidate } from '@/hooks/useCandidates';
import { sendRegrets, useCastRole, useCommitted } from '@/hooks/useCast';
import { useFormWrite } from '@/hooks/useFormWrite';
import { formatCount, plural } from '@/lib/format';
import { toast } from '@/stores/toast';
import { selectedOf } from '../selection-actions';
import { Letter, useLetter } from './Letter';
import { CancellationWarning } from './Warnings';

function describeOutcome({ ended, told }: RegretsOutcome) {
  if (told > 0) return `Regrets sent to ${plural(told, 'artist')}.`;
  return ended > 0 ? `${formatCount(ended)} turned down.` : 'Nobody was left to tell.';
}

interface Props {
  role: CastRole;
  onClose: () => void;
}

/** Finishes a role whose openings are all booked, for as long as they are. */
export function RegretsSheet({ role: opened, onClose }: Props) {
  const role = useCastRole(opened.booked[0]) ?? opened;
  if (isCast(role)) return <Regrets {...{ role, onClose }} />;
  const lost = opened.booked.find(({ id }) => !role.booked.some((row) => row.id === id));
  return <Reopened {...{ role, lost, onClose }} />;
}

function Reopened({ role, lost, onClose }: Props & { lost: PipelineRow | undefined }) {
  const hasDroppedOut = useCandidate(lost?.id).data?.stage === 'declined';
  const cause = lost
    ? `${nameOf(lost.artist)} ${hasDroppedOut ? 'has dropped out' : 'is no longer booked'}`
    : 'The role has more openings now';
  return (
    <Sheet
      title={`${role.title} is no longer cast`}
      onClose={onClose}
      footer={<Button once label="Back to casting" onPress={onClose} />}
    >
      <Text>
        {cause}, which leaves {plural(role.openings - role.booked.length, 'opening')} to fill. No
        regrets were sent from here.
      </Text>
    </Sheet>
  );
}

function Regrets({ role, onClose }: Props) {
  const { callId, title, status, booked, backups, waiting } = role;
  const [keepBackups, setKeepBackups] = useState(true);
  const letter = useLetter('regrets', { isUsual: true });
  const committed = useCommitted(callId);
  const isOpen = status === 'published';
  const rest = waiting - (keepBackups ? backups.length : 0);
  const message = rest > 0 ? letter.message : '';
  const verb = message ? 'send regrets' : 'turn down the rest';
  const closing = rest > 0 ? `Close the call and ${verb}` : 'Close the call';

  const write = useFormWrite(sendRegrets, {
    form: letter.form,
    toInput: () => ({ callId, message, keepBackups }),
    onSuccess(outcome, sent) {
      letter.remember(sent.message);
      onClose();
      toast(`${isOpen ? 'Call closed. ' : ''}${describeOutcome(outcome)}`, { tone: 'success' });
    },
  });

  return (
    <Sheet
      title={`${title} is cast`}
      dirty={letter.isEdited}
      onClose={onClose}
      footer={
        <>
          <FormError control={letter.form.control} />
          <WriteButton
            once
            label={isOpen ? closing : verb[0].toUpperCase() + verb.slice(1)}
            loading={write.pending || letter.isLoading || committed.isLoading}
            onPress={write.submit}
          />
          <Button once label="Not now" variant="ghost" size="sm" onPress={onClose} />
        </>
      }
    >
      <Recipients artists={selectedOf(booked).artists} detail="Booked" />
      <Text>
        {rest > 0
          ? `${plural(rest, 'other is', 'others are')} still in play, and will be turned down.`
          : 'Nobody else is waiting to hear.'}
      </Text>
      <CancellationWarning
        rows={committed.data?.filter(({ backup }) => !(backup && keepBackups)) ?? []}
      />
      {backups.length > 0 && (
        <SwitchRow
          label={`Keep ${plural(backups.length, 'backup')} in reserve`}
          detail="In case someone drops out"
          value={keepBackups}
          onChange={setKeepBackups}
        />
      )}
      {rest > 0 && <Letter letter={letter} detail="Only to those who applied or were approached" />}
    </Sheet>
  );
}
