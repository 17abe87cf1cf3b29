import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

// A tablet that shares its screen refuses to be turned.
const lock = (orientation: OrientationLock) => void lockAsync(orientation).catch(() => undefined);

/** Whether the screen lies on its side, by itself or on request. The request ends with the caller. */
export function useSideways() {
  const { width, height } = useWindowDimensions();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    if (!asked) return;
    lock(OrientationLock.LANDSCAPE);
    return () => lock(OrientationLock.DEFAULT);
  }, [asked]);
  const turned = width > height;
  return {
    sideways: asked || turned,
    /** Missing when the phone itself was turned, and can be turned back. */
    toggle: asked || !turned ? () => setAsked(!asked) : undefined,
  };
}
