import * as SecureStore from 'expo-secure-store';

export const readStored = (key: string) => SecureStore.getItem(key);

export const writeStored = (key: string, value: string | null) =>
  value ? SecureStore.setItemAsync(key, value) : SecureStore.deleteItemAsync(key);

/** Only a browser can have a second tab that changes a value. */
export function watchStored(_key: string, _onChange: () => void) {}
