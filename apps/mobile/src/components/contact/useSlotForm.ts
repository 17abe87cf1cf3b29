import { slotDetails, startProblem, type SlotDetails } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useForm, useWatch } from 'react-hook-form';
import { useOverlaps } from '@/hooks/useSlots';
import { confirm } from '@/stores/confirm';
import { describeOverlaps } from './slot-text';

const futureSlot = slotDetails.superRefine(({ start }, context) => {
  const message = startProblem(start, new Date());
  if (message) context.addIssue({ code: 'custom', path: ['start'], message });
});

const blankSlot = (): SlotDetails => ({
  type: 'audition',
  start: dayjs().add(1, 'day').hour(10).startOf('hour').toISOString(),
  durationMin: 30,
  place: '',
  videoLink: '',
  instructions: '',
  notes: '',
});

interface Options {
  defaults?: Partial<SlotDetails>;
  /** The slot being moved, which cannot clash with itself. */
  exceptId?: string;
  warnOfOverlaps?: boolean;
}

/** A slot's fields as a form of their own, so that any sheet can hold them. */
export function useSlotForm({ defaults, exceptId, warnOfOverlaps = true }: Options = {}) {
  const form = useForm<SlotDetails>({
    resolver: zodResolver(futureSlot),
    mode: 'onChange',
    defaultValues: { ...blankSlot(), ...defaults },
  });
  const [start, durationMin] = useWatch({ control: form.control, name: ['start', 'durationMin'] });
  const isSpan = futureSlot.safeParse({ type: 'audition', start, durationMin }).success;
  const overlaps = useOverlaps({ start, durationMin, exceptId }, warnOfOverlaps && isSpan);

  /** Asks about an overlap that the form has not had time to show. */
  async function acceptsOverlaps() {
    if (!warnOfOverlaps || overlaps.found) return true;
    const found = await overlaps.fetch().catch(() => []);
    if (found.length === 0) return true;
    return confirm({
      title: 'This time is taken',
      message: describeOverlaps(found),
      action: 'Book it anyway',
    });
  }

  /** For a sheet that submits another form: the checked details, unless there is a problem. */
  async function read(): Promise<SlotDetails | undefined> {
    form.clearErrors('root');
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return undefined;
    return (await acceptsOverlaps()) ? slotDetails.parse(form.getValues()) : undefined;
  }

  return { form, overlaps: overlaps.found ?? [], acceptsOverlaps, read };
}
export type SlotForm = ReturnType<typeof useSlotForm>;
