import type {
  BusinessProfileInput,
  Credentials,
  NotifyPrefs,
  ResetConfirmInput,
  Session,
} from '@callboard/contract';
import { endSession, startSession } from '@/stores/session';
import { api } from './api';

export const fetchMe = () => api.get('/me');

async function enter({ token }: Session) {
  // The account exists by now, so failing to read it must not fail the sign-in.
  const me = await api.get('/me', { as: token }).catch(() => undefined);
  await startSession(token, me?.profile === null);
}

export const signIn = async (route: 'login' | 'register', credentials: Credentials) =>
  enter(await api.post(`/auth/${route}`, { body: credentials }));

export const requestResetCode = (email: string) => api.post('/auth/reset', { body: { email } });

export const resetPassword = async (input: ResetConfirmInput) =>
  enter(await api.post('/auth/reset/confirm', { body: input }));

/** The device forgets the session at once, whether or not the API can be told. */
export async function signOut() {
  api.post('/auth/logout').catch(() => undefined);
  await endSession('left');
}

export async function deleteAccount() {
  await api.delete('/account');
  await endSession('left');
}

export const saveProfile = (input: BusinessProfileInput) => api.put('/me/profile', { body: input });

export const saveNotifyPrefs = (change: Partial<NotifyPrefs>) =>
  api.put('/me/notify-prefs', { body: change });

export const savePushToken = (token: string) => api.put('/me/push-token', { body: { token } });
