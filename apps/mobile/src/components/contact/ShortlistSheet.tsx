import { projectInput, shortlistInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormError, FormSelect, FormText } from '@/components/ui/form';
import { useAllCalls, useCall } from '@/hooks/useCalls';
import { useAllProjects } from '@/hooks/useProjects';
import { shortlistArtists } from '@/hooks/useShortlist';
import type { ContactRequest } from '@/stores/contact';
import { ContactSheet } from './ContactSheet';
import { NoteField } from './NoteField';
import { useContactWrite } from './useContactWrite';

const toProject = shortlistInput.omit({ artistId: true }).extend({ newProject: z.string() });
const toNewProject = toProject.extend({
  projectId: z.string(),
  newProject: projectInput.shape.title,
});

export function ShortlistSheet({ request }: { request: ContactRequest }) {
  const { artists } = request;
  const givenCall = useCall(request.callId).data;
  const givenProjectId = request.projectId ?? givenCall?.projectId;
  const allProjects = useAllProjects();
  const projects = (allProjects.data ?? []).filter(
    ({ id, status }) => status !== 'archived' || id === givenProjectId,
  );
  const hasNone = allProjects.isSuccess && projects.length === 0;
  const form = useForm({
    resolver: zodResolver(hasNone ? toNewProject : toProject),
    values: {
      projectId: givenProjectId ?? (projects.length === 1 ? projects[0].id : ''),
      callId: request.callId ?? null,
      note: '',
      newProject: '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const projectId = useWatch({ control, name: 'projectId' });
  const allCalls = useAllCalls().data ?? (givenCall ? [givenCall] : []);
  const roles = allCalls.filter((call) => call.projectId === projectId);
  const write = useContactWrite(shortlistArtists, {
    request,
    form,
    // A role that was chosen under another project no longer applies.
    toFields: (values) => ({
      ...values,
      newProject: hasNone ? values.newProject : undefined,
      callId: roles.find(({ id }) => id === values.callId)?.id,
    }),
    confirmation: `${artists[0].stageName} shortlisted`,
    done: 'shortlisted',
  });

  return (
    <ContactSheet
      {...{ request, artists }}
      title="Shortlist"
      dirty={Boolean(dirtyFields.note || dirtyFields.newProject)}
      notices={<FormError control={control} />}
      submit={{ label: 'Add to shortlist', loading: write.pending, onPress: write.submit }}
    >
      {hasNone ? (
        <FormText
          control={control}
          name="newProject"
          label="New project’s title"
          hint="A shortlist belongs to a project. You have none open, so this makes one."
          icon={Clapperboard}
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
