import { IANAZone } from 'luxon';
import { invalid } from './errors';

export function checkTimeZone(name: string) {
  if (!IANAZone.create(name).isValid) {
    throw invalid({ timeZone: 'Use a time zone name, such as Asia/Kolkata.' });
  }
}
