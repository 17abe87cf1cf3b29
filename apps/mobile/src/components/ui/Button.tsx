import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-accent', color: colors['on-accent'] },
  secondary: { box: 'border border-line bg-raised', color: colors.ink },
  ghost: { box: 'px-3', color: colors.accent },
  danger: { box: 'border border-danger/30 bg-danger/10', color: colors.danger },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** What a screen reader says, when the visible label is not enough. */
  spoken?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'sm' | 'md';
  icon?: LucideIcon;
  loading?: boolean;
}

export function Button({
  label,
  spoken = label,
  variant = 'primary',
  size = 'md',
  icon,
  loading = false,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const { box, color } = VARIANTS[variant];
  const largeText = useLargeText();
  return (
    <Touchable
      label={spoken}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      className={cn(
        'flex-row items-center justify-center gap-2 overflow-hidden rounded-xl py-1',
        size === 'sm' ? 'min-h-11 px-3.5' : 'min-h-12 px-5',
        largeText && 'px-2',
        box,
        className,
      )}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.accent, colors['accent-soft']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
        />
      )}
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={color} />
      ) : (
        icon && !largeText && <Glyph icon={icon} size={18} color={color} />
      )}
      <Text
        variant={size === 'sm' ? 'label' : 'strong'}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
