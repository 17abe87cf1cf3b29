import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldErrors, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isRefusal, ApiError } from '@/lib/api-error';
import { useStableHandler } from './useStableHandler';
import { useWrite, type WriteOptions } from './useWrite';
import type { Write } from './write';

function showInForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: ApiError,
) {
  const values = form.getValues();
  const isField = (name: string): name is Path<Values> => name in values;
  const named = Object.keys(error.fields).filter(isField);
  for (const name of named) form.setError(name, { message: error.fields[name] });
  if (named.length === 0) form.setError('root', { message: error.message });
}

interface Options<Values extends FieldValues, Checked, Input, Result> extends Omit<
  WriteOptions<Input, Result>,
  'retryWith'
> {
  /** It receives a refusal: on its fields where the API names them, else as the root error. */
  form: UseFormReturn<Values, unknown, Checked>;
  /** What to send, from the form's checked values. Return undefined to send nothing. */
  toInput: (values: Checked) => NoInfer<Input> | undefined | Promise<NoInfer<Input> | undefined>;
}

/** Sends a form. Retry submits the form as it then stands, and leaves when the form does. */
export function useFormWrite<Values extends FieldValues, Checked, Input, Result>(
  definition: Write<Input, Result>,
  { form, toInput, onSuccess, onError }: Options<Values, Checked, Input, Result>,
) {
  const submitting = useRef(false);
  // Set only while the form is on screen.
  const resubmit = useRef<() => void>(undefined);

  const write = useWrite(definition, {
    onSuccess,
    onError(error, input) {
      if (onError?.(error, input)) return true;
      if (!resubmit.current || !isRefusal(error)) return false;
      showInForm(form, error);
      return true;
    },
    retryWith: () => resubmit.current,
  });

  const submit: () => void = useStableHandler<void>(async () => {
    if (submitting.current) return;
    submitting.current = true;
    try {
      await form.handleSubmit(async (values) => {
        const input = await toInput(values);
        if (input !== undefined && resubmit.current) await write.run(input);
      })();
    } catch (error) {
      // `toInput` may have had to ask the API.
      if (!(error instanceof ApiError)) throw error;
      write.announce(error, resubmit.current);
    } finally {
      submitting.current = false;
    }
  });

  // The form itself checks only the edited field again, but one field's edit can mend another.
  const { subscribe, clearErrors, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ errors = {}, name, type }) {
          if (type !== 'change') return;
          const { root, ...fields } = errors as FieldErrors;
          if (root) clearErrors('root');
          const others = Object.keys(fields).filter((field) => field !== name);
          if (others.length > 0) void trigger(others as Path<Values>[]);
        },
      }),
    [subscribe, clearErrors, trigger],
  );

  const withdrawRetry = useEffectEvent(write.withdrawRetry);
  useEffect(() => {
    resubmit.current = submit;
    return () => {
      resubmit.current = undefined;
      withdrawRetry();
    };
  }, [submit]);

  return { submit, pending: write.pending, input: write.input };
}
