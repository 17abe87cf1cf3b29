import type { RoleInput } from '@callboard/contract';
import { useController, type Control } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';

export function WorkingDates({ control }: { control: Control<RoleInput> }) {
  const ends = [
    { label: 'First working day (optional)', ...useController({ control, name: 'workStart' }) },
    { label: 'Last working day (optional)', ...useController({ control, name: 'workEnd' }) },
  ];
  return (
    <>
      {ends.map(({ label, field, fieldState }) => (
        <DateField
          key={label}
          label={label}
          value={field.value}
          error={fieldState.error?.message}
          onChange={(date) => field.onChange(date || null)}
        />
      ))}
      {ends.some(({ field }) => field.value) && (
        <Button
          label="Clear working dates"
          variant="ghost"
          size="sm"
          className="-my-2 -ml-3 self-start"
          onPress={() => ends.forEach(({ field }) => field.onChange(null))}
        />
      )}
    </>
  );
}
