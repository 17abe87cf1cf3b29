const MIN_LETTERS = 5;
const LETTERS_FOR_TWO_EDITS = 9;

/** Whether at most `edits` insertions, deletions, replacements or swaps turn one into the other. */
function isWithin(a: string, b: string, edits: number): boolean {
  if (Math.abs(a.length - b.length) > edits) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (at === a.length || at === b.length) return true;
  if (edits === 0) return false;
  const rest = (inA: number, inB: number) =>
    isWithin(a.slice(at + inA), b.slice(at + inB), edits - 1);
  return (
    rest(1, 1) ||
    rest(1, 0) ||
    rest(0, 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && rest(2, 2))
  );
}

/** The first of the closest candidates. People rarely mistype a first letter, so it must agree. */
export function nearestSpelling(word: string, candidates: string[]): string | undefined {
  if (word.length < MIN_LETTERS) return undefined;
  const within = (edits: number) =>
    candidates.find((each) => each[0] === word[0] && isWithin(word, each, edits));
  return within(1) ?? (word.length >= LETTERS_FOR_TWO_EDITS ? within(2) : undefined);
}
