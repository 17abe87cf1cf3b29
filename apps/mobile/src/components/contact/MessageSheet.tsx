import { fillTemplate, MAX_MESSAGE_LENGTH, messageInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { FormError, FormText } from '@/components/ui/form';
import { messageArtists } from '@/hooks/useMessages';
import type { ContactRequest } from '@/stores/contact';
import { CallField, useCallChoice } from './CallField';
import { ContactSheet } from './ContactSheet';
import { TEMPLATE_HINT, TemplatePreview } from './TemplatePreview';
import { useContactWrite } from './useContactWrite';

const schema = messageInput.pick({ body: true });

export function MessageSheet({ request }: { request: ContactRequest }) {
  const { artists, draft = '' } = request;
  const many = artists.length > 1;
  const choice = useCallChoice(request.callId);
  const role = choice.call?.title;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { body: draft } });
  const { control } = form;
  const template = useWatch({ control, name: 'body' });
  const namesRole = template.includes('{role}');
  const write = useContactWrite(messageArtists, {
    request,
    form,
    toFields({ body }) {
      const callId = namesRole ? choice.require() : undefined;
      if (namesRole && !callId) return undefined;
      return { body, callId, filled: fillTemplate(body, { name: artists[0].stageName, role }) };
    },
    confirmation: 'Message sent',
    done: 'messaged',
  });

  return (
    <ContactSheet
      {...{ request, artists }}
      title="New message"
      gate="send messages"
      dirty={template.trim() !== draft}
      notices={<FormError control={control} />}
      submit={{ label: 'Send message', loading: write.pending, onPress: write.submit }}
    >
      <FormText
        control={control}
        name="body"
        label="Message"
        autoFocus
        multiline
        limit={MAX_MESSAGE_LENGTH}
        hint={many ? TEMPLATE_HINT : undefined}
      />
      {namesRole && <CallField choice={choice} hint="Its title stands in for {role}." />}
      <TemplatePreview {...{ template, artists, role }} />
    </ContactSheet>
  );
}
