import { create } from 'zustand';
import { readToken, writeToken } from '@/services/token-storage';

interface Session {
  token: string | null;
  /** Where to go after signing in. */
  returnTo: string | null;
  /** True after signing out on purpose: the next person must not land on this one's screen. */
  left: boolean;
}

export const useSession = create<Session>(() => ({
  token: readToken(),
  returnTo: null,
  left: false,
}));

export async function startSession(token: string) {
  await writeToken(token);
  useSession.setState({ token, left: false });
}

export async function endSession(reason: 'left' | 'expired') {
  useSession.setState({ token: null, returnTo: null, left: reason === 'left' });
  await writeToken(null);
}
