import { useWatchStoredArtists } from '@/hooks/useGoneArtists';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { PushBanner } from './PushBanner';

export function LiveUpdates() {
  useLiveUpdates();
  useWatchStoredArtists();
  return <PushBanner />;
}
