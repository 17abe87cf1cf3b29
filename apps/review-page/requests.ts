import type { ErrorBody, ReviewVisit, VoteInput } from '@callboard/contract';

const TIMEOUT_MS = 15_000;

/** Status 0 is no answer. */
export type Failure = { status: number; message: string };

async function post<Reply>(
  route: string,
  body: object,
): Promise<{ reply?: Reply; failure?: Failure }> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`/api${location.pathname}/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: timeout.signal,
      // A vote outlives the closing of the page.
      keepalive: true,
    });
    if (response.ok) return { reply: await response.json() };
    const { message }: ErrorBody = await response.json();
    return { failure: { status: response.status, message } };
  } catch {
    return { failure: { status: 0, message: 'Check your connection.' } };
  } finally {
    clearTimeout(timer);
  }
}

export const sendVisit = () => post<ReviewVisit>('visits', {});
export const sendVote = (vote: VoteInput) => post('votes', vote);
