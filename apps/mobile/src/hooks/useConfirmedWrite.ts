import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { useWrite } from './useWrite';
import type { Write } from './write';

export interface ConfirmedWrite<Input, Result> {
  /** Names the action, on its button and in its question. */
  label: string;
  question: { title: string; message: string; cancel?: string };
  write: Write<Input, Result>;
  input: NoInfer<Input>;
  confirmation: string;
  onDone?: () => void;
}

/** A change that cannot be undone: `ask` puts the question, and sends it on a yes. */
export function useConfirmedWrite<Input, Result>(options: ConfirmedWrite<Input, Result>) {
  const { label, question, write, input, confirmation, onDone } = options;
  const { run, pending } = useWrite(write, {
    onSuccess: () => {
      toast(confirmation, { tone: 'success' });
      onDone?.();
    },
  });
  async function ask() {
    if (await confirm({ ...question, action: label, destructive: true })) await run(input);
  }
  return { ask, pending };
}
