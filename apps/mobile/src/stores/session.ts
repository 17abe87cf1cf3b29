import { create } from 'zustand';
import { secret } from './secrets';

/** A keychain value should stay under 2 KB. */
const MAX_ABANDONED = 30;
const storedToken = secret('token');
const abandoned = secret('signed-out');

/** The tokens of sessions that were left here, which the API has not ended yet. */
export const abandonedTokens = () => abandoned.read()?.split(' ') ?? [];

export const setAbandonedTokens = (tokens: string[]) =>
  abandoned.write(tokens.slice(-MAX_ABANDONED).join(' ') || null);

/** A token that the keychain failed to delete must not sign its owner back in. */
function readToken() {
  const token = storedToken.read();
  return token && !abandonedTokens().includes(token) ? token : null;
}

interface Session {
  token: string | null;
  /** Where to go after signing in. */
  returnTo: string | null;
  /** Whether signing in leads to the business profile first. */
  needsSetup: boolean;
  /** True once a session has ended: the next person must not land on this one's screen. */
  left: boolean;
  /** Why the session ended, when nobody here asked for it. */
  notice?: string;
}

export const useSession = create<Session>(() => ({
  token: readToken(),
  returnTo: null,
  needsSetup: false,
  left: false,
}));

storedToken.watch(() => {
  const token = readToken();
  useSession.setState({ token, left: token === null });
});

/** Resolves to whether the device will remember it. */
export async function startSession(token: string, needsSetup: boolean) {
  const isStored = await storedToken.write(token);
  useSession.setState({ token, needsSetup, left: false, notice: undefined });
  return isStored;
}

export async function endSession(notice?: string) {
  useSession.setState({ token: null, returnTo: null, needsSetup: false, left: true, notice });
  await storedToken.write(null);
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
