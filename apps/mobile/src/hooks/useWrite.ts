import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { isRefusal } from '@/lib/api-error';
import { DOUBLE_TAP_MS } from '@/lib/double-tap';
import { randomId } from '@/lib/random-id';
import { reading, refresh, SHOWN_EARLY } from '@/services/refresh';
import { dismissToast, toast, useToast, type Toast } from '@/stores/toast';
import { explainOffline } from './useWriteBlock';
import { touchedBy, type Write } from './write';

export interface WriteOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Return true when the failure has been shown, to skip the toast. */
  onError?: (error: Error, input: Input) => boolean | void;
  /** What Retry does, instead of sending the same input again. Return nothing for no Retry. */
  retryWith?: (input: Input) => (() => unknown) | undefined;
}

/** Sends a write whose input no form holds. `run` resolves to undefined unless it succeeds. */
export function useWrite<Input, Result>(
  write: Write<Input, Result>,
  { onSuccess, onError, retryWith }: WriteOptions<Input, Result> = {},
) {
  const { send, showEarly, keep } = write;
  const client = useQueryClient();
  // A write whose reply was lost may have been saved, so repeating it must repeat its key.
  const unanswered = useRef(new Map<string, string>());
  const latest = useRef<{ content: string; repeatableAt: number }>(undefined);
  const offeredRetry = useRef<Toast['action']>(undefined);

  const mutation = useMutation({
    mutationKey: showEarly && SHOWN_EARLY,
    onMutate(input: Input) {
      if (!showEarly) return undefined;
      // A reply that is already on its way would overwrite the change.
      const isTouched = reading(touchedBy(write, input));
      void client.cancelQueries({
        predicate: (query) => query.state.data !== undefined && isTouched(query),
      });
      return showEarly(client, input);
    },
    async mutationFn(input: Input) {
      const content = JSON.stringify([input]);
      const key = unanswered.current.get(content) ?? randomId();
      unanswered.current.set(content, key);
      try {
        const result = await send(input, key, client);
        unanswered.current.delete(content);
        return result;
      } catch (error) {
        if (isRefusal(error)) unanswered.current.delete(content);
        throw error;
      }
    },
    onSuccess(result, input) {
      keep?.(client, result, input);
      refresh(client, touchedBy(write, input), showEarly !== undefined);
      return onSuccess?.(result, input);
    },
    onError(error, input, takeBack) {
      takeBack?.();
      if (takeBack) refresh(client, touchedBy(write, input));
      if (onError?.(error, input)) return;
      announce(error, retryWith ? retryWith(input) : () => run(input));
    },
  });

  function announce(error: Error, retry: (() => unknown) | undefined) {
    offeredRetry.current =
      retry && !isRefusal(error) ? { label: 'Retry', onPress: retry } : undefined;
    toast(error.message, { tone: 'danger', action: offeredRetry.current });
  }

  function withdrawRetry() {
    const offered = offeredRetry.current;
    if (offered && useToast.getState().current?.action === offered) dismissToast();
  }

  async function run(input: Input): Promise<Result | undefined> {
    const content = JSON.stringify([input]);
    const startedAt = Date.now();
    if (content === latest.current?.content && startedAt < latest.current.repeatableAt) return;
    // Retrying the earlier attempt after this one would save twice, or undo an edit.
    withdrawRetry();
    if (!onlineManager.isOnline()) return void explainOffline();
    const attempt = { content, repeatableAt: Infinity };
    latest.current = attempt;
    try {
      const result = await mutation.mutateAsync(input);
      attempt.repeatableAt = startedAt + DOUBLE_TAP_MS;
      return result;
    } catch {
      attempt.repeatableAt = startedAt;
      return undefined;
    }
  }

  const { isPending: pending, variables: input, error } = mutation;
  return { run, announce, withdrawRetry, pending, input, error };
}

/** For marking something as seen: nobody asked for it, so a failure is not announced. */
export function useQuietWrite<Input, Result>(write: Write<Input, Result>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write.send(input, randomId(), client),
    onSuccess: (_result, input) => refresh(client, touchedBy(write, input)),
  }).mutate;
}
