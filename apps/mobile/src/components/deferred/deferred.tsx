import type { ComponentType } from 'react';
import * as all from './all';

/** A component of `all.ts`. A phone has them all; a browser shows `Frame` while it waits. */
export const deferred = <Props extends object>(
  pick: (loaded: typeof all) => ComponentType<Props>,
) => pick(all);
