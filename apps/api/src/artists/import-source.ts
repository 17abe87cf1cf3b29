import type { ArtistInput } from './input';

export interface Entry {
  /** The line or row, from 1. */
  number: number;
  artist: ArtistInput;
}

/** A file of artists, whatever its format. Reading it may throw an OperatorError. */
export interface ImportSource {
  /** Every artist, some thousands at a time, with the share of the file that is read. */
  batches(): AsyncIterable<{ entries: Entry[]; share: number }>;
  /** At least the artists who name a file. */
  withMedia(): AsyncIterable<Entry> | Iterable<Entry>;
  /** The error for a wrong field, which names its place as the file's author knows it. */
  refusal(number: number, field: string, message: string, value?: string): Error;
  ignoredColumns?: string[];
}
