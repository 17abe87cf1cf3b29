import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  spoken?: string;
  icon?: LucideIcon;
  count?: number;
  /** Makes the chip a checkbox, or with `role="radio"` one choice of several. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  /** For a chip that another replaces when tapped, as one that is removed always is. */
  once?: boolean;
  onPressIn?: () => void;
  onPress?: () => void;
  /** Makes the whole chip a "Remove …" button. */
  onRemove?: () => void;
}

/** With no handler it is a plain tag. Otherwise the 36-point pill sits in a 44-point target. */
export function Chip({
  label,
  spoken,
  icon,
  count,
  selected,
  role = 'checkbox',
  disabled,
  onPressIn,
  onPress,
  onRemove,
  once = onRemove !== undefined,
}: Props) {
  const handler = onRemove ?? onPress;
  const lit = selected || onRemove !== undefined;
  const pill = (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1.5 rounded-full border',
        handler ? 'min-h-9 px-3.5' : 'min-h-7 px-3',
        lit ? 'border-accent/60 bg-accent/15' : 'border-line bg-white/5',
      )}
    >
      {icon && <Glyph icon={icon} size={15} color={lit ? colors['accent-soft'] : colors.muted} />}
      <Text variant="label" numberOfLines={1} className={cn('shrink', lit && 'text-accent-soft')}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" className={cn(lit && 'text-accent-soft')}>
          {formatCount(count)}
        </Text>
      )}
      {onRemove && <Glyph icon={X} size={14} color={colors['accent-soft']} />}
    </View>
  );
  if (!handler) return pill;
  const name = count === undefined ? label : `${label}, ${formatCount(count)}`;
  return (
    <Touchable
      label={spoken ?? (onRemove ? `Remove ${label}` : name)}
      {...(selected !== undefined && { role, 'aria-checked': selected })}
      disabled={disabled}
      once={once}
      onPressIn={onPressIn}
      onPress={handler}
      className="min-h-11 max-w-full justify-center"
    >
      {pill}
    </Touchable>
  );
}

/** Wrapping chips, or with `scroll` one line that runs through the screen's gutters. */
export function ChipRow({ scroll, children }: { scroll?: boolean; children: ReactNode }) {
  const { gutter } = useBreakpoint();
  if (!scroll) return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: gutter, gap: 8, alignItems: 'center' }}
    >
      {children}
    </ScrollView>
  );
}
