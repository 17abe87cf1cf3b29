import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tones, type Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  className?: string;
}

/** An inline warning, refusal or hint. */
export function Notice({
  message,
  tone = 'waiting',
  icon: Icon = CircleAlert,
  action,
  className,
}: Props) {
  return (
    <View
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-xl px-3.5',
        tones[tone].tint,
        className,
      )}
    >
      <Icon size={18} color={tones[tone].color} />
      <Text role="alert" variant="caption" className="flex-1 py-3 text-ink">
        {message}
      </Text>
      {action}
    </View>
  );
}
