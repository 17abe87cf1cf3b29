import type { CastingCall, Question, requestDetails } from '@callboard/contract';
import dayjs from 'dayjs';
import type { Control } from 'react-hook-form';
import { formatDate } from '@/lib/format';
import type * as z from 'zod';

export type AskValues = z.input<typeof requestDetails>;
export type AskControl = Control<AskValues>;

const DAYS_TO_ANSWER = 3;

export const blankAsk = (): AskValues => ({
  wantsTape: true,
  dueAt: dayjs().add(DAYS_TO_ANSWER, 'day').hour(18).startOf('hour').toISOString(),
  instructions: '',
  sidesPath: null,
  questions: [],
});

/** There is none while the role has no working dates. */
export function availabilityQuestion({ workStart, workEnd }: CastingCall): Question | undefined {
  const [from, to] = [workStart, workEnd].map((day) => day && formatDate(day));
  if (!from && !to) return undefined;
  const days = from === to ? `on ${from}` : [from && `from ${from}`, to && `until ${to}`];
  return { text: `Are you available ${[days].flat().filter(Boolean).join(' ')}?`, kind: 'yes_no' };
}
