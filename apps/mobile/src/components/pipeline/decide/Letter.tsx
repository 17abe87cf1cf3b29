import {
  candidateChange,
  fillTemplate,
  MAX_MESSAGE_LENGTH,
  type WordingKind,
} from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { TEMPLATE_HINT } from '@/components/contact/TemplatePreview';
import { FormText } from '@/components/ui/form';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { rememberWording, useWordings } from '@/hooks/useWordings';
import { useQuietWrite } from '@/hooks/useWrite';
import { toTemplate } from '@/lib/wording';

const schema = candidateChange.pick({ message: true });

interface Options {
  /** Whether it starts switched on. */
  isUsual: boolean;
  /** With one reader, the message is shown as they will read it. */
  reader?: { name: string; role: string };
}

/** The message that goes with a decision: the recruiter's last wording, to edit or leave out. */
export function useLetter(kind: WordingKind, { isUsual, reader }: Options) {
  const { wordings, isLoading } = useWordings();
  const save = useQuietWrite(rememberWording);
  const [isOn, setOn] = useState(isUsual);
  const offered = reader ? fillTemplate(wordings[kind], reader) : wordings[kind];
  const form = useForm({
    resolver: zodResolver(schema),
    values: { message: offered },
    resetOptions: { keepDirtyValues: true },
  });
  const typed = useWatch({ control: form.control, name: 'message' })?.trim() ?? '';
  const isEdited = isOn && typed !== '' && typed !== offered;
  return {
    ...{ form, isOn, isEdited, isLoading, reader },
    /** Blank when nothing is sent. */
    message: isOn ? typed : '',
    switchTo(on: boolean) {
      // A message that is left out must not fail the form unseen.
      if (typed.length > MAX_MESSAGE_LENGTH) form.setValue('message', offered);
      setOn(on);
    },
    remember(sent: string | undefined) {
      if (sent && sent !== offered) save({ [kind]: reader ? toTemplate(sent, reader) : sent });
    },
  };
}

export function Letter({
  letter,
  detail,
}: {
  letter: ReturnType<typeof useLetter>;
  detail?: string;
}) {
  const { form, isOn, switchTo, reader } = letter;
  return (
    <>
      <SwitchRow
        label="Send a message"
        detail={
          isOn ? (detail ?? 'Your wording is kept for next time') : 'They get no message from you'
        }
        value={isOn}
        onChange={switchTo}
      />
      {isOn && (
        <FormText
          control={form.control}
          name="message"
          label="Message"
          hideLabel
          multiline
          limit={MAX_MESSAGE_LENGTH}
          hint={reader ? undefined : TEMPLATE_HINT}
        />
      )}
    </>
  );
}
