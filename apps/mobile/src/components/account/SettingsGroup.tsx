import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, note, children }: Props) {
  return (
    <View className="mb-2 gap-2">
      <Text variant="eyebrow">{title}</Text>
      <Card className="py-1">{children}</Card>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}
