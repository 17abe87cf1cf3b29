export interface Limits {
  /** 0 is no limit. */
  statementMs: number;
  /** For all of the waits for locks together. */
  locksMs: number;
  /** With no word from the other end. After twice this the server frees the transaction's locks. */
  silenceMs: number;
}

export const REQUEST_LIMITS: Limits = { statementMs: 30_000, locksMs: 3000, silenceMs: 5000 };
export const PATIENT_LIMITS: Limits = { statementMs: 0, locksMs: 600_000, silenceMs: 120_000 };

/** What the queries assume, whatever the server, the database or the role has set. */
const ASSUMED = {
  TimeZone: 'UTC',
  DateStyle: 'ISO, MDY',
  IntervalStyle: 'postgres',
  extra_float_digits: 1,
  standard_conforming_strings: 'on',
  default_transaction_isolation: 'read committed',
  // Compiling a query costs more than any of ours takes to run.
  jit: 'off',
};

/** Statements, since poolers refuse settings at start-up. `local` ones end with the transaction. */
export function applySettings(scope: 'session' | 'local', limits: Limits, lockWaitMs: number) {
  return Object.entries({
    ...ASSUMED,
    statement_timeout: limits.statementMs,
    lock_timeout: lockWaitMs,
    idle_in_transaction_session_timeout: 2 * limits.silenceMs,
  })
    .map(([name, value]) => `set ${scope} ${name} = '${value}'`)
    .join('; ');
}
