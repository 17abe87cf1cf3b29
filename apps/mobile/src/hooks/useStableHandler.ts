import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `handler` under one identity, so that memoised children need not redraw. */
export function useStableHandler<Input>(handler: (input: Input) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((input: Input) => latest.current(input), []);
}
