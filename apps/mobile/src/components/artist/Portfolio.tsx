import { useState } from 'react';
import { View } from 'react-native';
import { Headshot } from '@/components/ui/Headshot';
import { Touchable } from '@/components/ui/Touchable';
import { PhotoViewer } from './PhotoViewer';
import type { Photo } from './ViewerBars';

export function Portfolio({ photos, columns }: { photos: Photo[]; columns: number }) {
  const [viewed, setViewed] = useState<number | null>(null);
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {photos.map(({ thumbUrl, caption }, index) => (
        <View
          key={index}
          className="p-[3px]"
          style={{ width: `${Math.floor(1e4 / columns) / 100}%` }}
        >
          <Touchable
            label={`View photo ${index + 1}${caption && `: ${caption}`}`}
            onPress={() => setViewed(index)}
          >
            <Headshot name="" url={thumbUrl} className="aspect-[4/5] rounded-lg" />
          </Touchable>
        </View>
      ))}
      {viewed !== null && (
        <PhotoViewer photos={photos} start={viewed} onClose={() => setViewed(null)} />
      )}
    </View>
  );
}
