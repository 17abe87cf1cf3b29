import dayjs, { type ConfigType } from 'dayjs';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** A `date` is "2027-03-10". A `datetime` is an ISO instant, picked in the device's zone. */
  mode?: 'date' | 'datetime';
  value: string | null | undefined;
  onChange: (value: string) => void;
}

export const toDateValue = (picked: ConfigType, mode: DateFieldProps['mode']) =>
  mode === 'datetime'
    ? dayjs(picked).startOf('minute').toISOString()
    : dayjs(picked).format('YYYY-MM-DD');
