import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme';
import { Chip, ChipRow } from './Chip';
import { Field, PickerField, type FieldProps } from './Field';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  onPressIn?: () => void;
}

interface Choice<T> {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

/** One choice of a few, as chips. */
export function ChoiceField<T>({ options, value, onChange, ...field }: FieldProps & Choice<T>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}

/** A sheet of options that closes on a choice; for sort orders and long lists. */
export function OptionSheet<T>({
  options,
  value,
  onChange,
  ...sheet
}: Choice<T> & { open?: boolean; title: string; onClose: () => void }) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            detail={option.detail}
            trailing={option.value === value && <Check size={20} color={colors.accent} />}
            onPressIn={option.onPressIn}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export type SelectFieldProps<T> = FieldProps &
  Choice<T> & { placeholder?: string; icon?: LucideIcon };

/** One choice of many, from a sheet. */
export function SelectField<T>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectFieldProps<T>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        placeholder={placeholder}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        {...{ open, options, value, onChange }}
        title={field.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
