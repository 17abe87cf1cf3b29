import { mayBeUnder18, type PipelineRow } from '@callboard/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Tags } from '@/components/artist/Tags';
import { DECLINED_SLOT } from '@/components/stage/Marks';
import { Headshot } from '@/components/ui/Headshot';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useArtistSummary } from '@/hooks/useArtistSummary';
import { formatAgo } from '@/lib/format';
import { dotted, formatBuild, formatKm, UNDER_18 } from '@/lib/talent/labels';
import { artistLink } from '@/lib/talent/links';
import { colors } from '@/theme';

/** The face, the facts and the stage. */
export function Person({ candidate }: { candidate: PipelineRow }) {
  const { artist, stage, since, callId, projectTitle } = candidate;
  const summaryOf = useArtistSummary();
  return (
    <View className="gap-3">
      <View className="flex-row gap-4">
        <Headshot
          name={artist?.stageName ?? ''}
          url={artist?.photoUrl}
          className="min-h-[168px] w-[132px] rounded-2xl"
        />
        <View className="flex-1 gap-1">
          <StatusBadge status={stage} />
          {candidate.declinedSlot && (
            <Text variant="label" className={DECLINED_SLOT.tone.text}>
              {DECLINED_SLOT.label}
            </Text>
          )}
          <Text variant="caption">{dotted(formatAgo(since), projectTitle)}</Text>
          {artist && (
            <>
              <Text variant="strong" className="pt-1">
                {formatBuild(artist)}
              </Text>
              <Text variant="caption">
                {dotted(
                  summaryOf(artist),
                  artist.distanceKm !== null && formatKm(artist.distanceKm),
                )}
              </Text>
              {mayBeUnder18(artist.age) && <StatusBadge status={UNDER_18} tone="waiting" />}
              <Touchable
                label={`Profile and reels of ${artist.stageName}`}
                className="mt-auto min-h-11 flex-row items-center"
                onPress={() => router.push(artistLink(artist.id, { callId: callId ?? undefined }))}
              >
                <Text variant="label" className="shrink text-accent">
                  Profile and reels
                </Text>
                <ChevronRight size={16} color={colors.accent} />
              </Touchable>
            </>
          )}
        </View>
      </View>
      {artist && <Tags names={artist.skills} />}
    </View>
  );
}
