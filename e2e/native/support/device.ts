import type { Platform } from './bundle';

export const SMALL = {
  width: 360,
  height: 640,
  insets: { top: 24, bottom: 24, left: 0, right: 0 },
};
export const TALL = { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

/** What the user says to a permission's prompt. After `never` the system stops showing it. */
export type Answer = 'allow' | 'deny' | 'never';

function createPermission(platform: Platform, unasked = 'undetermined') {
  let state = { status: unasked, canAskAgain: true };
  const permission = {
    answer: 'allow' as Answer,
    prompts: 0,
    read: async () => ({ ...state, granted: state.status === 'granted', expires: 'never' }),
    ask() {
      if (state.status !== 'granted' && state.canAskAgain) {
        permission.prompts++;
        // iOS shows each prompt once.
        const final = permission.answer === 'never' || platform === 'ios';
        const allowed = permission.answer === 'allow';
        state = { status: allowed ? 'granted' : 'denied', canAskAgain: allowed || !final };
      }
      return permission.read();
    },
  };
  return permission;
}

/** Everything about a phone that outlasts one run of the app. */
export function createDevice(platform: Platform, apiUrl: string, size = TALL, fontScale = 1) {
  return {
    platform,
    apiUrl,
    screen: { ...size, scale: 3, fontScale },
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    keychainFails: false,
    files: new Map<string, Uint8Array>(),
    /** The URLs in expo-image's disk cache. */
    imageCache: new Set<string>(),
    connection: { type: 'wifi', isConnected: true as boolean | null },
    reachesApi: true,
    losesReply: undefined as ((method: string, url: string) => boolean) | undefined,
    permissions: {
      // Until it has asked, Android 13 reports notifications as denied: see expo-notifications'
      // NotificationPermissionsModule.kt.
      notifications: createPermission(platform, platform === 'android' ? 'denied' : undefined),
      location: createPermission(platform),
      photos: createPermission(platform),
    },
    position: { latitude: 18.52, longitude: 73.86 },
    /** What the photo picker hands over. Without it the user cancels. */
    pickedPhoto: undefined,
    /** What Android's date and time dialogs answer, in turn. With none left the user cancels. */
    pickedDates: [] as Date[],
    tray: [],
    tappedNotification: null,
    alerts: [],
    orientationLocks: [] as number[],
    /** How often Back left the app. */
    exits: 0,
  };
}

export type Device = ReturnType<typeof createDevice>;
