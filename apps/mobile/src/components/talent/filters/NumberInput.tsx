import { useState } from 'react';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { NumberReader } from '@/lib/talent/typed-numbers';

export interface NumberInputProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | undefined;
  unit: string;
  read: NumberReader;
  /** Says what to type, when the text can't be read. */
  advice: string;
  /** Gives NaN for such a text, so that its first digits never pass for it. */
  onChange: (value: number | undefined) => void;
}

/** Keeps the text as it was typed until the value is changed some other way, as by a slider. */
export function NumberInput({ value, unit, read, advice, onChange, ...field }: NumberInputProps) {
  const [typed, setTyped] = useState<{ text: string; value?: number }>();
  const [editing, setEditing] = useState(false);
  const current = Object.is(typed?.value, value) ? typed : undefined;
  const unread = Number.isNaN(value);
  return (
    <TextField
      hideLabel
      inputMode="numeric"
      autoCorrect={false}
      maxLength={12}
      selectTextOnFocus
      trailing={
        <Text variant="caption" className="pr-3">
          {unit}
        </Text>
      }
      {...field}
      value={current?.text ?? String(value ?? '')}
      // "1" is no mistake while it may still become "10".
      error={unread && (!editing || !/^\d$/.test(current?.text ?? '')) ? advice : undefined}
      onFocus={() => setEditing(true)}
      onBlur={() => {
        setEditing(false);
        if (!unread) setTyped(undefined);
      }}
      onChangeText={(text) => {
        const number = text.trim() === '' ? undefined : read(text.trim());
        setTyped({ text, value: number });
        onChange(number);
      }}
    />
  );
}
