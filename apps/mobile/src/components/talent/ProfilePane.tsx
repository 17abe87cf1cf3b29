import type { SearchHit } from '@callboard/contract';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { ArtistActions } from '@/components/artist/ArtistActions';
import { ArtistProfile } from '@/components/artist/ArtistProfile';
import { IconButton } from '@/components/ui/IconButton';
import { useArtist } from '@/hooks/useArtist';
import { artistLink } from '@/lib/talent/links';
import type { Search } from '@/lib/talent/search';

export const ProfilePane = memo(function ProfilePane({
  hit,
  search,
}: {
  hit: SearchHit;
  search: Search;
}) {
  const lookup = useArtist(hit.id, search);
  return (
    <>
      <ScrollView key={hit.id}>
        <ArtistProfile lookup={lookup} matched={hit.matched} />
      </ScrollView>
      {lookup.artist && (
        <>
          <IconButton
            icon={Maximize2}
            label="Open the full profile"
            className="absolute right-3 top-3 rounded-full border border-line bg-black/70"
            onPress={() => router.push(artistLink(hit.id, search))}
          />
          <View className="border-t border-line bg-bar py-3 pl-2 pr-4">
            <ArtistActions artist={lookup.artist} callId={search.callId} />
          </View>
        </>
      )}
    </>
  );
});
