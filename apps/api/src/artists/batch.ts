import * as z from 'zod';
import { fieldsOf, HttpError, invalid, MAX_FIELDS, UNREADABLE } from '../http/errors';
import { refuseCrowdedJson } from '../http/json-body';
import { refuseUnfitText } from '../http/storable-text';
import { artistInput } from './input';

const MAX_BATCH = 1000;
/** A thousand artists with every list full hold fewer. */
const MAX_BATCH_VALUES = 3_000_000;

const batchOf = <Artist extends z.ZodType>(artist: Artist) =>
  z.object({
    artists: z
      .array(artist, 'Give a list of artists.')
      .max(MAX_BATCH, `Send at most ${MAX_BATCH.toLocaleString('en')} artists at a time.`),
  });

export const batchInput = batchOf(artistInput);
const uncheckedBatch = batchOf(z.unknown());
const compiledInput = z.compile(artistInput);

const problemsIn = ({ issues }: z.ZodError, ...prefix: PropertyKey[]) =>
  issues.map(({ path, message }) => ({ field: [...prefix, ...path].join('.'), message }));

function parseJson(bytes: Uint8Array): unknown {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    refuseCrowdedJson(text, MAX_BATCH_VALUES);
    return JSON.parse(text);
  } catch (error) {
    throw error instanceof HttpError ? error : invalid(UNREADABLE);
  }
}

/** Checks a body as `batchInput` would, but one artist at a time. Gives each one's clean JSON. */
export function checkBatch(bytes: Uint8Array): string[] {
  const batch = uncheckedBatch.safeParse(parseJson(bytes));
  if (!batch.success) throw invalid(fieldsOf(problemsIn(batch.error)));
  const clean: string[] = [];
  const problems = [];
  for (const [index, artist] of batch.data.artists.entries()) {
    refuseCrowdedJson(JSON.stringify(artist));
    refuseUnfitText({ artists: { [index]: artist } });
    const checked = compiledInput.safeParse(artist);
    if (checked.success) clean.push(JSON.stringify(checked.data));
    else if (problems.push(...problemsIn(checked.error, 'artists', index)) >= MAX_FIELDS) break;
  }
  if (problems.length > 0) throw invalid(fieldsOf(problems));
  return clean;
}
