import type { CallInput } from '@callboard/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { ProfileGate } from '@/components/account/ProfileGate';
import { FormError } from '@/components/ui/form';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { Loaded } from '@/components/workflow/Loaded';
import { useMe } from '@/hooks/useMe';
import { useCall, useProject } from '@/hooks/useWorkflow';
import { CloseCallButton } from './CallActions';
import { CallFields } from './CallFields';
import { useCallForm, type CallSource } from './useCallForm';

/** The form is long, so the field with the problem may be out of sight. */
function ProblemsAbove({ form: { control } }: { form: UseFormReturn<CallInput> }) {
  const { root, ...fields } = useFormState({ control }).errors;
  if (Object.keys(fields).length === 0) return <FormError control={control} />;
  return (
    <Text variant="caption" className="text-danger">
      Check the fields marked in red.
    </Text>
  );
}

function CallEditor({ source, projectTitle }: { source: CallSource; projectTitle?: string }) {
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
          <ProblemsAbove form={form} />
          {isDraft && <ProfileGate to="publish this call" />}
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
