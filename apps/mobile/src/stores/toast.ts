import { create } from 'zustand';
import { onSessionEnd } from './session';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

/** `hosts` lists the mounted toast hosts; the last one is in the topmost dialog. */
export const useToast = create<{ current: Toast | null; hosts: string[] }>(() => ({
  current: null,
  hosts: [],
}));

export const toast = (message: string, options?: Omit<Toast, 'message'>) =>
  useToast.setState({ current: { message, ...options } });

export const dismissToast = () => useToast.setState({ current: null });

// A Retry or Undo must not act for whoever signs in next.
onSessionEnd(dismissToast);
