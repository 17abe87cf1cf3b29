import { SEARCH_SORTS, type SearchSort } from '@callboard/contract';
import * as z from 'zod';
import { invalid } from '../http/errors';

/** The last artist of a page, and when the search's first page was made. */
const cursor = z.object({
  sort: z.enum(SEARCH_SORTS),
  key: z.number(),
  id: z.string(),
  begunAt: z.number(),
  today: z.number(),
});
export type Cursor = z.infer<typeof cursor>;

export const printCursor = (position: Cursor) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor(text: string, sort: SearchSort = 'relevance'): Cursor {
  try {
    const json = JSON.parse(Buffer.from(text, 'base64url').toString());
    return cursor.refine((read) => read.sort === sort).parse(json);
  } catch {
    throw invalid({ after: 'Pass the “next” of this search’s previous page, unchanged.' });
  }
}
