import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/lib/api-error';
import { abandonedTokens, endSession, setAbandonedTokens, useSession } from '@/stores/session';
import { api } from './api';

/** Ends on the server each session that this device has left. One that it can't end waits. */
export async function finishSignOuts() {
  if (!onlineManager.isOnline()) return;
  for (const token of abandonedTokens()) {
    const hasEnded = await api.post('/auth/logout', { as: token }).then(
      () => true,
      (error: unknown) => error instanceof ApiError && error.status === 401,
    );
    if (!hasEnded) return;
    await setAbandonedTokens(abandonedTokens().filter((other) => other !== token));
  }
}

/** The device forgets the session at once, whether or not the API can be told. */
export async function signOut() {
  const { token } = useSession.getState();
  if (!token) return;
  await Promise.all([setAbandonedTokens([...abandonedTokens(), token]), endSession()]);
  void finishSignOuts();
}
