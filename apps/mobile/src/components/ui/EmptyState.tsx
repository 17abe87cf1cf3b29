import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tones, type Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The action, usually one Button. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, tone = 'accent', children }: Props) {
  return (
    <View className="items-center px-4 py-12">
      <View className={cn('h-20 w-20 items-center justify-center rounded-full', tones[tone].tint)}>
        <Icon size={32} color={tones[tone].color} />
      </View>
      <Text variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text className="mt-1.5 max-w-[320px] text-center text-muted">{message}</Text>
      {children ? <View className="mt-6 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
