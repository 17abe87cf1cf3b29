import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows the browser's events itself, but assumes that it starts online. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
