import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

export function useKeys(actions: Record<string, (() => void) | undefined>) {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key.toLowerCase()];
    const isPlain = !(event.repeat || event.ctrlKey || event.metaKey || event.altKey);
    const isTaken =
      event.target instanceof Element &&
      event.target.closest('input, textarea, video, [role=dialog]');
    if (!action || !isPlain || isTaken) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (!focused) return;
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [focused]);
}
