import { useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Later } from '@/components/ui/Later';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useArtist } from '@/hooks/useArtist';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { cn } from '@/lib/cn';
import { goBack } from '@/lib/navigation';
import { readSearch } from '@/lib/talent/search';
import { ArtistActions } from './ArtistActions';
import { ArtistProfile } from './ArtistProfile';

export function ArtistScreen() {
  const route = useLocalSearchParams<{ id: string }>();
  const from = readSearch(route);
  const { wide, width } = useBreakpoint();
  const [pastPhoto, setPastPhoto] = useState(false);
  const lookup = useArtist(route.id, from);
  const actions = lookup.artist && <ArtistActions artist={lookup.artist} callId={from.callId} />;

  // One tree for both layouts: a phone that is turned becomes wide, and its reel must play on.
  const overPhoto = wide ? undefined : lookup.artist;
  return (
    <Screen
      scroll={false}
      width="page"
      {...(!overPhoto && { back: '/talent', eyebrow: 'Artist profile' })}
      footer={
        overPhoto && (
          <View className="min-h-12">
            <Later>{actions}</Later>
          </View>
        )
      }
    >
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPastPhoto(nativeEvent.contentOffset.y > width - 120)}
      >
        <View className={overPhoto ? '' : 'px-5 pb-8 pt-2 md:px-10'}>
          <ArtistProfile lookup={lookup} roomy={wide} actions={wide && actions} />
        </View>
      </ScrollView>
      {overPhoto && (
        <View
          className={cn(
            'absolute left-0 top-0 h-[60px] flex-row items-center gap-1 px-2',
            pastPhoto && 'right-0 border-b border-line bg-bar',
          )}
        >
          <IconButton
            icon={ArrowLeft}
            label="Back"
            className={cn('rounded-full', !pastPhoto && 'bg-black/70')}
            onPress={() => goBack('/talent')}
          />
          {pastPhoto && (
            <Text variant="heading" role="none" numberOfLines={1} className="flex-1">
              {overPhoto.stageName}
            </Text>
          )}
        </View>
      )}
    </Screen>
  );
}
