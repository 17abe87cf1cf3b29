import type { ComponentType } from 'react';
import * as all from './all';

/** A component of `all.ts`. A phone has them in its bundle. */
export const deferred = <Props extends object>(
  pick: (loaded: typeof all) => ComponentType<Props>,
) => pick(all);
