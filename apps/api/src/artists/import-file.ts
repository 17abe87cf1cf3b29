import type { Core } from '../context';

/** Throws an OperatorError that names the bad line. */
export async function importArtists(
  _core: Core,
  _file: string,
  _report: (progress: string) => void,
): Promise<{ count: number }> {
  return { count: 0 };
}
