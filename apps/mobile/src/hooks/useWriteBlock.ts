import { router } from 'expo-router';
import { toast } from '@/stores/toast';
import { useProfileMissing } from './useMe';
import { useOnline } from './useOnline';

export const PROFILE_NEEDED = 'Complete your business profile to';

export const explainOffline = () => toast('You’re offline. Reconnect to make changes.');
const explainProfile = () =>
  toast(`${PROFILE_NEEDED} do this.`, {
    action: { label: 'Set up', onPress: () => router.push('/business-profile') },
  });

/** When writing is not possible, the handler that says why; for a button's `blocked`. */
export function useWriteBlock(needsProfile = false) {
  const online = useOnline();
  const profileMissing = useProfileMissing();
  if (!online) return explainOffline;
  return needsProfile && profileMissing ? explainProfile : undefined;
}
