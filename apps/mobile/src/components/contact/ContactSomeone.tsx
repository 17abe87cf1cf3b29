import type { ArtistCard, Page } from '@callboard/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ArtistLine } from '@/components/workflow/ArtistRow';
import { useArtistSummary } from '@/components/workflow/useArtistSummary';
import { useDebounced } from '@/hooks/useDebounced';
import { api } from '@/services/api';
import { invites, shortlist } from '@/services/workflow';
import { useContact, type ContactAction } from '@/stores/contact';

interface Candidate {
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
  const people = new Map<string, Candidate>();
  const add = (artist: ArtistCard | null, rest: Omit<Candidate, 'artist'>) =>
    artist && !people.has(artist.id) && people.set(artist.id, { artist, ...rest });
  for (const { artist, callId, callTitle } of accepted.items)
    add(artist, { callId, caption: `Accepted: ${callTitle}` });
  for (const { artist, callIds } of saved.items)
    add(artist, { callId: callIds.at(0), caption: 'Shortlisted' });
  return [...people.values()];
}

async function peopleNamed(q: string, signal: AbortSignal): Promise<Candidate[]> {
  const { items } = await api.get<Page<ArtistCard>>('/artists', { q }, signal);
  return items.map((artist) => ({ artist }));
}

function Candidates({ onPick }: { onPick: (candidate: Candidate) => void }) {
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim());
  const summaryOf = useArtistSummary();
  const query = useQuery({
    queryKey: ['candidates', text],
    queryFn: ({ signal }) => (text ? peopleNamed(text, signal) : peopleInPlay(signal)),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <TextField
        label="Search artists by name"
        hideLabel
        placeholder="Search by name"
        icon={Search}
        autoCorrect={false}
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryState query={query}>
        {(people) =>
          people.length === 0 ? (
            <Text className="text-muted">
              {text ? `No artist matches “${text}”.` : 'Type a name to find any artist.'}
            </Text>
          ) : (
            people.map((person) => (
              <ArtistLine
                key={person.artist.id}
                artist={person.artist}
                detail={summaryOf(person.artist)}
                caption={person.caption}
                onPress={() => onPick(person)}
              />
            ))
          )
        }
      </QueryState>
    </>
  );
}

interface Props {
  label: string;
  action: ContactAction;
  callId?: string;
}

/** A button for screens that start without an artist: it asks who, then opens the action's sheet. */
export function ContactSomeone({ label, action, callId }: Props) {
  const [picking, setPicking] = useState(false);
  const contact = useContact();
  return (
    <>
      <Button label={label} icon={Plus} size="sm" onPress={() => setPicking(true)} />
      <Sheet tall open={picking} title="Choose an artist" onClose={() => setPicking(false)}>
        <Candidates
          onPick={(person) => {
            setPicking(false);
            contact({ action, artists: [person.artist], callId: callId ?? person.callId });
          }}
        />
      </Sheet>
    </>
  );
}
