import { fillTemplate, inviteInput, MAX_INVITE_LENGTH } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/form';
import { FormProblems } from '@/components/ui/FormProblems';
import { useStillInPlay } from '@/hooks/useArtistHistory';
import { inviteArtists } from '@/hooks/useInvites';
import { plural } from '@/lib/format';
import type { ContactRequest } from '@/stores/contact';
import { CallField, useCallChoice } from './CallField';
import { ContactSheet } from './ContactSheet';
import { HeldSlotWarning } from './HeldSlotWarning';
import { LeftOut } from './LeftOut';
import { OverlapWarning, SlotFields } from './SlotFields';
import { TEMPLATE_HINT, TemplatePreview } from './TemplatePreview';
import { useContactWrite } from './useContactWrite';
import { useSlotForm } from './useSlotForm';

const GREETING = 'Hi {name}, we’d like to invite you to audition for {role}. Are you interested?';
const schema = inviteInput.pick({ message: true });

export function InviteSheet({ request }: { request: ContactRequest }) {
  const many = request.artists.length > 1;
  const choice = useCallChoice(request.callId);
  const inPlay = useStillInPlay(request.artists, choice.callId);
  const artists = inPlay.go;
  const role = choice.call?.title;
  const greeting = many
    ? GREETING
    : fillTemplate(GREETING, { name: artists[0].stageName, role: role ?? 'a role' });
  // The greeting follows the chosen call until it is edited.
  const form = useForm({
    resolver: zodResolver(schema),
    values: { message: greeting },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const template = useWatch({ control, name: 'message' }) ?? '';
  const [withSlot, setWithSlot] = useState(false);
  const slot = useSlotForm({ warnOfOverlaps: withSlot });
  const slotIsWrong = Object.keys(slot.form.formState.errors).length > 0;
  const write = useContactWrite(inviteArtists, {
    request,
    form,
    async toFields({ message = '' }) {
      const callId = choice.require();
      if (!callId) return undefined;
      const details = withSlot ? await slot.read() : null;
      return details === undefined ? undefined : { callId, message, slot: details };
    },
    recipients: async () => (await inPlay.read()).go,
    confirmation: 'Invite sent',
    done: 'invited',
  });

  return (
    <ContactSheet
      {...{ request, artists }}
      title="Invite to audition"
      gate="send invites"
      dirty={form.formState.dirtyFields.message === true || withSlot}
      notices={
        <>
          <LeftOut artists={inPlay.leftOut} />
          {withSlot && <HeldSlotWarning artist={artists[0]} callId={choice.callId} />}
          {withSlot && <OverlapWarning slot={slot} />}
          <FormProblems
            control={control}
            invalid={withSlot && (Boolean(choice.error) || slotIsWrong)}
          />
        </>
      }
      submit={{
        label: many ? `Send ${plural(artists.length, 'invite')}` : 'Send invite',
        loading: form.formState.isSubmitting || write.pending,
        onPress: write.submit,
      }}
    >
      <CallField choice={choice} />
      <FormText
        control={control}
        name="message"
        label="Message"
        multiline
        limit={MAX_INVITE_LENGTH}
        hint={many ? TEMPLATE_HINT : undefined}
      />
      <TemplatePreview {...{ template, artists, role }} />
      {!many && (
        <Button
          label={withSlot ? 'Remove the slot' : 'Propose a slot'}
          variant="secondary"
          size="sm"
          icon={withSlot ? X : CalendarPlus}
          className="self-start"
          onPress={() => setWithSlot(!withSlot)}
        />
      )}
      {withSlot && <SlotFields slot={slot} callId={choice.callId} />}
    </ContactSheet>
  );
}
