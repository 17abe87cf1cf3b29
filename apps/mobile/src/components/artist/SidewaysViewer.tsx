import { Image } from 'expo-image';
import { useState } from 'react';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { ANY_WAY_UP } from '@/components/ui/Dialog';
import { ViewerHeader, type PhotoViewerProps } from './ViewerBars';

export function SidewaysViewer({
  photos,
  start,
  onTurn,
  onClose,
}: PhotoViewerProps & { onTurn?: () => void }) {
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(start);
  return (
    <Modal statusBarTranslucent supportedOrientations={ANY_WAY_UP} onRequestClose={onClose}>
      <View className="flex-1 bg-page">
        <FlatList
          // A new width moves every page, so the list starts again at the one in view.
          key={width}
          horizontal
          pagingEnabled
          windowSize={3}
          initialNumToRender={1}
          data={photos}
          initialScrollIndex={index}
          getItemLayout={(_photos, at) => ({ length: width, offset: width * at, index: at })}
          onMomentumScrollEnd={({ nativeEvent }) =>
            setIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index: at }) => (
            <Image
              accessible
              accessibilityLabel={item.caption || `Photo ${at + 1}`}
              source={{ uri: item.url }}
              contentFit="contain"
              style={{ width, height }}
            />
          )}
        />
        <View className="absolute inset-x-0 top-0">
          <ViewerHeader count={photos.length} {...{ index, onTurn, onClose }} />
        </View>
      </View>
    </Modal>
  );
}
