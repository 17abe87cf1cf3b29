import { Redirect, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { FormProblems } from '@/components/ui/FormProblems';
import { Loaded } from '@/components/ui/Loaded';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { Screen } from '@/components/ui/Screen';
import { WriteButton } from '@/components/ui/WriteButton';
import { useCall } from '@/hooks/useCalls';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { ArtistsView } from './ArtistsView';
import { CloseCallButton } from './CallActions';
import { CallFields } from './CallFields';
import { useCallForm, type CallSource } from './useCallForm';

function CallEditor({ source, projectTitle }: { source: CallSource; projectTitle: string }) {
  const { call } = source;
  const { form, save, publish, leave, saving, publishing } = useCallForm(source);
  const isDraft = !call || call.status === 'draft';
  return (
    <Screen
      width="form"
      eyebrow={projectTitle}
      title={call ? 'Edit casting call' : 'New casting call'}
      back={call ? `/calls/${call.id}` : '/projects'}
      footer={
        <>
          <FormProblems control={form.control} />
          {isDraft && <ProfileGate to="publish this call" />}
          <ArtistsView projectTitle={projectTitle} readRole={form.getValues} />
          <View className="flex-row gap-2">
            {call?.status === 'published' && (
              <CloseCallButton call={call} className="flex-1" onDone={leave} />
            )}
            <WriteButton
              label={isDraft ? 'Save draft' : 'Save changes'}
              variant={isDraft ? 'secondary' : 'primary'}
              className="flex-1"
              loading={saving}
              onPress={save}
            />
            {isDraft && (
              <WriteButton
                needsProfile
                label="Publish"
                className="flex-1"
                loading={publishing}
                onPress={publish}
              />
            )}
          </View>
        </>
      }
    >
      <CallFields form={form} />
    </Screen>
  );
}

export function NewCall() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const project = useProject(projectId);
  const me = useMe();
  if (!projectId) return <Redirect href="/projects" />;
  return (
    <Loaded query={project} title="Project" back="/projects">
      {({ title }) => (
        <Loaded query={me} title="New casting call" back="/projects">
          {({ profile }) => <CallEditor source={{ projectId, profile }} projectTitle={title} />}
        </Loaded>
      )}
    </Loaded>
  );
}

export function EditCall({ id }: { id: string }) {
  return (
    <Loaded query={useCall(id)} title="Casting call" back="/projects">
      {(call) => <CallEditor source={{ call }} projectTitle={call.projectTitle} />}
    </Loaded>
  );
}
