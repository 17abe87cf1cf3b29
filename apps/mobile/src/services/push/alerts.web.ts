import { useBanner } from '@/stores/banner';
import type { Alerts, OpenHandler } from './types';

let onTap: OpenHandler | undefined;

/** A browser gets a banner inside the page, which needs no permission. */
export const alerts: Alerts = {
  showInBackground: false,
  requestPermission: async () => {},
  show: async (alert) =>
    useBanner.setState({ alert: { text: alert.text, open: () => onTap?.(alert) } }),
  onTap(handler) {
    onTap = handler;
    return () => (onTap = undefined);
  },
};
