import * as SecureStore from 'expo-secure-store';

const KEY = 'callboard.token';

export const readToken = () => SecureStore.getItem(KEY);

export const writeToken = (token: string | null) =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
