import type { Application } from '@callboard/contract';
import { View } from 'react-native';
import { Misses } from '@/components/stage/Misses';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Swipeable } from '@/components/ui/Swipeable';
import { Text } from '@/components/ui/Text';
import { useArtistSummary } from '@/hooks/useArtistSummary';
import { formatAgo } from '@/lib/format';
import { dotted, formatBuild, formatKm } from '@/lib/talent/labels';
import { DecisionButtons } from './DecisionButtons';
import { canDecide, DECISIONS, type Verdict } from './decisions';
import type { useDecision } from './useDecision';

interface Props {
  application: Application;
  withCall: boolean;
  selected: boolean;
  decide: ReturnType<typeof useDecision>;
  onPress: () => void;
}

export function ApplicantRow({ application, withCall, decide, ...row }: Props) {
  const { artist, status, distanceKm, callTitle, createdAt, coverNote } = application;
  const summaryOf = useArtistSummary();
  const sideFor = (verdict: Verdict) =>
    status !== verdict && canDecide(application, verdict)
      ? { ...DECISIONS[verdict], onSwipe: () => decide(application, verdict) }
      : undefined;
  return (
    <Swipeable left={sideFor('rejected')} right={sideFor('shortlisted')}>
      <ArtistRow
        {...row}
        artist={artist}
        detail={summaryOf(artist, distanceKm === null ? undefined : formatKm(distanceKm))}
        caption={dotted(artist && formatBuild(artist), formatAgo(createdAt), withCall && callTitle)}
        trailing={<StatusBadge status={status} />}
        spoken={status}
      >
        <Misses brief misses={application.misses} />
        {status !== 'withdrawn' && (
          <View className="flex-row items-center gap-3">
            <Text variant="caption" numberOfLines={2} className="flex-1">
              {coverNote ? `“${coverNote}”` : 'No cover note'}
            </Text>
            <DecisionButtons compact {...{ application, decide }} />
          </View>
        )}
      </ArtistRow>
    </Swipeable>
  );
}
