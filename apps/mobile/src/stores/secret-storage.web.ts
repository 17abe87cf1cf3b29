export const readStored = (key: string) => localStorage.getItem(key);

export async function writeStored(key: string, value: string | null) {
  if (value) localStorage.setItem(key, value);
  else localStorage.removeItem(key);
}

/** Follows another tab's changes. */
export function watchStored(key: string, onChange: () => void) {
  addEventListener('storage', (event) => {
    if (event.key === key || event.key === null) onChange();
  });
}
