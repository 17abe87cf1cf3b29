import { create } from 'zustand';
import { onSessionEnd } from './session';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

/** Where a toast can show, from the back. */
export const TOAST_PLACES = ['app', 'screen', 'panel'] as const;
export type ToastPlace = (typeof TOAST_PLACES)[number];

interface Toasts {
  current: (Toast & { until: number }) | null;
  /** The hosts in sight, in the order of their coming. */
  hosts: { id: string; place: ToastPlace }[];
}

export const useToast = create<Toasts>(() => ({ current: null, hosts: [] }));

export function toast(message: string, options?: Omit<Toast, 'message'>) {
  const until = Date.now() + (options?.action ? 10_000 : 4_000);
  useToast.setState({ current: { message, ...options, until } });
}

export const dismissToast = () => useToast.setState({ current: null });

// A Retry or Undo must not act for whoever signs in next.
onSessionEnd(dismissToast);
