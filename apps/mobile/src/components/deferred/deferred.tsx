import type { ComponentType, PropsWithChildren } from 'react';
import * as all from './all';

/** A phone has every screen in its bundle. */
export function useDeferredScript() {}

/** A component of `all.ts`. While a browser waits for it, `Frame` holds the spinner. */
export const deferred = <Props extends object>(
  pick: (loaded: typeof all) => ComponentType<Props>,
  _Frame?: ComponentType<PropsWithChildren>,
) => pick(all);
