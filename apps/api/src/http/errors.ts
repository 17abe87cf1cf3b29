import type { ErrorBody } from '@callboard/contract';

/** A refusal whose message is fit to show. */
export class HttpError extends Error {
  /** What a program can act on, sent beside the message. */
  details?: Omit<ErrorBody, 'code' | 'message' | 'fields'>;
  headers: Record<string, string | number> = {};

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(message);
  }
}

export const unauthorized = (message = 'Sign in to continue.') =>
  new HttpError(401, 'unauthorized', message);

export const notFound = (message: string) => new HttpError(404, 'not_found', message);

export const conflict = (code: string, message: string) => new HttpError(409, code, message);

export const tooLarge = (message: string) => new HttpError(413, 'too_large', message);

export const tooFast = (message: string) => new HttpError(429, 'too_fast', message);

/** A 422 that maps each wrong field to its message. */
export const invalid = (fields: Record<string, string>) =>
  new HttpError(422, 'invalid', Object.values(fields)[0], fields);

export const UNREADABLE = { body: 'The request could not be read.' };
export const MAX_FIELDS = 50;

/** The first message for each of the first wrong fields. */
export function fieldsOf(problems: { field: string; message: string }[], whole = 'body') {
  const fields: Record<string, string> = {};
  for (const { field, message } of problems.slice(0, MAX_FIELDS))
    fields[field || whole] ??= message;
  return fields;
}
