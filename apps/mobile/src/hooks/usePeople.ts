import type { ArtistCard } from '@callboard/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { invites } from '@/services/invites';
import { shortlist } from '@/services/shortlist';
import { findArtistsNamed } from '@/services/talent';
import { useRead } from './useRead';

export interface Person {
  artist: ArtistCard;
  callId?: string | null;
  caption?: string;
}

/** Those who accepted an invite, and then those on a shortlist. */
async function peopleInPlay(signal: AbortSignal) {
  const [accepted, saved] = await Promise.all([
    invites.list({ status: 'accepted' }, signal),
    shortlist.list({}, signal),
  ]);
  const people = new Map<string, Person>();
  const add = (artist: ArtistCard | null, rest: Omit<Person, 'artist'>) =>
    artist && !people.has(artist.id) && people.set(artist.id, { artist, ...rest });
  for (const { artist, callId, callTitle } of accepted.items)
    add(artist, { callId, caption: `Accepted: ${callTitle}` });
  for (const { artist, callIds } of saved.items)
    add(artist, { callId: callIds.at(0), caption: 'Shortlisted' });
  return [...people.values()];
}

async function peopleNamed(q: string, signal: AbortSignal): Promise<Person[]> {
  return (await findArtistsNamed(q, signal)).map((artist) => ({ artist }));
}

/** Who to contact: the artists of that name, or with no name, those already in play. */
export const usePeople = (name: string) =>
  useRead({
    queryKey: ['people', name],
    queryFn: ({ signal }) => (name ? peopleNamed(name, signal) : peopleInPlay(signal)),
    placeholderData: keepPreviousData,
    meta: { follows: ['invites', 'shortlist'] },
  });
