import type { ErrorBody } from '@callboard/contract';

export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly reason: ErrorBody['reason'];

  /** `status` is 0 when no reply came. */
  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.reason = body.reason;
  }

  /** Whether the same request might succeed later, as opposed to having been refused. */
  get retryable() {
    return this.status === 0 || this.status >= 500;
  }
}

export const isNotFound = (error: unknown) => error instanceof ApiError && error.status === 404;

/** The API answered no, so sending the same again would not help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.retryable;
