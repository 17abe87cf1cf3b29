// Stands in for expo-notifications. `tray` is the phone's side of it.
const listeners = new Set();

export const tray = {
  permission: 'granted',
  shown: [],
  lastResponse: null,
  /** Taps a notification. With the app closed, this is the tap that starts it. */
  tap(request) {
    tray.lastResponse = { notification: { request } };
    for (const listener of listeners) listener(tray.lastResponse);
  },
};

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => {};
export const getPermissionsAsync = async () => ({
  status: tray.permission,
  granted: tray.permission === 'granted',
});
export const requestPermissionsAsync = getPermissionsAsync;
export const scheduleNotificationAsync = async (request) => tray.shown.push(request);
export const dismissAllNotificationsAsync = async () => tray.shown.splice(0);
export const getLastNotificationResponse = () => tray.lastResponse;
export const clearLastNotificationResponse = () => (tray.lastResponse = null);
export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
