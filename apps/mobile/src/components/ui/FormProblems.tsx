import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { FormError } from './form';
import { Text } from './Text';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  /** Whether a field that the form does not hold has a problem. */
  invalid?: boolean;
}

/** Goes beside a long form's button, since the field with the problem may be out of sight. */
export function FormProblems<Values extends FieldValues>({ control, invalid }: Props<Values>) {
  const { errors } = useFormState({ control });
  if (!invalid && Object.keys(errors).every((name) => name === 'root'))
    return <FormError control={control} />;
  return (
    <Text variant="caption" className="text-danger">
      Check the fields marked in red.
    </Text>
  );
}
