import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';

export const CheckMark = memo(function CheckMark({
  checked,
  className,
}: {
  checked: boolean;
  className?: string;
}) {
  return (
    <View
      className={cn(
        'h-[26px] w-[26px] items-center justify-center rounded-full border-2',
        checked ? 'border-accent bg-accent' : 'border-white bg-black/55',
        className,
      )}
    >
      {checked && <Check size={15} strokeWidth={3} color={colors['on-accent']} />}
    </View>
  );
});
