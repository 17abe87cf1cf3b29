import { onlineManager, useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { randomId } from '@/lib/random-id';
import { ApiError } from '@/services/api';
import { refreshWork } from '@/services/query-client';
import { dismissToast, toast, useToast } from '@/stores/toast';
import { useProfileMissing } from './useMe';
import { useOnline } from './useOnline';

interface Options<Input, Result, Values extends FieldValues> {
  /** Pass `idempotencyKey` on to `api.post`. It stays the same until an answer comes. */
  send: (input: Input, idempotencyKey: string) => Promise<Result>;
  /** By default all of the recruiter's own records are refetched. */
  invalidates?: QueryKey[];
  /** Receives a refusal: on its fields where it names them, else as the root error. */
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Return true when the failure has been shown, to skip the toast. */
  onError?: (error: Error, input: Input) => boolean | void;
}

export const PROFILE_NEEDED = 'Complete your business profile to';

const explainOffline = () => toast('You’re offline. Reconnect to make changes.');
const explainProfile = () =>
  toast(`${PROFILE_NEEDED} do this.`, {
    action: { label: 'Set up', onPress: () => router.push('/business-profile') },
  });

/** When writing is not possible, the handler that says why; for a button's `blocked`. */
export function useWriteBlock(needsProfile = false) {
  const online = useOnline();
  const profileMissing = useProfileMissing();
  if (!online) return explainOffline;
  return needsProfile && profileMissing ? explainProfile : undefined;
}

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

/** Every change goes through here. `run` never rejects; it resolves to undefined on failure. */
export function useWrite<Input = void, Result = unknown, Values extends FieldValues = FieldValues>({
  send,
  invalidates,
  form,
  onSuccess,
  onError,
}: Options<Input, Result, Values>) {
  const client = useQueryClient();
  // A write whose reply was lost may have been saved, so repeating it must repeat its key.
  const unanswered = useRef(new Map<string, string>());

  const offeredRetry = useRef<object>(null);

  const mutation = useMutation({
    mutationFn: async (input: Input) => {
      const content = JSON.stringify([input]);
      const key = unanswered.current.get(content) ?? randomId();
      unanswered.current.set(content, key);
      try {
        const result = await send(input, key);
        unanswered.current.delete(content);
        return result;
      } catch (error) {
        if (error instanceof ApiError && !error.retryable) unanswered.current.delete(content);
        throw error;
      }
    },
    onSuccess: (result, input) => {
      if (invalidates)
        for (const queryKey of invalidates) void client.invalidateQueries({ queryKey });
      else void refreshWork(client);
      return onSuccess?.(result, input);
    },
    onError: (error, input) => {
      if (onError?.(error, input)) return;
      const refused = error instanceof ApiError && !error.retryable;
      if (refused && form) return showInForm(form, error);
      const retry = { label: 'Retry', onPress: () => void run(input) };
      offeredRetry.current = retry;
      toast(error.message, { tone: 'danger', action: refused ? undefined : retry });
    },
  });

  async function run(input: Input): Promise<Result | undefined> {
    // Retrying the earlier attempt after this one would save twice, or undo an edit.
    if (useToast.getState().current?.action === offeredRetry.current) dismissToast();
    if (onlineManager.isOnline()) return mutation.mutateAsync(input).catch(() => undefined);
    explainOffline();
    return undefined;
  }

  return { run, pending: mutation.isPending, input: mutation.variables, error: mutation.error };
}
