import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { finishSignOuts } from '@/services/sign-out';

/** The network can be up while the API is not, and then no event says that it is back. */
const RETRY_MS = 30_000;

export function useFinishSignOuts() {
  useEffect(() => {
    void finishSignOuts();
    const timer = setInterval(finishSignOuts, RETRY_MS);
    const unsubscribe = onlineManager.subscribe(finishSignOuts);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
}
