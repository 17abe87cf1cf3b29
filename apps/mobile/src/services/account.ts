import type { Credentials, Me, Session } from '@callboard/contract';
import { endSession, startSession } from '@/stores/session';
import { api } from './api';

export const fetchMe = () => api.get<Me>('/me');

export async function signIn(route: 'login' | 'register', credentials: Credentials) {
  const { token } = await api.post<Session>(`/auth/${route}`, credentials);
  await startSession(token);
}

/** The device forgets the session at once, whether or not the API can be told. */
export async function signOut() {
  api.post('/auth/logout').catch(() => undefined);
  await endSession('left');
}
