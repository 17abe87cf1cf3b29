import { invalid } from './errors';

const MAX_DEPTH = 8;
/** No field takes this much. A schema would run each of its patterns over it before saying so. */
const MAX_TEXT_LENGTH = 50_000;

/** The dotted path of the first string that `isWrong`. */
function findText(
  value: unknown,
  isWrong: (text: string) => boolean,
  depth = 0,
): string | undefined {
  if (typeof value === 'string') return isWrong(value) ? '' : undefined;
  // No schema reads this deep, so anything below is dropped unread.
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return undefined;
  for (const [name, child] of Object.entries(value)) {
    const path = findText(child, isWrong, depth + 1);
    if (path !== undefined) return path ? `${name}.${path}` : name;
  }
  return undefined;
}

/** The dotted path of the first string that PostgreSQL cannot store: a NUL or a lone surrogate. */
export const findUnstorableText = (value: unknown) =>
  findText(value, (text) => text.includes('\0') || !text.isWellFormed());

export const UNSTORABLE_TEXT = 'This holds a character that is not text.';

export function refuseUnfitText(input: unknown) {
  const unstorable = findUnstorableText(input);
  if (unstorable !== undefined) throw invalid({ [unstorable || 'body']: UNSTORABLE_TEXT });
  const long = findText(input, (text) => text.length > MAX_TEXT_LENGTH);
  if (long !== undefined) throw invalid({ [long || 'body']: 'This text is far too long.' });
}
