import type { Standing } from '@callboard/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge, statusLabel, statusTone } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useMinute } from '@/hooks/useMinute';
import { cn } from '@/lib/cn';
import { formatAgo, formatDateTime } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { tones } from '@/theme';
import { candidateLink } from './stages';

/** The standing for the role being cast, else the latest. */
export const leadStanding = (standings: Standing[] | undefined, callId?: string) =>
  standings?.find((standing) => standing.callId === callId) ?? standings?.[0];

export const standingTime = ({ slotStart, since }: Standing) =>
  slotStart ? formatDateTime(slotStart) : formatAgo(since);

const roleOf = ({ callTitle, projectTitle }: Standing) => callTitle ?? projectTitle;

/** "invited for Lead actor". */
export const describeStanding = (standing: Standing) =>
  `${statusLabel(standing.stage)} for ${roleOf(standing)}`;

/** A stage and the role that it is for. It has a ground of its own, so that it reads on a photo. */
export function HistoryBadge({ standing }: { standing: Standing | undefined }) {
  if (!standing) return null;
  const { text, tint } = tones[statusTone(standing.stage)];
  return (
    <View className="max-w-[116px] self-start rounded-lg bg-bar">
      <View className={cn('rounded-lg px-2 py-1', tint)}>
        <Text
          variant="eyebrow"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className={cn('tracking-[0.6px]', text)}
        >
          {statusLabel(standing.stage)}
        </Text>
        <Text numberOfLines={1} className="text-[11px] leading-[14px]">
          {roleOf(standing)}
        </Text>
      </View>
    </View>
  );
}

/** A line for each role, which opens the candidate's page. */
export function HistoryRows({ standings }: { standings: Standing[] }) {
  useMinute();
  return standings.map((standing) => {
    const { id, projectTitle, callTitle, stage } = standing;
    return (
      <ListRow
        key={id}
        label={roleOf(standing)}
        detail={dotted(callTitle && projectTitle, standingTime(standing))}
        accessibilityHint={stage}
        trailing={<StatusBadge status={stage} className="self-center" />}
        onPress={() => router.push(candidateLink(id))}
      />
    );
  });
}
