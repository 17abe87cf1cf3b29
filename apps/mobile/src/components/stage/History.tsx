import type { Standing } from '@callboard/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useMinute } from '@/hooks/useMinute';
import { formatAgo, formatDateTime } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { pipelineLink } from './stages';

/** The standing for the role being cast, else the latest. */
export const leadStanding = (standings: Standing[] | undefined, callId?: string) =>
  standings?.find((standing) => standing.callId === callId) ?? standings?.[0];

export const standingTime = ({ slotStart, since }: Standing) =>
  slotStart ? formatDateTime(slotStart) : formatAgo(since);

/** Has a ground of its own, so that it reads on a photo. */
export function HistoryBadge({ standing }: { standing: Standing | undefined }) {
  if (!standing) return null;
  return (
    <View className="self-start rounded-full bg-bar">
      <StatusBadge status={standing.stage} />
    </View>
  );
}

/** A line for each role, which opens that role's pipeline. */
export function HistoryRows({ standings }: { standings: Standing[] }) {
  useMinute();
  return standings.map((standing) => {
    const { projectId, projectTitle, callId, callTitle, stage } = standing;
    return (
      <ListRow
        key={callId ?? projectId}
        label={callTitle ?? projectTitle}
        detail={dotted(callTitle && projectTitle, standingTime(standing))}
        accessibilityHint={stage}
        trailing={<StatusBadge status={stage} className="self-center" />}
        onPress={() => router.push(pipelineLink(callId ? { callId, stage } : { projectId, stage }))}
      />
    );
  });
}
