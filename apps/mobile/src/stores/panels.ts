import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The phone's open sheets, from the bottom. A screen reader must stay in the topmost. */
const usePanels = create<string[]>(() => []);

export const useAnyPanelOpen = () => usePanels((open) => open.length > 0);

/** Counts the caller as an open sheet, and says whether another lies over it. */
export function useCoveredPanel() {
  const id = useId();
  useEffect(() => {
    usePanels.setState((open) => [...open, id], true);
    return () => usePanels.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  return usePanels((open) => open.slice(0, -1).includes(id));
}
