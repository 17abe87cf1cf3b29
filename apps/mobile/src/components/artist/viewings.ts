import { useEffect } from 'react';
import { createStore } from 'zustand';

const viewings = createStore(() => ({ opened: 0 }));

/** Calls back whenever a photo viewer covers the screen. Returns the function that stops it. */
export const onPhotosOpened = (listener: () => void) => viewings.subscribe(listener);

export const useAnnouncePhotos = () =>
  useEffect(() => viewings.setState(({ opened }) => ({ opened: opened + 1 })), []);
