import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { dropGoneArtists, storedArtistIds } from '@/services/gone-artists';

const ON_SCREEN_MS = 4_000;
const STORED_MS = 5 * 60_000;
/** Lets the screen's own requests go first. */
const AFTER_WAKING_MS = 2_000;

const isAwake = () => focusManager.isFocused() && onlineManager.isOnline();

/** Runs `check` after each pause, and soon after the app returns or reconnects. */
function useChecks(check: () => Promise<unknown>, pauseMs: number, firstMs = pauseMs) {
  const run = useEffectEvent(check);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let stopped = false;
    function plan(ms: number) {
      clearTimeout(timer);
      timer = setTimeout(async () => {
        // Nobody asked for it, and the next check makes up for a failed one.
        if (isAwake()) await run().catch(() => undefined);
        if (!stopped) plan(pauseMs);
      }, ms);
    }
    plan(firstMs);
    const wake = () => plan(AFTER_WAKING_MS);
    const stops = [focusManager.subscribe(wake), onlineManager.subscribe(wake)];
    return () => {
      stopped = true;
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [pauseMs, firstMs]);
}

/** An artist who hides while this screen shows them leaves it, and the device, within seconds. */
export function useWatchArtists(shown: () => string[], onGone?: (ids: string[]) => void) {
  const client = useQueryClient();
  const navigation = useNavigation();
  useChecks(async () => {
    const gone = navigation.isFocused() ? await dropGoneArtists(client, shown()) : [];
    if (gone.length > 0) onGone?.(gone);
  }, ON_SCREEN_MS);
}

/** The same for everyone in the offline copy. */
export function useWatchStoredArtists() {
  const client = useQueryClient();
  useChecks(() => dropGoneArtists(client, storedArtistIds(client)), STORED_MS, AFTER_WAKING_MS);
}
