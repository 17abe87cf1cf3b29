import { MAX_BULK_ARTISTS } from '@callboard/contract';
import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/components/artist/ArtistActions';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { COMPARE, compareLink } from '@/lib/talent/links';
import type { Search } from '@/lib/talent/search';
import { CONTACT_ACTIONS, useContact, type ContactAction, type Recipient } from '@/stores/contact';
import { toast } from '@/stores/toast';

/** The artists who are ticked. They stay ticked from one search to the next. */
export function useSelection() {
  const [artists, setArtists] = useState<Recipient[]>([]);
  const toggle = useCallback((artist: Recipient) => {
    setArtists((all) => {
      const others = all.filter(({ id }) => id !== artist.id);
      return others.length < all.length ? others : [...all, artist];
    });
  }, []);
  return { artists, toggle, clear: () => setArtists([]) };
}

interface Props {
  selection: ReturnType<typeof useSelection>;
  search: Search;
}

export function SelectionBar({ selection: { artists, clear }, search }: Props) {
  const contact = useContact();
  if (artists.length === 0) return null;
  const act = (action: ContactAction) => ({
    ...CONTACT_ACTIONS[action],
    spoken: `${CONTACT_ACTIONS[action].label} ${artists.length} selected`,
    onPress: () =>
      artists.length > MAX_BULK_ARTISTS
        ? toast(`Choose at most ${MAX_BULK_ARTISTS} artists at a time.`)
        : contact({ action, artists, callId: search.callId, onDone: clear }),
  });
  const compare = () =>
    artists.length < COMPARE.min || artists.length > COMPARE.max
      ? toast(`Select ${COMPARE.min} to ${COMPARE.max} artists to compare them.`)
      : router.push(
          compareLink(
            artists.map(({ id }) => id),
            search,
          ),
        );
  return (
    <View className="flex-row items-center border-t border-line bg-sheet py-2 pr-3">
      <IconButton icon={X} label="Clear the selection" onPress={clear} />
      <Text
        variant="heading"
        role="status"
        aria-label={`${artists.length} selected`}
        className="min-w-5 text-accent"
      >
        {artists.length}
      </Text>
      <View className="flex-1 items-end">
        <View className="w-full max-w-[440px]">
          <ActionBar
            quiet={[
              { label: 'Compare', icon: Columns2, onPress: compare },
              act('shortlist'),
              act('message'),
            ]}
            main={act('invite')}
          />
        </View>
      </View>
    </View>
  );
}
