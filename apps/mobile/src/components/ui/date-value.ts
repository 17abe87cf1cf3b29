import dayjs, { type ConfigType } from 'dayjs';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** A `date` is "2027-03-10". A `datetime` or a `time` is an ISO instant, picked in the device's zone. */
  mode?: 'date' | 'datetime' | 'time';
  value: string | null | undefined;
  onChange: (value: string) => void;
}

export const toDateValue = (picked: ConfigType, mode: DateFieldProps['mode']) =>
  mode === 'date'
    ? dayjs(picked).format('YYYY-MM-DD')
    : dayjs(picked).startOf('minute').toISOString();
