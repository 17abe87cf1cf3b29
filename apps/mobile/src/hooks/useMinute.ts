import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;
const thisMinute = () => Math.floor(Date.now() / MINUTE_MS);

/** Draws the caller again each minute, so that "just now" and "Today" age. Returns the minute's start. */
export function useMinute(ticking = true) {
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => {
    if (!ticking) return;
    const tick = () => setMinute(thisMinute());
    const timer = setTimeout(tick, (minute + 1) * MINUTE_MS + 50 - Date.now());
    // A phone stops timers while the app is away.
    const stopOnFocus = focusManager.subscribe(tick);
    return () => {
      clearTimeout(timer);
      stopOnFocus();
    };
  }, [minute, ticking]);
  return minute * MINUTE_MS;
}
