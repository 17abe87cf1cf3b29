import { lazy, useRef, type ComponentType } from 'react';
import type { SwipeRowProps } from './SwipeRow';

const MAX_CLICK_TRAVEL = 10;

const Still = ({ children }: SwipeRowProps) => children;

/** A browser fetches the gesture libraries only here. Without them, rows stay still. */
const Row = lazy<ComponentType<SwipeRowProps>>(() =>
  import('./SwipeRow').then(
    ({ SwipeRow }) => ({ default: SwipeRow }),
    () => ({ default: Still }),
  ),
);

/** Letting go of a mouse after a swipe is also a click, which must not open the row. */
export function Swipeable(props: SwipeRowProps) {
  const pressedAt = useRef(0);
  return (
    <div
      onPointerDownCapture={({ clientX }) => (pressedAt.current = clientX)}
      onClickCapture={(event) => {
        const byPointer = event.detail > 0;
        if (byPointer && Math.abs(event.clientX - pressedAt.current) > MAX_CLICK_TRAVEL)
          event.stopPropagation();
      }}
    >
      <Row {...props} />
    </div>
  );
}
