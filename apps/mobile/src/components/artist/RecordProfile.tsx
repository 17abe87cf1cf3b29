import type { ArtistCard } from '@callboard/contract';
import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import { ContactButton } from '@/components/contact/ContactButton';
import { DetailScreen, useDetailWidth } from '@/components/ui/ListDetail';
import { useArtist } from '@/hooks/useArtist';
import { breakpoints } from '@/theme';
import { ArtistProfile } from './ArtistProfile';

const ACTIONS = ['invite', 'schedule', 'message'] as const;

interface Props extends ComponentProps<typeof DetailScreen> {
  artistId: string;
  artist: ArtistCard | null;
  callId: string | null | undefined;
}

/** The Artist Profile of someone already in play. `children` say what the record adds to it. */
export function RecordProfile({ artistId, artist, callId, children, ...screen }: Props) {
  const roomy = useDetailWidth() >= breakpoints.wide;
  const lookup = useArtist(artistId, { callId: callId ?? undefined }, artist);
  return (
    <DetailScreen scroll={false} {...screen}>
      <ScrollView contentContainerClassName="md:px-10">
        <ArtistProfile lookup={lookup} roomy={roomy}>
          <View className="gap-3">
            {children}
            <View className="flex-row flex-wrap gap-2">
              {ACTIONS.map((action) => (
                <ContactButton
                  key={action}
                  {...{ action, artist, callId }}
                  size="sm"
                  className="grow px-2.5"
                />
              ))}
            </View>
          </View>
        </ArtistProfile>
      </ScrollView>
    </DetailScreen>
  );
}
