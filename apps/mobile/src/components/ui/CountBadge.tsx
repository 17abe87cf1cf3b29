import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './Text';

/** An orange count, hidden at zero. The control that holds it speaks the number. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      className={cn(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
    >
      <Text
        maxFontSizeMultiplier={1}
        className="font-extrabold text-[11px] leading-[14px] text-on-accent"
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
