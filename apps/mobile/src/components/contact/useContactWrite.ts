import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormWrite } from '@/hooks/useFormWrite';
import type { ContactWrite } from '@/hooks/write';
import { useContactSheet, type ContactRequest, type Recipient } from '@/stores/contact';
import { toast } from '@/stores/toast';
import { reportOutcome } from './outcome';

interface Options<Values extends FieldValues, Checked, Fields> {
  request: ContactRequest;
  form: UseFormReturn<Values, unknown, Checked>;
  /** What each artist gets, from the form's checked values. Return undefined to send nothing. */
  toFields: (values: Checked) => Fields | undefined | Promise<Fields | undefined>;
  /** Who of the request's artists get it, if not all. */
  recipients?: () => Promise<Recipient[]>;
  /** The toast for one artist, and the word for a count of them. */
  confirmation: string;
  done: string;
}

/** Sends to one artist or to many, then closes the sheet and says how it went. */
export function useContactWrite<Values extends FieldValues, Checked, Fields>(
  write: ContactWrite<Fields>,
  {
    request,
    form,
    toFields,
    recipients,
    confirmation,
    done,
  }: Options<Values, Checked, NoInfer<Fields>>,
) {
  const { artists, onDone } = request;
  return useFormWrite(write, {
    form,
    async toInput(values) {
      const fields = await toFields(values);
      if (fields === undefined) return undefined;
      const chosen = (await recipients?.()) ?? artists;
      return { fields, artistIds: chosen.map(({ id }) => id) };
    },
    onSuccess: (outcome) => {
      useContactSheet.getState().close(request);
      if (outcome) reportOutcome(outcome, artists, done);
      else toast(confirmation, { tone: 'success' });
      onDone?.();
    },
  });
}
