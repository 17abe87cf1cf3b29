import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
}

/** One line of a menu or picker. */
export function ListRow({
  label,
  detail,
  icon: Icon,
  leading,
  trailing,
  danger,
  className,
  ...props
}: Props) {
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      className={cn('min-h-[52px] flex-row items-center gap-3 py-2', className)}
      {...props}
    >
      {Icon ? <Icon size={20} color={danger ? colors.danger : colors.muted} /> : leading}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2} className={cn(danger && 'text-danger')}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}
