import type {
  BusinessProfileChanges,
  BusinessProfileInput,
  Credentials,
  NotifyPrefs,
  PasswordChangeInput,
  ResetConfirmInput,
  Session,
} from '@callboard/contract';
import { ApiError, isRefusal } from '@/lib/api-error';
import { randomId } from '@/lib/random-id';
import { forgetReset, rememberReset } from '@/stores/pending-reset';
import { secret } from '@/stores/secrets';
import { endSession, startSession } from '@/stores/session';
import { toast } from '@/stores/toast';
import { api } from './api';

const device = secret('device');
/** The requests for a session that got no answer, by idempotency key. Each may have worked. */
const unanswered = new Set<string>();

export const fetchMe = () => api.get('/me');

/** The API never locks out a device that it knows because of a stranger's wrong passwords. */
function fromDevice<Input>(input: Input) {
  const known = device.read();
  const deviceId = known ?? randomId();
  if (!known) void device.write(deviceId);
  return { ...input, deviceId };
}

async function enter({ token }: Session) {
  // The account exists by now, so failing to read it must not fail the sign-in.
  const me = await api.get('/me', { as: token }).catch(() => undefined);
  await forgetReset();
  if (await startSession(token, me?.profile === null)) return;
  toast('This device couldn’t save your sign-in, so it will ask again next time.');
}

const logIn = ({ email, password }: Credentials) =>
  api.post('/auth/login', { body: fromDevice({ email, password }) });

/** For a request that sets a password. If a lost reply hid its success, that password now works. */
async function enterOnce(credentials: Credentials, key: string, send: () => Promise<Session>) {
  const isRetry = unanswered.has(key);
  unanswered.add(key);
  const session = await send().catch((error: unknown) => {
    if (!isRetry || !isRefusal(error)) throw error;
    return logIn(credentials).catch((later: unknown) =>
      Promise.reject(isRefusal(later) ? error : later),
    );
  });
  unanswered.delete(key);
  await enter(session);
}

export const signIn = async (credentials: Credentials) => enter(await logIn(credentials));

export const register = (credentials: Credentials, key: string) =>
  enterOnce(credentials, key, () => api.post('/auth/register', { body: fromDevice(credentials) }));

export async function requestResetCode(email: string) {
  await api.post('/auth/reset', { body: { email } });
  await rememberReset(email);
}

export const resetPassword = (input: ResetConfirmInput, key: string) =>
  enterOnce(input, key, () => api.post('/auth/reset/confirm', { body: fromDevice(input) }));

export const changePassword = (input: PasswordChangeInput) =>
  api.put('/me/password', { body: fromDevice(input) });

export const signOutOthers = () => api.delete('/me/other-sessions');

export const confirmEmail = (code: string) => api.post('/auth/confirm', { body: { code } });

export const resendConfirmation = () => api.post('/auth/confirm/resend');

export async function deleteAccount() {
  await api.delete('/account').catch((error: unknown) => {
    // An earlier try worked, and its reply was lost.
    if (!(error instanceof ApiError && error.reason === 'account_deleted')) throw error;
  });
  await endSession();
}

export const createProfile = (body: BusinessProfileInput) => api.put('/me/profile', { body });

export const changeProfile = (body: BusinessProfileChanges) => api.patch('/me/profile', { body });

export const saveNotifyPrefs = (change: Partial<NotifyPrefs>) =>
  api.put('/me/notify-prefs', { body: change });

export const saveMailDigest = (enabled: boolean) =>
  api.put('/me/mail-digest', { body: { enabled } });

export const savePushToken = (token: string) => api.put('/me/push-token', { body: { token } });
