import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SLOP = 6;

export interface DragAreaProps extends Pick<ViewProps, 'className' | 'onLayout'> {
  /** A finger has landed. It may yet turn out to be scrolling. */
  onTouch: () => void;
  /** A tap, or a step of a sideways drag, this far from the area's left edge. */
  onPoint: (x: number) => void;
  children: ReactNode;
}

/**
 * Takes sideways drags, and leaves upright ones to the scroll view around it. A native gesture,
 * since a scroll view can take a touch from React Native's responder at any moment.
 */
export function DragArea({ onTouch, onPoint, ...view }: DragAreaProps) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP * 2, SLOP * 2])
    .onBegin(onTouch)
    .onUpdate(({ x }) => onPoint(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP * 2)
    .onStart(({ x }) => onPoint(x));
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
