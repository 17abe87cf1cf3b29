import dayjs from 'dayjs';
import { useState } from 'react';
import { cn } from '@/lib/cn';
import { toDateValue, type DateFieldProps } from './date-value';
import { controlBox, Field } from './Field';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD', max: '9999-12-31' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm', max: '9999-12-31T23:59' },
  time: { type: 'time', format: 'HH:mm', max: undefined },
};

export function DateField({ mode = 'date', value, onChange, ...field }: DateFieldProps) {
  const { type, format, max } = INPUTS[mode];
  const [typed, setTyped] = useState('');
  // While a year is being typed it reads 0002, then 0020, which dayjs would move to the 1900s.
  const valueOf = (text: string) => {
    const dated = mode === 'time' && text ? `${dayjs().format('YYYY-MM-DD')}T${text}` : text;
    return dated >= '1000' ? toDateValue(dated, mode) : '';
  };
  const current = value ? dayjs(value).format(format) : '';
  return (
    <Field {...field}>
      <input
        type={type}
        max={max}
        aria-label={field.label}
        value={valueOf(typed) === (value ?? '') ? typed : current}
        onChange={({ target }) => {
          setTyped(target.value);
          onChange(valueOf(target.value));
        }}
        className={cn(
          controlBox(field.error),
          'box-border w-full border-solid font-normal text-[16px] text-ink outline-none focus-within:border-accent',
        )}
        style={{ colorScheme: 'dark' }}
      />
    </Field>
  );
}
