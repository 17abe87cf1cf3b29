import { router } from 'expo-router';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useInvites } from '@/hooks/useWorkflow';
import { formatAgo } from '@/lib/format';

export function ArtistInvites({ artistId }: { artistId: string }) {
  return useInvites({ artistId }).items.map(({ id, callTitle, status, sentAt }) => (
    <ListRow
      key={id}
      label={callTitle}
      detail={`Invited ${formatAgo(sentAt)}`}
      trailing={<StatusBadge status={status} className="self-center" />}
      onPress={() => router.push(`/invites/${id}`)}
    />
  ));
}
