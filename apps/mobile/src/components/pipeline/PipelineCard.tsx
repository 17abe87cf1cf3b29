import type { PipelineRow } from '@callboard/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { ContactButtons } from '@/components/contact/ContactButtons';
import { standingTime } from '@/components/stage/History';
import { Marks, marksOf } from '@/components/stage/Marks';
import { candidateLink } from '@/components/stage/stages';
import { nameOf } from '@/components/ui/ArtistRow';
import { Card } from '@/components/ui/Card';
import { Headshot } from '@/components/ui/Headshot';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { dotted, formatBuild, formatKm } from '@/lib/talent/labels';
import { colors } from '@/theme';

interface Props {
  row: PipelineRow;
  selected: boolean;
  onToggle: (row: PipelineRow) => void;
  /** In a column, the heading already names the stage. */
  inColumn?: boolean;
}

/** The photo selects, and the text opens the candidate's page. */
export const PipelineCard = memo(function PipelineCard({
  row,
  selected,
  onToggle,
  inColumn,
}: Props) {
  const { artist, callId, stage, roleCount } = row;
  const name = nameOf(artist);
  const role = row.callTitle ?? `${row.projectTitle}, no role yet`;
  const distance = artist && artist.distanceKm !== null && formatKm(artist.distanceKm);
  const roles = roleCount > 1 && `${roleCount} roles`;
  const marks = marksOf(row).map(({ label }) => label);
  return (
    <Card className={cn('flex-row gap-2.5 p-2', selected && 'border-accent')}>
      <Touchable
        role="checkbox"
        aria-checked={selected}
        label={`Select ${name}`}
        disabled={!artist}
        onPress={() => onToggle(row)}
      >
        <Headshot
          name={artist?.stageName ?? ''}
          url={artist?.photoUrl}
          initialsSize={22}
          className={cn('min-h-24 flex-1 rounded-[10px]', inColumn ? 'w-16' : 'w-20')}
        >
          {artist && (
            <View
              className={cn(
                'absolute left-1 top-1 h-5 w-5 items-center justify-center rounded-full border-2',
                selected ? 'border-accent bg-accent' : 'border-white bg-black/40',
              )}
            >
              {selected && <Check size={12} strokeWidth={3.5} color={colors['on-accent']} />}
            </View>
          )}
          {roles && (
            <View className="absolute inset-x-0 bottom-0 bg-raised py-0.5">
              <Text variant="label" className="text-center text-[11px] text-accent-soft">
                {roles}
              </Text>
            </View>
          )}
        </Headshot>
      </Touchable>
      <View className="flex-1">
        <Touchable
          label={dotted(name, role, stage, standingTime(row), distance, roles, ...marks)}
          className="grow pr-1"
          onPress={() => router.push(candidateLink(row.id))}
        >
          <Text variant="strong" numberOfLines={1} className={cn(!artist && 'text-muted')}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1} className="text-ink/80">
            {role}
          </Text>
          {artist && (
            <Text variant="caption" numberOfLines={1}>
              {formatBuild(artist)}
            </Text>
          )}
          <Text variant="caption" numberOfLines={1}>
            {dotted(standingTime(row), !(inColumn && row.slotStart) && distance)}
          </Text>
          <Marks row={row} />
        </Touchable>
        <View className="-mb-1.5 -mr-1 min-h-11 flex-row flex-wrap items-center justify-between">
          {!inColumn && <StatusBadge status={stage} className="self-center px-2" />}
          {artist && (
            <View className={cn(inColumn && '-ml-3')}>
              <ContactButtons artist={artist} callId={callId} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
});
