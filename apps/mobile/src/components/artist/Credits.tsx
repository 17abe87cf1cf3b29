import type { Credit } from '@callboard/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export const newestFirst = (credits: Credit[]) => [...credits].sort((a, b) => b.year - a.year);

export function Credits({ credits }: { credits: Credit[] }) {
  return (
    <View role="list" className="gap-3">
      {newestFirst(credits).map(({ title, role, year }, index) => (
        <View role="listitem" key={index} className="flex-row gap-3">
          <Text variant="caption" className="min-w-10 leading-[22px]">
            {year}
          </Text>
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{role}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
