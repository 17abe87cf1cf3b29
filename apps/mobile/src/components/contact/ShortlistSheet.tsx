import { shortlistInput, type ShortlistInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError, FormSelect } from '@/components/ui/form';
import { Notice } from '@/components/ui/Notice';
import { useAllCalls, useCall } from '@/hooks/useCalls';
import { useAllProjects } from '@/hooks/useProjects';
import { shortlistArtists } from '@/hooks/useShortlist';
import { useContactSheet, type ContactRequest } from '@/stores/contact';
import { ContactSheet } from './ContactSheet';
import { NoteField } from './NoteField';
import { useContactWrite } from './useContactWrite';

const schema = shortlistInput.omit({ artistId: true });
type Values = Omit<ShortlistInput, 'artistId'>;

export function ShortlistSheet({ request }: { request: ContactRequest }) {
  const { artists } = request;
  const givenCall = useCall(request.callId).data;
  const givenProjectId = request.projectId ?? givenCall?.projectId;
  const allProjects = useAllProjects();
  const projects = (allProjects.data ?? []).filter(
    ({ id, status }) => status !== 'archived' || id === givenProjectId,
  );
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    values: {
      projectId: givenProjectId ?? (projects.length === 1 ? projects[0].id : ''),
      callId: request.callId ?? null,
      note: '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const projectId = useWatch({ control, name: 'projectId' });
  const allCalls = useAllCalls().data ?? (givenCall ? [givenCall] : []);
  const roles = allCalls.filter((call) => call.projectId === projectId);
  const write = useContactWrite(shortlistArtists, {
    request,
    form,
    // A role that was chosen under another project no longer applies.
    toFields: (values) => ({ ...values, callId: roles.find(({ id }) => id === values.callId)?.id }),
    confirmation: `${artists[0].stageName} shortlisted`,
    done: 'shortlisted',
  });

  const createProject = () => {
    useContactSheet.getState().close(request);
    router.push('/projects/new');
  };

  return (
    <ContactSheet
      {...{ request, artists }}
      title="Shortlist"
      dirty={form.formState.dirtyFields.note === true}
      notices={<FormError control={control} />}
      submit={{ label: 'Add to shortlist', loading: write.pending, onPress: write.submit }}
    >
      {allProjects.isSuccess && projects.length === 0 ? (
        <Notice
          tone="info"
          message="A shortlist belongs to a project, and you have none open."
          action={<Button label="New project" variant="ghost" size="sm" onPress={createProject} />}
        />
      ) : (
        <FormSelect
          control={control}
          name="projectId"
          label="Project"
          placeholder="Choose a project"
          hint={allProjects.error?.message}
          icon={Clapperboard}
          options={projects.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
      {roles.length > 0 && (
        <FormSelect
          control={control}
          name="callId"
          label="Role"
          placeholder="Any role"
          icon={Megaphone}
          options={[
            { value: null, label: 'Any role' },
            ...roles.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      )}
      <NoteField control={control} name="note" />
    </ContactSheet>
  );
}
