import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" className="text-danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export const controlBox = (error?: string, focused?: boolean) =>
  cn(
    'min-h-12 flex-row items-center gap-2.5 rounded-xl border border-line bg-white/5 px-3.5',
    focused && 'border-accent',
    error && 'border-danger',
  );

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  value,
  placeholder,
  icon: Icon,
  onPress,
  ...field
}: PickerFieldProps) {
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${value || placeholder}`}
        className={controlBox(field.error)}
        onPress={onPress}
      >
        {Icon && <Icon size={18} color={colors.muted} />}
        <Text numberOfLines={1} className={cn('flex-1 text-[16px]', !value && 'text-muted')}>
          {value || placeholder}
        </Text>
        <ChevronDown size={18} color={colors.muted} />
      </Touchable>
    </Field>
  );
}
