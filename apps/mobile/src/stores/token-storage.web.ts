const KEY = 'callboard.token';

export const readToken = () => localStorage.getItem(KEY);

export async function writeToken(token: string | null) {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}

/** Follows another tab that signs in or out. */
export function watchToken(onChange: (token: string | null) => void) {
  addEventListener('storage', ({ key }) => {
    if (key === KEY || key === null) onChange(readToken());
  });
}
