import { create } from 'zustand';
import { readToken, watchToken, writeToken } from './token-storage';

interface Session {
  token: string | null;
  /** Where to go after signing in. */
  returnTo: string | null;
  /** Whether signing in leads to the business profile first. */
  needsSetup: boolean;
  /** True after signing out on purpose: the next person must not land on this one's screen. */
  left: boolean;
}

export const useSession = create<Session>(() => ({
  token: readToken(),
  returnTo: null,
  needsSetup: false,
  left: false,
}));

watchToken((token) => useSession.setState({ token, left: token === null }));

export async function startSession(token: string, needsSetup: boolean) {
  await writeToken(token);
  useSession.setState({ token, needsSetup, left: false });
}

export async function endSession(reason: 'left' | 'expired') {
  useSession.setState({ token: null, returnTo: null, needsSetup: false, left: reason === 'left' });
  await writeToken(null);
}

/** Runs `forget` whenever a session ends; for state that belongs to one account. */
export const onSessionEnd = (forget: () => void) =>
  useSession.subscribe(({ token }, before) => {
    if (before.token !== null && token !== before.token) forget();
  });

/** Ends the first-time setup, saved or skipped, and returns where it leads. */
export function finishSetup() {
  const { returnTo } = useSession.getState();
  useSession.setState({ needsSetup: false, returnTo: null });
  return returnTo && returnTo !== '/business-profile' ? returnTo : '/dashboard';
}
