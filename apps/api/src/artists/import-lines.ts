import { createReadStream } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { findUnstorableText, UNSTORABLE_TEXT } from '../http/storable-text';
import { OperatorError } from '../operator-error';
import type { Entry, ImportSource } from './import-source';
import { compiledArtistInput } from './input';

const MAX_LINE_LENGTH = 1_000_000;
// A return at the very end may be half of a CRLF that the next chunk completes.
const LINE_END = /\r\n|\n|\r(?!$)/;
const UTF_16_MARKS: Record<string, string | undefined> = { fffe: 'utf-16le', feff: 'utf-16be' };
const ONE_A_LINE = 'Put each artist on a line of its own, as one JSON object.';
const LINES_BETWEEN_TURNS = 100;
/** Spares most lines of a file without media from being parsed twice. */
const MAY_NAME_A_FILE = /[Pp]ath"\s*:\s*"|\\u00[4-7]/;

interface Line {
  number: number;
  text: string;
}

const badLine = (number: number, field: string, message: string) =>
  new OperatorError(`Line ${number}${field && `, ${field}`}: ${message} Nothing was imported.`);

/** Yields the lines that are not blank, some thousands at a time, with how many bytes are read. */
async function* readLines(file: string): AsyncGenerator<{ lines: Line[]; bytes: number }> {
  const stream = createReadStream(file, { highWaterMark: 512 * 1024 });
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let unfinished = '';
  let number = 0;

  function decode(chunk?: Buffer) {
    decoder ??= new TextDecoder(UTF_16_MARKS[chunk?.toString('hex', 0, 2) ?? ''], { fatal: true });
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      // The first three bytes may rightly finish a character of the chunk before.
      const [readable] = (chunk?.toString('utf8', 3) ?? '').split('\uFFFD', 1);
      const line = number + (unfinished + readable).split(LINE_END).length;
      throw badLine(line, '', 'This is not UTF-8 text. Save the file as UTF-8.');
    }
  }

  function take(text: string) {
    const texts = (unfinished + text).split(LINE_END);
    unfinished = texts.pop() ?? '';
    if ((texts.at(0) ?? unfinished).length > MAX_LINE_LENGTH) {
      throw badLine(number + 1, '', `This line has over a million characters. ${ONE_A_LINE}`);
    }
    // Trimming also drops the byte order marks of files that were joined together.
    const lines = texts.map((line) => ({ number: ++number, text: line.trim() }));
    return { lines: lines.filter((line) => line.text !== ''), bytes: stream.bytesRead };
  }

  for await (const chunk of stream) yield take(decode(chunk));
  yield take(`${decode()}\n`);
}

function parseLine({ number, text }: Line): Entry {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw badLine(number, '', `This is not complete, valid JSON. ${ONE_A_LINE}`);
  }
  const parsed = compiledArtistInput().safeParse(json);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw badLine(number, path.join('.'), path.length > 0 ? message : ONE_A_LINE);
  }
  // JSON can spell such characters only as escapes.
  const field = text.includes('\\u') ? findUnstorableText(parsed.data) : undefined;
  if (field !== undefined) throw badLine(number, field, UNSTORABLE_TEXT);
  return { number, artist: parsed.data };
}

/** A JSON Lines file of `size` bytes, which is streamed and so may be of any length. */
export const openLines = (file: string, size: number): ImportSource => ({
  async *batches() {
    for await (const { lines, bytes } of readLines(file)) {
      const entries: Entry[] = [];
      for (const line of lines) {
        // Lets the batch before this one send the database its next statement.
        if (entries.push(parseLine(line)) % LINES_BETWEEN_TURNS === 0) await setImmediate();
      }
      yield { entries, share: bytes / Math.max(size, 1) };
    }
  },
  async *withMedia() {
    for await (const { lines } of readLines(file)) {
      yield* lines.filter(({ text }) => MAY_NAME_A_FILE.test(text)).map(parseLine);
    }
  },
  refusal: (number, field, message, value) =>
    badLine(number, value ? `${field} (${value})` : field, message),
});
