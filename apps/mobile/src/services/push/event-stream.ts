import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { API_URL, checkReach } from '@/services/api';
import { useSession } from '@/stores/session';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;
// The API sends heartbeats, so a stream that is silent for this long has been cut somewhere.
const SILENCE_MS = 45_000;

interface Handlers {
  onEvent: (event: EventSourceMessage) => void;
  onSignedOut: () => void;
}

/** `GET /me/events`. Once started it reconnects by itself, and resumes after the last event. */
export function createEventStream({ onEvent, onSignedOut }: Handlers) {
  let lastEventId: string | undefined;
  let failures = 0;
  let connection: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reconnectIn(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(start, delayMs);
  }

  async function read(signal: AbortSignal) {
    const response = await fetch(`${API_URL}/me/events`, {
      signal,
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${useSession.getState().token}`,
        ...(lastEventId && { 'Last-Event-ID': lastEventId }),
      },
    });
    if (response.status === 401) onSignedOut();
    if (!response.ok || !response.body) return;
    const parser = createParser({
      onEvent(event) {
        failures = 0;
        lastEventId = event.id ?? lastEventId;
        onEvent(event);
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      reconnectIn(SILENCE_MS);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  function stop() {
    clearTimeout(timer);
    connection?.abort();
  }

  function start() {
    stop();
    connection = new AbortController();
    const { signal } = connection;
    const retry = () => {
      if (signal.aborted) return;
      void checkReach();
      // The random part keeps every device from returning at once after a restart.
      const delay = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      reconnectIn(delay * (0.5 + Math.random() / 2));
    };
    reconnectIn(SILENCE_MS);
    read(signal).then(retry, retry);
  }

  return { start, stop };
}
