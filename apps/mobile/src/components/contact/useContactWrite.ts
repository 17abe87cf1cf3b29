import type { BulkOutcome } from '@callboard/contract';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useWrite } from '@/hooks/useWrite';
import { useContactSheet, type ContactRequest } from '@/stores/contact';
import { toast } from '@/stores/toast';
import { reportOutcome } from './outcome';

interface Options<Input, Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;
  toOne: (input: Input & { artistId: string }, key: string) => Promise<unknown>;
  toMany: (input: Input & { artistIds: string[] }, key: string) => Promise<BulkOutcome>;
  /** The toast for one artist, and the word for a count of them. */
  confirmation: string;
  done: string;
}

/** Sends to one artist or to many, then closes the sheet and says how it went. */
export function useContactWrite<Input, Values extends FieldValues>(
  request: ContactRequest,
  { form, toOne, toMany, confirmation, done }: Options<Input, Values>,
) {
  const { artists, onDone } = request;
  return useWrite({
    form,
    send: async (input: Input, key) => {
      const artistIds = artists.map(({ id }) => id);
      if (artistIds.length > 1) return toMany({ ...input, artistIds }, key);
      await toOne({ ...input, artistId: artistIds[0] }, key);
      return null;
    },
    onSuccess: (outcome) => {
      useContactSheet.getState().close(request);
      if (outcome) reportOutcome(outcome, artists, done);
      else toast(confirmation, { tone: 'success' });
      onDone?.();
    },
  });
}
