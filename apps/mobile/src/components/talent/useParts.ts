import { createContext, use, type ComponentProps, type ComponentType } from 'react';
import type * as Loaded from './parts';

export type Parts = {
  [Name in keyof typeof Loaded]: ComponentType<ComponentProps<(typeof Loaded)[Name]>>;
};

export const PartsContext = createContext({} as Parts);

/** The components of `parts.ts`, which the first script must not import. */
export const useParts = () => use(PartsContext);
