import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** A failed query's message lists its parameters, and a class 22 error quotes the bad value. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const code = cause && 'code' in cause ? String(cause.code) : undefined;
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    type: cause?.name,
    code,
    message: code?.startsWith('22') ? undefined : cause?.message,
    stack: frames?.trim(),
  };
}

const MAX_UNWRITTEN_BYTES = 16 * 1024 * 1024;

/** A log on a full disk loses lines. It neither ends the process nor fills its memory. */
const standardOutput = () =>
  destination({ sync: false, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => undefined);

export function createLog(
  level: Settings['logLevel'],
  stream: DestinationStream = standardOutput(),
): Log {
  return pino({ level, base: { pid: process.pid }, serializers: { err: describeError } }, stream);
}
