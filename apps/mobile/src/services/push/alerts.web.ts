import { create } from 'zustand';
import { onSessionEnd } from '@/stores/session';
import type { Alerts, OpenHandler, PushAlert } from './types';

export const useBanner = create<{ alert: PushAlert | null; onTap?: OpenHandler }>(() => ({
  alert: null,
}));
export const hideBanner = () => useBanner.setState({ alert: null });
onSessionEnd(hideBanner);

/** A browser gets a banner inside the page, which needs no permission. */
export const alerts: Alerts = {
  showInBackground: false,
  requestPermission: async () => {},
  show: async (alert) => useBanner.setState({ alert }),
  onTap(onTap) {
    useBanner.setState({ onTap });
    return () => useBanner.setState({ onTap: undefined });
  },
};
