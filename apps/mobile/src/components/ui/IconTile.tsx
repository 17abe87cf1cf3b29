import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tones, type Tone } from '@/theme';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  className?: string;
}

export function IconTile({ icon: Icon, tone, className }: Props) {
  return (
    <View
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl',
        tones[tone].tint,
        className,
      )}
    >
      <Icon size={20} color={tones[tone].color} />
    </View>
  );
}
