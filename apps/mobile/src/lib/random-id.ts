import { getRandomBytes } from 'expo-crypto';

/** Browsers offer `randomUUID` only over HTTPS. */
export const randomId = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
