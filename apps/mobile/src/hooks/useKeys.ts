/** Keyboard shortcuts, by key in lower case. A phone has none. */
export function useKeys(_actions: Record<string, (() => void) | undefined>) {}
