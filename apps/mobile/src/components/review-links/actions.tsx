import { everyoneOn, type CastRole } from '@callboard/contract';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Vote from 'lucide-react-native/icons/vote';
import { ShareSheet } from './ShareSheet';

const SHARE = { icon: Vote, label: 'Share for votes', detail: 'A link for the director' };

export const SHARE_SELECTION = { ...SHARE, Sheet: ShareSheet };

export const SHARE_CAST = {
  ...SHARE,
  when: ({ roles }: { roles: CastRole[] }) => everyoneOn(roles).some(({ artist }) => artist),
  Sheet: ({ roles, onClose }: { roles: CastRole[]; onClose: () => void }) => (
    <ShareSheet rows={everyoneOn(roles)} onClose={onClose} />
  ),
};

export const LIST_LINKS = {
  icon: Link,
  label: 'Review links',
  run: () => router.push('/review-links'),
};
