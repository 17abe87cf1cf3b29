import { lazy, type ComponentType } from 'react';
import type { SwipeRowProps } from './SwipeRow';

const Still = ({ children }: SwipeRowProps) => children;

/** A browser fetches the gesture libraries only here. Offline it cannot, and rows stay still. */
export const Swipeable = lazy<ComponentType<SwipeRowProps>>(() =>
  import('./SwipeRow').then(
    ({ SwipeRow }) => ({ default: SwipeRow }),
    () => ({ default: Still }),
  ),
);
