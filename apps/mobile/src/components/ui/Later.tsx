import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children after the rest of the screen, which so opens sooner. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
