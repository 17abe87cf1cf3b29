import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** Sits at the end of the title's line. */
  aside?: string;
  children: ReactNode;
}

export function Section({ title, aside, children }: Props) {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside ? (
          <Text variant="caption" numberOfLines={1} className="shrink">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
