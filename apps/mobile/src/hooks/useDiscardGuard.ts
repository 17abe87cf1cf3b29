import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '@/stores/confirm-discard';
import { useSession } from '@/stores/session';

/** Asks before a screen with unsaved edits is left. Call the result before leaving after a save. */
export function useDiscardGuard(dirty: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    const free = released.current || !useSession.getState().token;
    if (!free && !(await confirmDiscard())) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
