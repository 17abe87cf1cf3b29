import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows the browser's events itself, but assumes that it starts online. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
  // It listens only while it has a subscriber, and none exists between two query clients.
  onlineManager.subscribe(() => {});
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
