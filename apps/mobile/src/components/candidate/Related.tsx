import type { PipelineRow } from '@callboard/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { SLOT_TYPE_NAMES } from '@/components/contact/slot-text';
import { Rows, Section } from '@/components/dashboard/Section';
import { HistoryRows } from '@/components/stage/History';
import { candidateLink } from '@/components/stage/stages';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useArtistHistory } from '@/hooks/useArtistHistory';
import { useCastRole } from '@/hooks/useCast';
import { useMessages } from '@/hooks/useMessages';
import { useSlots } from '@/hooks/useSlots';
import { formatAgo, formatDateTime } from '@/lib/format';
import { dotted, formatBuild } from '@/lib/talent/labels';

const LATEST_MESSAGES = 3;

type Props = { candidate: PipelineRow };

export function Slots({ callId, artistId }: { callId: string; artistId: string }) {
  const slots = useSlots({ callId, artistId }).items.filter(({ status }) => status !== 'cancelled');
  if (slots.length === 0) return null;
  return (
    <Section title="Slots">
      <Rows>
        {slots.map(({ id, start, type, place, status }) => (
          <ListRow
            key={id}
            label={formatDateTime(start)}
            detail={dotted(SLOT_TYPE_NAMES[type], place)}
            accessibilityHint={status}
            trailing={<StatusBadge status={status} className="self-center" />}
            onPress={() => router.push(`/slots/${id}`)}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function Messages({ candidate: { artistId, artist } }: Props) {
  const latest = useMessages({ artistId }).items.slice(0, LATEST_MESSAGES).reverse();
  if (latest.length === 0) return null;
  return (
    <Section title="Messages" more={{ href: `/messages/${latest[0].threadId}` }}>
      <Rows>
        {latest.map(({ id, senderRole, body, sentAt }) => (
          <View key={id} className="gap-0.5 py-2.5">
            <Text variant="caption">
              {dotted(
                senderRole === 'recruiter' ? 'You' : (artist?.stageName ?? 'Artist'),
                formatAgo(sentAt),
              )}
            </Text>
            <Text numberOfLines={4} className="text-[14px] leading-5">
              {body}
            </Text>
          </View>
        ))}
      </Rows>
    </Section>
  );
}

export function OtherRoles({ candidate: { id, artistId } }: Props) {
  const standings = useArtistHistory([artistId])
    .get(artistId)
    ?.filter((each) => each.id !== id);
  if (!standings?.length) return null;
  return (
    <Section title="Other roles">
      <Card className="px-3.5 py-0.5">
        <HistoryRows standings={standings} />
      </Card>
    </Section>
  );
}

/** Who could take the place of an artist who said no. */
export function Backups({ candidate }: Props) {
  const backups = useCastRole(candidate)?.backups;
  if (!backups?.length) return null;
  return (
    <Section title="Backups for this role">
      <View className="gap-2">
        {backups.map(({ id, artist, stage, note }) => (
          <ArtistRow
            key={id}
            artist={artist}
            detail={artist ? formatBuild(artist) : undefined}
            caption={note}
            trailing={<StatusBadge status={stage} />}
            spoken={stage}
            onPress={() => router.push(candidateLink(id))}
          />
        ))}
      </View>
    </Section>
  );
}
