import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatCount, plural } from '@/lib/format';

interface Props {
  roles: number;
  cast: number;
}

export const describeCast = ({ roles, cast }: Props) =>
  `${formatCount(cast)} of ${plural(roles, 'role')} cast`;

export function CastProgress({ roles, cast }: Props) {
  return (
    <View className="gap-1.5">
      <Text variant="label" className="text-muted">
        {describeCast({ roles, cast })}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-raised">
        <View className="h-full bg-success" style={{ width: `${(100 * cast) / roles}%` }} />
      </View>
    </View>
  );
}
