import type {
  BusinessProfile,
  BusinessProfileInput,
  Credentials,
  Me,
  NotifyPrefs,
  ResetConfirmInput,
  Session,
} from '@callboard/contract';
import { endSession, startSession } from '@/stores/session';
import { api } from './api';

export const fetchMe = () => api.get<Me>('/me');

async function enter({ token }: Session) {
  // The account exists by now, so failing to read it must not fail the sign-in.
  const me = await api.getAs<Me>(token, '/me').catch(() => undefined);
  await startSession(token, me?.profile === null);
}

export const signIn = async (route: 'login' | 'register', credentials: Credentials) =>
  enter(await api.post<Session>(`/auth/${route}`, credentials));

export const requestResetCode = (email: string) => api.post('/auth/reset', { email });

export const resetPassword = async (input: ResetConfirmInput) =>
  enter(await api.post<Session>('/auth/reset/confirm', input));

/** The device forgets the session at once, whether or not the API can be told. */
export async function signOut() {
  api.post('/auth/logout').catch(() => undefined);
  await endSession('left');
}

export async function deleteAccount() {
  await api.delete('/account');
  await endSession('left');
}

export const saveProfile = (input: BusinessProfileInput) =>
  api.put<BusinessProfile>('/me/profile', input);

export const saveNotifyPrefs = (change: Partial<NotifyPrefs>) =>
  api.put<NotifyPrefs>('/me/notify-prefs', change);
