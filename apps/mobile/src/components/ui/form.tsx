import { useState } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { ChoiceField, SelectField, type SelectFieldProps } from './ChoiceField';
import type { DateFieldProps } from './date-value';
import { DateField } from './DateField';
import { Notice } from './Notice';
import { TextField, type TextFieldProps } from './TextField';

/** The kit's fields, bound to react-hook-form by `control` and `name`. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export function useBound<V extends FieldValues, O>({ control, name }: Bound<V, O>) {
  const { field, fieldState } = useController({ control, name });
  const bound = { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
  return [bound, { ref: field.ref, onBlur: field.onBlur }] as const;
}

export function FormText<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O> & Unbound<TextFieldProps>) {
  const [{ value, onChange, error }, focus] = useBound({ control, name });
  return (
    <TextField value={value ?? ''} onChangeText={onChange} error={error} {...focus} {...props} />
  );
}

const toNumber = (text: string) => (text.trim() === '' ? null : Number(text));

/** Holds a number, or null when blank. Text that is no number stays on screen and fails the schema. */
export function FormNumber<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O> & Unbound<TextFieldProps>) {
  const [{ value, onChange, error }, focus] = useBound({ control, name });
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode="numeric"
      value={Object.is(toNumber(typed), value) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(toNumber(text));
      }}
      error={error}
      {...focus}
      {...props}
    />
  );
}

export function FormChoice<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O> & Unbound<SelectFieldProps<unknown>>) {
  const [bound] = useBound({ control, name });
  return <ChoiceField {...bound} {...props} />;
}

export function FormSelect<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O> & Unbound<SelectFieldProps<unknown>>) {
  const [bound] = useBound({ control, name });
  return <SelectField {...bound} {...props} />;
}

export function FormDate<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O> & Unbound<DateFieldProps>) {
  const [bound] = useBound({ control, name });
  return <DateField {...bound} {...props} />;
}

/** A refusal that names no field. Put it beside the submit button. */
export function FormError<V extends FieldValues, O>({ control }: Pick<Bound<V, O>, 'control'>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
