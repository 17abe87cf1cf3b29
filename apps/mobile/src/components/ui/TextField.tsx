import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Platform, View, type TextStyle } from 'react-native';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { colors, fonts } from '@/theme';
import { controlBox, Field, type FieldProps } from './Field';
import { Glyph } from './Glyph';
import { PanelAwareInput } from './PanelAwareInput';

export interface TextFieldProps extends FieldProps, ComponentProps<typeof PanelAwareInput> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Shows a running count. Unlike `maxLength`, it never cuts pasted text short. */
  limit?: number;
}

// 16 px, or mobile browsers zoom in on focus. The box shows the focus in place of an outline.
const INPUT: TextStyle = {
  flex: 1,
  minWidth: 0,
  paddingVertical: 12,
  paddingHorizontal: 0,
  color: colors.ink,
  fontFamily: Platform.select({ web: `${fonts.regular}, system-ui`, default: fonts.regular }),
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
const MULTILINE: TextStyle = { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  trailing,
  limit,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const count = limit ? `${formatCount(input.value?.length ?? 0)} / ${formatCount(limit)}` : '';
  return (
    <Field
      {...{ label, hideLabel, error, className }}
      hint={[hint, count].filter(Boolean).join(' · ')}
    >
      <View className={cn(controlBox(error, focused), trailing ? 'pr-0.5' : '')}>
        {icon && <Glyph icon={icon} size={18} color={focused ? colors.accent : colors.muted} />}
        <PanelAwareInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          style={[INPUT, input.multiline && MULTILINE, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}
