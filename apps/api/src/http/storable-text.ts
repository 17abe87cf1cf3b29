import { invalid } from './errors';

const MAX_DEPTH = 8;

/** The dotted path of the first string that PostgreSQL cannot store: a NUL or a lone surrogate. */
export function findUnstorableText(value: unknown, depth = 0): string | undefined {
  if (typeof value === 'string')
    return value.includes('\0') || !value.isWellFormed() ? '' : undefined;
  // No schema reads this deep, so anything below is dropped unread.
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return undefined;
  for (const [name, child] of Object.entries(value)) {
    const path = findUnstorableText(child, depth + 1);
    if (path !== undefined) return path ? `${name}.${path}` : name;
  }
  return undefined;
}

export const UNSTORABLE_TEXT = 'This holds a character that is not text.';

export function refuseUnstorableText(input: unknown) {
  const field = findUnstorableText(input);
  if (field !== undefined) throw invalid({ [field || 'body']: UNSTORABLE_TEXT });
}
