import { create } from 'zustand';
import { onSessionEnd } from './session';

/** The push that a browser shows inside the page. */
export const useBanner = create<{ alert: { text: string; open: () => void } | null }>(() => ({
  alert: null,
}));

export const hideBanner = () => useBanner.setState({ alert: null });
onSessionEnd(hideBanner);
