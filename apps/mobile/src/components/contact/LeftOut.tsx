import { Notice } from '@/components/ui/Notice';
import { plural } from '@/lib/format';
import type { Recipient } from '@/stores/contact';

/** "Asha, Kabir and 3 others". */
export function namesOf(artists: Recipient[]) {
  const names = artists.slice(0, 2).map(({ stageName }) => stageName);
  const others = artists.length - names.length;
  return others > 0 ? `${names.join(', ')} and ${plural(others, 'other')}` : names.join(' and ');
}

export function LeftOut({ artists }: { artists: Recipient[] }) {
  if (artists.length === 0) return null;
  const message = `Left out: ${namesOf(artists)}, who declined or ${artists.length > 1 ? 'were' : 'was'} turned down for this role.`;
  return <Notice tone="info" message={message} />;
}
