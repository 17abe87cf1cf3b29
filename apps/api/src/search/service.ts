import type { Core } from '../context';

export interface SearchService {
  /** Resolves once every artist change committed before the call is searchable. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

export async function startSearch(_core: Core): Promise<SearchService> {
  return { catchUp: async () => {}, stop: async () => {} };
}
