import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ViewerCaption, ViewerHeader, type PhotoViewerProps } from './ViewerBars';

const SWIPE_PX = 48;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** The phone's viewer has no web build. This one takes swipes, arrow keys and Escape. */
export function PhotoViewer({ photos, start, onClose }: PhotoViewerProps) {
  const [steps, setSteps] = useState(start);
  const step = (by: number) => setSteps((now) => now + by);
  const index = ((steps % photos.length) + photos.length) % photos.length;
  const { url, caption } = photos[index];
  const touchedAt = useRef(0);

  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent) => setSteps((now) => now + (KEY_STEPS[key] ?? 0));
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, []);

  return (
    <Modal aria-label="Photos" onRequestClose={onClose}>
      <View className="flex-1 bg-page">
        <ViewerHeader index={index} count={photos.length} onClose={onClose} />
        <View
          className="flex-1 justify-center"
          onTouchStart={({ nativeEvent }) => (touchedAt.current = nativeEvent.touches[0].pageX)}
          onTouchEnd={({ nativeEvent }) => {
            const moved = touchedAt.current - nativeEvent.changedTouches[0].pageX;
            if (Math.abs(moved) > SWIPE_PX) step(Math.sign(moved));
          }}
        >
          <img
            key={url}
            src={url}
            alt={caption || `Photo ${index + 1}`}
            draggable={false}
            className="absolute inset-0 h-full w-full object-contain"
          />
          {photos.length > 1 && (
            <View className="absolute inset-x-3 flex-row justify-between">
              <IconButton
                icon={ChevronLeft}
                label="Previous photo"
                variant="raised"
                onPress={() => step(-1)}
              />
              <IconButton
                icon={ChevronRight}
                label="Next photo"
                variant="raised"
                onPress={() => step(1)}
              />
            </View>
          )}
        </View>
        <ViewerCaption caption={caption} />
      </View>
    </Modal>
  );
}
