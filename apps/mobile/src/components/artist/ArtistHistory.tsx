import type { Standing } from '@callboard/contract';
import { router } from 'expo-router';
import { HistoryRows } from '@/components/stage/History';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useArtistHistory } from '@/hooks/useArtistHistory';
import { useInvites } from '@/hooks/useInvites';
import { formatAgo } from '@/lib/format';
import { Section } from './Section';

const INVITE_STAGES: Standing['stage'][] = ['invited', 'accepted', 'declined'];

/** The recruiter's invites to this artist, and every other role that they are up for. */
export function ArtistHistory({ artistId }: { artistId: string }) {
  const invites = useInvites({ artistId }).items;
  const standings = (useArtistHistory([artistId]).get(artistId) ?? []).filter(
    ({ stage, callId }) =>
      !(INVITE_STAGES.includes(stage) && invites.some((invite) => invite.callId === callId)),
  );
  if (invites.length + standings.length === 0) return null;
  return (
    <Section title="Your history">
      <Card className="py-1">
        <HistoryRows standings={standings} />
        {invites.map(({ id, callTitle, status, sentAt }) => (
          <ListRow
            key={id}
            label={callTitle}
            detail={`Invited ${formatAgo(sentAt)}`}
            accessibilityHint={status}
            trailing={<StatusBadge status={status} className="self-center" />}
            onPress={() => router.push(`/invites/${id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
