import { projectInput, type Project, type ProjectInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useForm } from 'react-hook-form';
import { FormError, FormText } from '@/components/ui/form';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { WriteButton } from '@/components/ui/WriteButton';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useKeptForm } from '@/hooks/useKeptForm';
import { saveProject, useProject } from '@/hooks/useProjects';
import { goBack } from '@/lib/navigation';

export function ProjectEditor({ project }: { project?: Project }) {
  const form = useForm<ProjectInput>({
    resolver: zodResolver(projectInput),
    values: { title: project?.title ?? '', description: project?.description ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const release = useKeptForm(form, `project.${project?.id ?? 'new'}`);
  const save = useFormWrite(saveProject, {
    form,
    toInput: (fields) => ({ ...fields, id: project?.id }),
    onSuccess: (saved) => {
      release();
      if (project) goBack(`/projects/${saved.id}`);
      else router.replace(`/projects/${saved.id}`);
    },
  });
  return (
    <Screen
      width="form"
      title={project ? 'Edit project' : 'New project'}
      back="/projects"
      footer={
        <>
          <FormError control={control} />
          <WriteButton
            label={project ? 'Save changes' : 'Create project'}
            loading={save.pending}
            onPress={save.submit}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="title"
        label="Title"
        placeholder="The film, series or campaign"
        icon={Clapperboard}
        autoFocus={!project}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="description"
        label="Description (optional)"
        multiline
        limit={3000}
      />
    </Screen>
  );
}

export function EditProject({ id }: { id: string }) {
  return (
    <Loaded query={useProject(id)} title="Project" back="/projects">
      {(project) => <ProjectEditor project={project} />}
    </Loaded>
  );
}
