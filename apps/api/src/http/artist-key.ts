import { timingSafeEqual } from 'node:crypto';
import { LruMap } from 'toad-cache';
import type { Core } from '../core';
import { digest } from './digest';
import { notFound, unauthorized } from './errors';
import { throttle } from './throttle';

const ADDRESSES_REMEMBERED = 1000;
const wrongKeys = throttle('artist-key', 10, 1, 'Too many wrong artist API keys.');

/** Checks the key of the artist app's server, which is read only if those routes are on. */
export function artistKeyChecker({ db, settings: { artistApiKey } }: Core) {
  const proven = new LruMap<true>(ADDRESSES_REMEMBERED);
  const expected = artistApiKey && Buffer.from(digest(artistApiKey));
  return async (address: string, readKey: () => string) => {
    if (!expected) throw notFound('The artist routes are off. Set ARTIST_API_KEY to turn them on.');
    if (!timingSafeEqual(Buffer.from(digest(readKey())), expected)) {
      await wrongKeys.attempt(db, address);
      throw unauthorized('The artist API key is wrong.');
    }
    if (proven.get(address)) return;
    // A guesser who has used up their tries must not learn that a later one was right.
    await wrongKeys.requireRoom(db, address);
    proven.set(address, true);
  };
}
