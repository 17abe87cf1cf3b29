import type { RoleInput } from '@callboard/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Facts, Passage } from '@/components/ui/Facts';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { RoleFacts } from './RoleFacts';

interface Props {
  projectTitle: string;
  readRole: () => RoleInput;
}

/** Goes beside Publish, and shows everything that the artist app is sent of a call. */
export function ArtistsView({ projectTitle, readRole }: Props) {
  const [role, setRole] = useState<RoleInput>();
  const company = useMe().data?.profile?.companyName;
  return (
    <View className="-my-2 flex-row items-center gap-2">
      <Text variant="caption" numberOfLines={2} className="flex-1">
        Artists also see the title “{projectTitle}”.
      </Text>
      <Button
        label="Preview"
        spoken="Preview what artists see"
        variant="ghost"
        size="sm"
        className="-mr-3"
        onPress={() => setRole(readRole())}
      />
      {role && (
        <Sheet title="What artists see" onClose={() => setRole(undefined)}>
          <Text variant="caption">
            {role.listed === false ? 'Only those you invite see' : 'Every artist can see'} this, its
            place to within about 1 km, and how many have applied. Your ratings and notes stay
            private.
          </Text>
          <Facts facts={{ Company: company, Project: projectTitle, Role: role.title }} />
          <Passage label="The role" text={role.description ?? ''} />
          <RoleFacts role={role} />
        </Sheet>
      )}
    </View>
  );
}
