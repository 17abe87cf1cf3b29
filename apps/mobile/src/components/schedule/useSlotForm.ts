import { slotDetails, startProblem, type SlotDetails } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useForm, useWatch } from 'react-hook-form';
import { slots } from '@/services/workflow';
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
  const client = useQueryClient();
  const form = useForm<SlotDetails>({
    resolver: zodResolver(futureSlot),
    mode: 'onChange',
    defaultValues: { ...blankSlot(), ...defaults },
  });
  const [start, durationMin] = useWatch({ control: form.control, name: ['start', 'durationMin'] });
  const span = { start, durationMin, exceptId };
  const overlapQuery = {
    queryKey: ['slots', 'overlaps', span],
    queryFn: () => slots.overlapping(span),
  };
  const isSpan = futureSlot.safeParse({ type: 'audition', start, durationMin }).success;
  const { data: overlaps } = useQuery({ ...overlapQuery, enabled: warnOfOverlaps && isSpan });

  /** Asks about an overlap that the form has not had time to show. */
  async function acceptsOverlaps() {
    if (!warnOfOverlaps || overlaps) return true;
    const found = await client.fetchQuery(overlapQuery).catch(() => []);
    if (found.length === 0) return true;
    return confirm({
      title: 'This time is taken',
      message: describeOverlaps(found),
      action: 'Book it anyway',
    });
  }

  /** The checked details, or undefined when the form shows a problem. */
  async function read(): Promise<SlotDetails | undefined> {
    form.clearErrors('root');
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return undefined;
    return (await acceptsOverlaps()) ? slotDetails.parse(form.getValues()) : undefined;
  }

  return { form, overlaps: overlaps ?? [], read };
}
export type SlotForm = ReturnType<typeof useSlotForm>;
