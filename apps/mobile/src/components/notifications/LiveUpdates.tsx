import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { PushBanner } from './PushBanner';

export function LiveUpdates() {
  useLiveUpdates();
  return <PushBanner />;
}
