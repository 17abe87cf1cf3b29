import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back runs `onBack` instead of leaving the screen. The latest wins. */
export function useBackButton(onBack: () => void, active = true) {
  const press = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => (press(), true));
    return () => listener.remove();
  }, [active]);
}
