import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { useWrite } from './useWrite';

export interface ConfirmedWrite {
  /** Names the action, on its button and in its question. */
  label: string;
  question: { title: string; message: string; cancel?: string };
  send: () => Promise<unknown>;
  confirmation: string;
  onDone?: () => void;
}

/** A change that cannot be undone: `ask` puts the question, and sends it on a yes. */
export function useConfirmedWrite({ label, question, send, confirmation, onDone }: ConfirmedWrite) {
  // The row may be showing another record by the time of a retry, so the input is the request.
  const write = useWrite({
    send: (request: ConfirmedWrite['send']) => request(),
    onSuccess: () => {
      toast(confirmation, { tone: 'success' });
      onDone?.();
    },
  });
  const ask = async () => {
    if (await confirm({ ...question, action: label, destructive: true })) await write.run(send);
  };
  return { ask, pending: write.pending };
}
