import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PhotoProps {
  url: string;
  onError?: () => void;
}

/** Covers its parent from the top, where the face is. It is decorative. */
export function Photo({ url, onError }: PhotoProps) {
  return (
    <Image
      source={{ uri: url }}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit="cover"
      contentPosition="top"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
