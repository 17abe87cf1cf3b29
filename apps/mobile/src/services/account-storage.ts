import AsyncStorage from '@react-native-async-storage/async-storage';

/** Names a session's stored values without revealing its token. */
export const ownerOf = (token: string) =>
  [...token].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) >>> 0, 0);

/** Erases the values under `prefix`, except those under `spared`, whose keys it returns. */
export async function eraseStored(prefix: string, spared?: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const isSpared = (key: string) => spared !== undefined && key.startsWith(spared);
  await AsyncStorage.multiRemove(keys.filter((key) => !isSpared(key)));
  return keys.filter(isSpared);
}
