import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

export interface Photo {
  url: string;
  thumbUrl: string;
  caption: string;
}

export interface PhotoViewerProps {
  photos: Photo[];
  start: number;
  onClose: () => void;
}

export function ViewerHeader(props: { index: number; count: number; onClose: () => void }) {
  return (
    <View className="bg-black/60" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="h-16 flex-row items-center justify-between pl-5 pr-3">
        <Text variant="label" aria-live="polite">
          {props.index + 1} of {props.count}
        </Text>
        <IconButton icon={X} label="Close" variant="raised" onPress={props.onClose} />
      </View>
    </View>
  );
}

export function ViewerCaption({ caption }: Pick<Photo, 'caption'>) {
  return (
    <View className="bg-black/60" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <Text numberOfLines={4} className="min-h-16 px-5 py-5 text-center">
        {caption}
      </Text>
    </View>
  );
}
