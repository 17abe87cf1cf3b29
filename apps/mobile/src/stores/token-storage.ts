import * as SecureStore from 'expo-secure-store';

const KEY = 'callboard.token';

export const readToken = () => SecureStore.getItem(KEY);

export const writeToken = (token: string | null) =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);

/** Only a browser can have a second tab that signs in or out. */
export function watchToken(_onChange: (token: string | null) => void) {}
