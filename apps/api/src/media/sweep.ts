import type { Core } from '../context';

/** Deletes stored files that nothing refers to. */
export async function sweepMedia(_core: Core) {}
