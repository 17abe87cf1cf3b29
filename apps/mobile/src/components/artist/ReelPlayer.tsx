import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { colors } from '@/theme';
import { onPhotosOpened } from './viewings';

interface Props {
  url: string;
  name: string;
  onError: () => void;
}

export function ReelPlayer({ url, name, onError }: Props) {
  const player = useVideoPlayer(url);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  // In a browser the player can only start once its view is mounted.
  useEffect(() => player.play(), [player]);
  useEffect(() => onPhotosOpened(() => player.pause()), [player]);
  return (
    <VideoView
      player={player}
      aria-label={name}
      playsInline
      style={{ width: '100%', height: '100%', backgroundColor: colors.page }}
    />
  );
}
