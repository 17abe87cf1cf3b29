import { Image } from 'expo-image';

export const clearPhotoCache = () =>
  void Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);

/** The photo as a file in the one cache that signing out erases, or null if it can't be had. */
export async function cachedPhoto(url: string) {
  await Image.prefetch(url, 'disk');
  const path = await Image.getCachePathAsync(url);
  return path && `file://${path}`;
}
