import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { toast } from '@/stores/toast';

export async function copyLink(url: string) {
  const copied = await setStringAsync(url).catch(() => false);
  if (copied) toast('Link copied', { tone: 'success' });
  else toast('The link could not be copied.', { tone: 'danger' });
}

/** Many desktop browsers have no share sheet. */
export const canShareLinks = Platform.OS !== 'web' || 'share' in navigator;

/** The link goes in `message`, since Android ignores `url`. A browser rejects when it is dismissed. */
export const shareLink = (title: string, url: string) =>
  Share.share({ title, message: `${title}\n${url}` }).catch(() => undefined);
