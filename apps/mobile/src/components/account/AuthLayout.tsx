import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { Wash } from '@/components/ui/Wash';
import { Wordmark } from '@/components/ui/Wordmark';

interface Props {
  eyebrow: string;
  title: string;
  intro: string;
  children: ReactNode;
}

export function AuthLayout({ eyebrow, title, intro, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <Wash />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        <View className="px-5 pt-5 md:px-10">
          <Wordmark />
        </View>
        <View className="w-full max-w-[440px] grow justify-center gap-4 self-center px-5 pb-12 pt-6">
          <View className="mb-2 gap-2">
            <Text variant="eyebrow" className="text-accent">
              {eyebrow}
            </Text>
            <Text variant="display">{title}</Text>
            <Text className="text-muted">{intro}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
