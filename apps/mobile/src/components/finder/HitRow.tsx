import type { FinderHit, FinderKind } from '@callboard/contract';
import { router, type Href } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { View } from 'react-native';
import { ContactButtons } from '@/components/contact/ContactButtons';
import { candidateLink } from '@/components/stage/stages';
import { nameOf } from '@/components/ui/ArtistRow';
import { Avatar } from '@/components/ui/Headshot';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { artistLink } from '@/lib/talent/links';

export const GROUPS: Record<
  FinderKind,
  { title: string; link: (refId: string, messageId?: string) => Href }
> = {
  person: { title: 'People', link: (id) => artistLink(id) },
  call: { title: 'Calls', link: (id) => `/calls/${id}` },
  project: { title: 'Projects', link: (id) => `/projects/${id}` },
  note: {
    title: 'Notes',
    link: (projectId) => ({ pathname: '/shortlist', params: { projectId } }),
  },
  candidate: { title: 'Notes on candidates', link: candidateLink },
  thread: {
    title: 'Conversations',
    link: (id, at) => ({ pathname: '/messages/[id]', params: { id, at } }),
  },
  slot: { title: 'Slots', link: (id) => `/slots/${id}` },
  invite: { title: 'Invites', link: (id) => `/invites/${id}` },
  application: { title: 'Cover notes', link: (id) => `/applications/${id}` },
};

export function HitRow({ kind, hit }: { kind: FinderKind; hit: FinderHit }) {
  const { refId, artist, title, excerpt, messageId } = hit;
  return (
    <View className="flex-row items-center">
      <ListRow
        label={title ?? nameOf(artist)}
        detail={excerpt ?? artist?.city}
        leading={
          title ? (
            <IconTile icon={kind === 'call' ? Megaphone : Clapperboard} tone="neutral" />
          ) : (
            <Avatar name={artist?.stageName ?? ''} url={artist?.photoUrl} />
          )
        }
        className="flex-1 py-2.5"
        onPress={() => router.push(GROUPS[kind].link(refId, messageId))}
      />
      {kind === 'person' && artist && <ContactButtons artist={artist} />}
    </View>
  );
}
