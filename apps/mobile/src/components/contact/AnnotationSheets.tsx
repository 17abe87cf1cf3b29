import { MAX_ANNOTATION_NOTE } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormError, FormText } from '@/components/ui/form';
import { Text } from '@/components/ui/Text';
import { annotateArtist, tagArtists } from '@/hooks/useAnnotations';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useContactSheet, type OpenSheet } from '@/stores/contact';
import { toast } from '@/stores/toast';
import { ContactSheet } from './ContactSheet';
import { annotationForm, tagChanges, TagPicker } from './TagPicker';

type Props<Action> = { request: Extract<OpenSheet, { action: Action }> };

const useAnnotationForm = (tags: string[], note = '') =>
  useForm({ resolver: zodResolver(annotationForm), defaultValues: { tags, note, typed: '' } });

const closing = (request: OpenSheet, done: string) => () => {
  useContactSheet.getState().close(request);
  toast(done, { tone: 'success' });
};

/** One artist's tags and lasting note. Only what was changed is sent. */
export function AnnotationSheet({ request }: Props<'annotate'>) {
  const { artist, current } = request;
  const form = useAnnotationForm(current.tags, current.note);
  const { submit, pending } = useFormWrite(annotateArtist, {
    form,
    toInput: (values) => ({
      id: artist.id,
      note: values.note === current.note ? undefined : values.note,
      ...tagChanges(values, current.tags),
    }),
    onSuccess: closing(request, 'Saved'),
  });
  return (
    <ContactSheet
      request={request}
      artists={[artist]}
      title="Your tags and note"
      dirty={form.formState.isDirty}
      notices={<FormError control={form.control} />}
      submit={{ label: 'Save', loading: pending, onPress: submit }}
    >
      <TagPicker form={form} before={current.tags} />
      <FormText
        control={form.control}
        name="note"
        label="Private note"
        hint="Only you see it, in every project"
        multiline
        limit={MAX_ANNOTATION_NOTE}
      />
    </ContactSheet>
  );
}

/** The tags of a selection. Those that all of them have start ticked. */
export function TagSheet({ request }: Props<'tag'>) {
  const { artists } = request;
  const shared = (artists[0].tags ?? []).filter((tag) =>
    artists.every(({ tags }) => tags?.includes(tag)),
  );
  const form = useAnnotationForm(shared);
  const { submit, pending } = useFormWrite(tagArtists, {
    form,
    toInput: (values) => ({
      artistIds: artists.map(({ id }) => id),
      ...tagChanges(values, shared),
    }),
    onSuccess: () => {
      closing(request, 'Tags saved')();
      request.onDone();
    },
  });
  return (
    <ContactSheet
      {...{ request, artists }}
      title="Tag"
      dirty={form.formState.isDirty}
      notices={<FormError control={form.control} />}
      submit={{ label: 'Save tags', loading: pending, onPress: submit }}
    >
      <TagPicker form={form} before={shared} />
      <Text variant="caption">Only you see your tags. Find them again under Filters.</Text>
    </ContactSheet>
  );
}
