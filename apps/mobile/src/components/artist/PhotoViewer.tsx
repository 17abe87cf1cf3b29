import { useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { ViewerCaption, ViewerHeader, type PhotoViewerProps } from './ViewerBars';

/** Full-screen photos: swipe between them, pinch to zoom, pull to close. */
export function PhotoViewer({ photos, start, onClose }: PhotoViewerProps) {
  const images = useMemo(() => photos.map(({ url }) => ({ uri: url })), [photos]);
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={start}
      keyExtractor={(_image, index) => String(index)}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <ViewerHeader index={imageIndex} count={photos.length} onClose={onClose} />
      )}
      FooterComponent={({ imageIndex }) => <ViewerCaption caption={photos[imageIndex].caption} />}
    />
  );
}
