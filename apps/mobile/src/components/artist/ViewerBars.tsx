import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncePhotos } from './viewings';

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

interface HeaderProps {
  index: number;
  count: number;
  onTurn?: () => void;
  onClose: () => void;
}

export function ViewerHeader({ index, count, onTurn, onClose }: HeaderProps) {
  useAnnouncePhotos();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="bg-black/60"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="h-16 flex-row items-center gap-2 pl-5 pr-3">
        <Text variant="label" aria-live="polite" className="flex-1">
          {index + 1} of {count}
        </Text>
        {onTurn && <IconButton icon={RotateCw} label="Rotate" variant="raised" onPress={onTurn} />}
        <IconButton icon={X} label="Close" variant="raised" onPress={onClose} />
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
