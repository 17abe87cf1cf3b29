const KEY = 'callboard.token';

export const readToken = () => localStorage.getItem(KEY);

export async function writeToken(token: string | null) {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}
