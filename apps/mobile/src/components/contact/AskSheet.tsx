import { MAX_INSTRUCTIONS, requestDetails } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormDate, FormText } from '@/components/ui/form';
import { FormProblems } from '@/components/ui/FormProblems';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStillInPlay } from '@/hooks/useArtistHistory';
import { askArtists } from '@/hooks/useRequests';
import { plural } from '@/lib/format';
import type { ContactRequest } from '@/stores/contact';
import { blankAsk } from './ask-form';
import { CallField, useCallChoice } from './CallField';
import { ContactSheet } from './ContactSheet';
import { LeftOut } from './LeftOut';
import { QuestionFields } from './QuestionFields';
import { SidesField, useSides } from './SidesField';
import { useContactWrite } from './useContactWrite';

/** Asks for a self-tape, for answers, or both. */
export function AskSheet({ request }: { request: ContactRequest }) {
  const choice = useCallChoice(request.callId);
  const inPlay = useStillInPlay(request.artists, choice.callId);
  const artists = inPlay.go;
  const [defaultValues] = useState(blankAsk);
  const form = useForm({ resolver: zodResolver(requestDetails), defaultValues });
  const { control } = form;
  const { field: tape } = useController({ control, name: 'wantsTape' });
  const sides = useSides(control);
  const write = useContactWrite(askArtists, {
    request,
    form,
    toFields(details) {
      const callId = choice.require();
      return callId ? { ...details, callId } : undefined;
    },
    recipients: async () => (await inPlay.read()).go,
    confirmation: 'Request sent',
    done: 'asked',
  });

  return (
    <ContactSheet
      {...{ request, artists }}
      title="Ask for a tape or answers"
      gate="ask artists"
      dirty={form.formState.isDirty || sides.uploading}
      notices={
        <>
          <LeftOut artists={inPlay.leftOut} />
          <FormProblems control={control} invalid={Boolean(choice.error)} />
        </>
      }
      submit={{
        label: artists.length > 1 ? `Send ${plural(artists.length, 'request')}` : 'Send request',
        loading: form.formState.isSubmitting || write.pending || sides.uploading,
        onPress: write.submit,
      }}
    >
      <CallField choice={choice} />
      <SwitchRow
        label="Self-tape"
        detail="They record it, and you watch it here."
        value={tape.value}
        onChange={(value) => tape.onChange(value)}
      />
      <QuestionFields control={control} call={choice.call} />
      <FormDate
        control={control}
        name="dueAt"
        label="Due"
        mode="datetime"
        hint="A later answer still arrives, marked late."
      />
      <SidesField sides={sides} />
      <FormText
        control={control}
        name="instructions"
        label="Instructions"
        placeholder="Which scene, how to frame it, how many takes"
        multiline
        limit={MAX_INSTRUCTIONS}
      />
    </ContactSheet>
  );
}
