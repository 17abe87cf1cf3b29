import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { cn } from '@/lib/cn';
import type { DragAreaProps } from './DragArea';

export function DragArea({ onTouch, onPoint, className, ...view }: DragAreaProps) {
  const touch = useRef({ left: 0, moved: false });
  function follow({ nativeEvent }: GestureResponderEvent) {
    touch.current.moved = true;
    onPoint(nativeEvent.pageX - touch.current.left);
  }
  return (
    <View
      {...view}
      className={cn('cursor-pointer touch-pan-y select-none', className)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        touch.current = { left: nativeEvent.pageX - nativeEvent.locationX, moved: false };
        onTouch();
      }}
      onResponderTerminationRequest={() => !touch.current.moved}
      onResponderMove={follow}
      onResponderRelease={follow}
    />
  );
}
