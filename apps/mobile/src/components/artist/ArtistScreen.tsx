import { useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useArtist } from '@/hooks/useArtist';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { goBack } from '@/lib/navigation';
import { readSearch } from '@/lib/talent/search';
import { ArtistActions } from './ArtistActions';
import { ArtistProfile } from './ArtistProfile';

export function ArtistScreen() {
  const route = useLocalSearchParams<{ id: string }>();
  const from = readSearch(route);
  const { wide } = useBreakpoint();
  const lookup = useArtist(route.id, from);
  const actions = lookup.artist && <ArtistActions artist={lookup.artist} callId={from.callId} />;

  if (wide || !lookup.artist) {
    return (
      <Screen back="/talent" eyebrow="Artist profile" width="page">
        <ArtistProfile lookup={lookup} roomy={wide} actions={actions} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} footer={actions}>
      <ScrollView>
        <ArtistProfile lookup={lookup} />
      </ScrollView>
      <IconButton
        icon={ArrowLeft}
        label="Back"
        className="absolute left-3 top-3 rounded-full border border-line bg-black/70"
        onPress={() => goBack('/talent')}
      />
    </Screen>
  );
}
