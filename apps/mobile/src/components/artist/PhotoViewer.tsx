import { createContext, use, useMemo, useState } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { usePhotoFiles } from '@/hooks/usePhotoFiles';
import { useSideways } from '@/hooks/useSideways';
import { SidewaysViewer } from './SidewaysViewer';
import { ViewerCaption, ViewerHeader, type PhotoViewerProps } from './ViewerBars';

const Viewing = createContext<Omit<PhotoViewerProps, 'start'>>({ photos: [], onClose() {} });

/** The library draws only upright. iOS can show the sideways viewer only from inside its modal. */
function Header({ imageIndex }: { imageIndex: number }) {
  const { photos, onClose } = use(Viewing);
  const { sideways, toggle } = useSideways();
  return (
    <>
      <ViewerHeader index={imageIndex} count={photos.length} onTurn={toggle} onClose={onClose} />
      {sideways && <SidewaysViewer {...{ photos, onClose }} start={imageIndex} onTurn={toggle} />}
    </>
  );
}

function Footer({ imageIndex }: { imageIndex: number }) {
  return <ViewerCaption caption={use(Viewing).photos[imageIndex]?.caption ?? ''} />;
}

/** Full-screen photos: swipe between them, pinch to zoom, pull to close. */
export function PhotoViewer({ photos, start, onClose }: PhotoViewerProps) {
  const [index, setIndex] = useState(start);
  // Given URLs, the library would keep copies in React Native's cache, which nothing can erase.
  const files = usePhotoFiles(photos, index);
  const images = useMemo(() => photos.map(({ url }) => ({ uri: files[url] })), [photos, files]);
  return (
    <Viewing value={{ photos, onClose }}>
      <ImageViewing
        visible
        animationType="none"
        images={images}
        imageIndex={start}
        keyExtractor={(_image, place) => String(place)}
        onImageIndexChange={setIndex}
        onRequestClose={onClose}
        HeaderComponent={Header}
        FooterComponent={Footer}
      />
    </Viewing>
  );
}
