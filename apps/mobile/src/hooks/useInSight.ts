import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useOnline } from './useOnline';

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);

/** True while this screen is on top, in an app that is in front and can report what was seen. */
export function useInSight() {
  const inFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const onTop = useIsFocused();
  return useOnline() && inFront && onTop;
}
