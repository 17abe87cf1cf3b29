import { useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { ReelPlayer } from '@/components/artist/ReelPlayer';
import { Button } from '@/components/ui/Button';
import { Headshot } from '@/components/ui/Headshot';
import { IconButton } from '@/components/ui/IconButton';
import { useArtists } from '@/hooks/useArtist';
import { useKeys } from '@/hooks/useKeys';
import { useOnline } from '@/hooks/useOnline';
import { useRequestsOf } from '@/hooks/useRequests';
import type { Face } from '@/hooks/useReview';
import { cn } from '@/lib/cn';
import { toast } from '@/stores/toast';

const DRAWN_AHEAD = 3;

/** What can be played of a candidate. A clip has no `url` until its record has been read. */
function useClips(face: Face) {
  const { artistId, artist, callId, takeCount } = face;
  const requests = useRequestsOf(face, takeCount > 0).data?.items;
  const takes =
    requests?.flatMap((request) => request.takes) ??
    Array.from({ length: takeCount }, () => ({ url: undefined }));
  const { artists } = useArtists(artist.hasReel ? [artistId] : [], { callId: callId ?? undefined });
  const reels = artists[0]?.query.data?.reels ?? (artist.hasReel ? [{ url: undefined }] : []);
  return [
    ...takes.map(({ url }, at) => ({ label: `Take ${at + 1}`, url })),
    ...reels.map(({ url }, at) => ({ label: at > 0 ? `Reel ${at + 1}` : 'Reel', url })),
  ];
}

/** Lies over the photo. */
export function Clips({ face }: { face: Face }) {
  const clips = useClips(face);
  const online = useOnline();
  const focused = useIsFocused();
  const [chosen, setChosen] = useState<string>();
  const play = (label: string) =>
    online ? setChosen(label) : toast('You’re offline. Reconnect to play videos.');
  useKeys({ p: () => (chosen ? setChosen(undefined) : clips[0] && play(clips[0].label)) });
  const url = clips.find(({ label }) => label === chosen)?.url;
  const { stageName } = face.artist;

  if (url && focused) {
    const onError = () => {
      setChosen(undefined);
      toast('This video didn’t load. Tap it to try again.', { tone: 'danger' });
    };
    return (
      <View className="absolute inset-0 overflow-hidden rounded-2xl">
        <ReelPlayer url={url} name={`${stageName}, ${chosen}`} onError={onError} />
        <IconButton
          icon={X}
          label="Back to the photo"
          variant="raised"
          className="absolute right-2 top-2"
          onPress={() => setChosen(undefined)}
        />
      </View>
    );
  }
  return (
    <View pointerEvents="box-none" className="absolute inset-x-2 bottom-2 flex-row flex-wrap gap-2">
      {clips.map(({ label }) => (
        <Button
          key={label}
          label={label}
          spoken={`Play ${stageName}’s ${label.toLowerCase()}`}
          icon={Play}
          variant="secondary"
          size="sm"
          loading={label === chosen}
          onPress={() => play(label)}
        />
      ))}
    </View>
  );
}

/** The first face's headshot. The next ones lie unseen under it, so that they need no loading. */
export function FacePhoto({ faces, height }: { faces: Face[]; height: number }) {
  return (
    <View className="overflow-hidden rounded-2xl" style={{ height }}>
      {faces.slice(0, DRAWN_AHEAD + 1).map(({ id, artist }, at) => (
        <Headshot
          key={id}
          name={artist.stageName}
          url={artist.photoUrl}
          initialsSize={72}
          className={cn('absolute inset-0', at > 0 ? 'opacity-0' : 'opacity-100')}
        />
      ))}
    </View>
  );
}
