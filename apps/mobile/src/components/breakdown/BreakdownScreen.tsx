import { MAX_BREAKDOWN_LENGTH } from '@callboard/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/form';
import { FormProblems } from '@/components/ui/FormProblems';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { plural } from '@/lib/format';
import { RoleCard } from './RoleCard';
import { RoleSheet } from './RoleSheet';
import { useBreakdownForm } from './useBreakdownForm';

const EXAMPLE = `Monsoon Letters, a feature shooting in Pune in March
MEERA: female, 22–28, trained in Kathak
ARJUN: male, 30s, riding a plus
All must speak Marathi`;

/** From a pasted notice to its roles, each ready to search for or to become a draft call. */
export function BreakdownScreen() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const { form, roles, setRoles, correct, reading, saving } = useBreakdownForm(projectId);
  const [editing, setEditing] = useState<number>();
  const project = useScopeTitle({ projectId });
  const isRead = roles.length > 0;
  return (
    <Screen
      width="form"
      eyebrow={project ?? 'Casting notice'}
      title={isRead ? `${plural(roles.length, 'role')} found` : 'Paste a notice'}
      back={projectId ? `/projects/${projectId}` : '/projects'}
      actions={
        isRead && (
          <Button
            label="Edit text"
            variant="ghost"
            size="sm"
            className="-mr-3"
            onPress={() => setRoles([])}
          />
        )
      }
      footer={
        <>
          <FormProblems control={form.control} />
          {isRead ? (
            <WriteButton
              once
              label={`Make ${plural(roles.length, 'draft call')}`}
              loading={saving.pending}
              onPress={saving.submit}
            />
          ) : (
            <WriteButton
              once
              label="Find the roles"
              loading={reading.pending}
              onPress={reading.submit}
            />
          )}
        </>
      }
    >
      {!isRead && (
        <>
          <Text className="text-muted">
            A breakdown, a board listing or a forwarded message, as it came. You check each role
            before anything is saved.
          </Text>
          <FormText
            control={form.control}
            name="text"
            label="The notice"
            multiline
            placeholder={EXAMPLE}
            limit={MAX_BREAKDOWN_LENGTH}
            style={{ minHeight: 280, maxHeight: 420 }}
          />
        </>
      )}
      {isRead && !projectId && (
        <FormText control={form.control} name="projectTitle" label="Project title" />
      )}
      {roles.map((role, place) => (
        <RoleCard
          key={place}
          {...role}
          onEdit={() => setEditing(place)}
          onRemove={() => setRoles(roles.filter((other) => other !== role))}
        />
      ))}
      {editing !== undefined && (
        <RoleSheet
          role={roles[editing].call}
          onClose={() => setEditing(undefined)}
          onDone={(call) => {
            correct(editing, call);
            setEditing(undefined);
          }}
        />
      )}
    </Screen>
  );
}
