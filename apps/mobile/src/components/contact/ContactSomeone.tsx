import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ArtistLine } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useArtistSummary } from '@/hooks/useArtistSummary';
import { useDebounced } from '@/hooks/useDebounced';
import { usePeople, type Person } from '@/hooks/usePeople';
import { useContact, type ContactAction } from '@/stores/contact';

function People({ onPick }: { onPick: (person: Person) => void }) {
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim());
  const summaryOf = useArtistSummary();
  const query = usePeople(text);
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
        <People
          onPick={(person) => {
            setPicking(false);
            contact({ action, artists: [person.artist], callId: callId ?? person.callId });
          }}
        />
      </Sheet>
    </>
  );
}
