/** A count for every key, zero where no row has it. */
export function tally<Key extends string>(
  keys: readonly Key[],
  rows: { key: string | null; count: number }[],
) {
  const counts = keys.map((key) => [key, rows.find((row) => row.key === key)?.count ?? 0]);
  return Object.fromEntries(counts) as Record<Key, number>;
}

export const sumOf = (counts: Record<string, number>) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);
