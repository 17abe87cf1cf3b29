import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PhotoProps {
  url: string;
  /** The part that a crop keeps. By default the top, where a headshot's face is. */
  position?: 'top' | 'center';
  onError?: () => void;
}

/** Covers its parent. It is decorative. */
export function Photo({ url, position = 'top', onError }: PhotoProps) {
  return (
    <Image
      source={{ uri: url }}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit="cover"
      contentPosition={position}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
