import type { ArtistProfile } from '@callboard/contract';
import { useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOnline } from '@/hooks/useOnline';
import { formatDuration } from '@/lib/talent/labels';
import { toast } from '@/stores/toast';
import { colors } from '@/theme';
import { ReelPlayer } from './ReelPlayer';

/** The one reel that is playing, so that two never sound at once. */
const usePlaying = create<{ id: string | null }>(() => ({ id: null }));
const stop = (id: string) => usePlaying.setState((now) => (now.id === id ? { id: null } : now));

interface Props {
  reel: ArtistProfile['reels'][number];
  /** Such as "Asha Rao’s reel 2". */
  name: string;
}

/** A poster, which costs no player and no download until it is tapped. */
export function Reel({ reel, name }: Props) {
  const id = useId();
  const online = useOnline();
  const focused = useIsFocused();
  const playing = usePlaying((now) => now.id === id) && online && focused;
  const [failed, setFailed] = useState(false);
  useEffect(() => () => stop(id), [id, online, focused]);

  const play = () => {
    if (!online) return toast('You’re still offline. Reconnect to play videos.');
    setFailed(false);
    usePlaying.setState({ id });
  };

  return (
    <View className="aspect-video w-full overflow-hidden rounded-xl bg-raised">
      {playing && !failed ? (
        <ReelPlayer url={reel.url} name={name} onError={() => setFailed(true)} />
      ) : (
        <>
          {reel.thumbUrl && <Photo url={reel.thumbUrl} position="center" />}
          {online && !failed ? (
            <Touchable
              label={`Play ${name}, ${formatDuration(reel.durationSec)}`}
              className="flex-1 items-center justify-center bg-black/30"
              onPress={play}
            >
              <View className="h-12 w-12 items-center justify-center rounded-full bg-accent pl-0.5">
                <Play size={20} color={colors['on-accent']} fill={colors['on-accent']} />
              </View>
              <View className="absolute bottom-2 right-2 rounded-md bg-black/75 px-1.5">
                <Text variant="label">{formatDuration(reel.durationSec)}</Text>
              </View>
            </Touchable>
          ) : (
            <View className="flex-1 items-center justify-center gap-1.5 bg-black/80 px-2">
              <Text variant="label" numberOfLines={1}>
                {online ? 'This video didn’t load' : 'Can’t play offline'}
              </Text>
              <Button
                label="Retry"
                spoken={`Retry ${name}`}
                icon={RotateCw}
                size="sm"
                variant="secondary"
                onPress={play}
              />
            </View>
          )}
        </>
      )}
    </View>
  );
}
