import type { BulkOutcome } from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { Subject } from '@/services/refresh';

/** A change to the API's records, and what it means for the cache. `useWrite` sends it. */
export interface Write<Input, Result> {
  /** `key` is the request's idempotency key. It stays the same until an answer comes. */
  send: (input: Input, key: string, client: QueryClient) => Promise<Result>;
  /** What it may change. Whatever reads these is refreshed afterwards. */
  touches: readonly Subject[] | ((input: Input) => readonly Subject[]);
  /** Shows the change before the API has it, and returns the function that takes it back. */
  showEarly?: (client: QueryClient, input: Input) => () => void;
  /** Puts the reply in the cache. */
  keep?: (client: QueryClient, result: Result, input: Input) => void;
}

export const touchedBy = <Input>(
  { touches }: Pick<Write<Input, unknown>, 'touches'>,
  input: Input,
) => (typeof touches === 'function' ? touches(input) : touches);

export const defineWrite = <Input = void, Result = unknown>(write: Write<Input, Result>) => write;

/** What a decision changes when it has nothing to cancel. */
export const STANDING = ['candidates', 'applications', 'shortlist'] as const satisfies Subject[];

/** One step for a candidate can cancel, release or announce any of their other records. */
export const CANDIDACY = [
  ...STANDING,
  'invites',
  'requests',
  'slots',
  'threads',
] as const satisfies Subject[];

/** Resolves to each artist's outcome, or to null for one artist, whose refusal is an error. */
export type ContactWrite<Fields> = Write<
  { fields: Fields; artistIds: string[] },
  BulkOutcome | null
>;

export const contactWrite = <Fields>(
  toOne: (input: Fields & { artistId: string }, key: string) => Promise<unknown>,
  toMany: (input: Fields & { artistIds: string[] }, key: string) => Promise<BulkOutcome>,
): ContactWrite<Fields> => ({
  async send({ fields, artistIds }, key) {
    if (artistIds.length > 1) return toMany({ ...fields, artistIds }, key);
    await toOne({ ...fields, artistId: artistIds[0] }, key);
    return null;
  },
  touches: CANDIDACY,
});
