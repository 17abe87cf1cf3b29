import { isCast } from '@callboard/contract';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { View } from 'react-native';
import { useDecisionSheets } from '@/components/pipeline/decide/useDecisionSheets';
import { CastProgress } from '@/components/stage/CastProgress';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useCast } from '@/hooks/useCast';
import { useProject } from '@/hooks/useProjects';
import { CAST_ACTIONS } from './cast-actions';
import { RoleCard } from './RoleCard';

/** Every role of a project, and the faces that it has so far. */
export function CastScreen({ id }: { id: string }) {
  const projectTitle = useProject(id).data?.title ?? '';
  const { offerRegrets, sheet } = useDecisionSheets();
  return (
    <Loaded query={useCast(id)} title="Project" back="/projects">
      {({ roles }) => (
        <Screen
          eyebrow={projectTitle}
          title="Cast board"
          back={`/projects/${id}`}
          width="page"
          actions={
            <ActionMenu
              title="Cast board options"
              actions={CAST_ACTIONS}
              subject={{ projectId: id, projectTitle, roles }}
            />
          }
        >
          {roles.length === 0 ? (
            <EmptyState
              icon={Megaphone}
              title="No roles yet"
              message="Add a call for each role, and its faces will appear here."
            >
              <Button label="New call" onPress={() => router.push(`/calls/new?projectId=${id}`)} />
            </EmptyState>
          ) : (
            <CastProgress roles={roles.length} cast={roles.filter(isCast).length} />
          )}
          <View className="-m-1.5 flex-row flex-wrap">
            {roles.map((role) => (
              <View key={role.callId} className="w-full p-1.5 lg:w-1/2">
                <RoleCard role={role} onFinish={() => offerRegrets(role)} />
              </View>
            ))}
          </View>
          {sheet}
        </Screen>
      )}
    </Loaded>
  );
}
