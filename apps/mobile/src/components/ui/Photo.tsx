import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PhotoProps {
  url: string;
  /** The part that a crop keeps. By default the top, where a headshot's face is. */
  position?: 'top' | 'center';
  /** `contain` shows all of it, centred. */
  fit?: 'cover' | 'contain';
  onError?: () => void;
}

/** Covers its parent. It is decorative. */
export function Photo({
  url,
  fit = 'cover',
  position = fit === 'cover' ? 'top' : 'center',
  onError,
}: PhotoProps) {
  return (
    <Image
      source={{ uri: url }}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={fit}
      contentPosition={position}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
