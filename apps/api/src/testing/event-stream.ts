import { createParser } from 'eventsource-parser';

interface StreamEvent {
  event?: string;
  id?: string;
  data: Record<string, unknown>;
}

/** Opens `GET /me/events` as the app does, and collects its events. */
export async function openEventStream(
  baseUrl: string,
  token: string,
  options: { lastEventId?: string; onEvent?: (event: StreamEvent) => void } = {},
) {
  const abort = new AbortController();
  const response = await fetch(`${baseUrl}/me/events`, {
    headers: {
      authorization: `Bearer ${token}`,
      ...(options.lastEventId && { 'last-event-id': options.lastEventId }),
    },
    signal: abort.signal,
  });
  const events: StreamEvent[] = [];
  const parser = createParser({
    onEvent({ event, id, data }) {
      const parsed = { event, id, data: JSON.parse(data) };
      events.push(parsed);
      options.onEvent?.(parsed);
    },
  });
  const ended = response.body
    ?.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
    .catch(() => undefined);
  return {
    status: response.status,
    events,
    pushes: () => events.filter(({ event }) => event === 'push').map(({ data }) => data),
    ended,
    close: () => abort.abort(),
  };
}
