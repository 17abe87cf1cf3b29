import { isCast, type CastRole, type PipelineRow } from '@callboard/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { candidateLink } from '@/components/stage/stages';
import { nameOf } from '@/components/ui/ArtistRow';
import { Card } from '@/components/ui/Card';
import { Headshot } from '@/components/ui/Headshot';
import { StatusBadge, statusLabel } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

function Face({ row: { id, artist, stage } }: { row: PipelineRow }) {
  return (
    <Touchable
      label={`${nameOf(artist)}, ${statusLabel(stage)}`}
      className="w-24 gap-1"
      onPress={() => router.push(candidateLink(id))}
    >
      <Headshot name={artist?.stageName ?? ''} url={artist?.photoUrl} className="h-[120px]" />
      <Text variant="label" numberOfLines={2}>
        {nameOf(artist)}
      </Text>
      <StatusBadge status={stage} />
    </Touchable>
  );
}

export function RoleCard({ role }: { role: CastRole }) {
  const { title, openings, booked, offered, hold, backups } = role;
  return (
    <Card role="region" aria-label={title} className="grow gap-3">
      <Text variant="heading">{title}</Text>
      <StatusBadge
        status={`${booked.length} of ${openings} booked`}
        tone={isCast(role) ? 'success' : 'neutral'}
      />
      <View className="flex-row flex-wrap gap-2.5">
        {[
          ...new Map(
            [...booked, ...offered, ...hold, ...backups].map((row) => [row.id, row]),
          ).values(),
        ].map((row) => (
          <Face key={row.id} row={row} />
        ))}
      </View>
    </Card>
  );
}
