import { isCast, type CastRole, type PipelineRow } from '@callboard/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { takesDates } from '@/components/stage/decisions';
import { Marks, marksOf } from '@/components/stage/Marks';
import { candidateLink, pipelineLink } from '@/components/stage/stages';
import { nameOf } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Headshot } from '@/components/ui/Headshot';
import { StatusBadge, statusLabel, statusTone } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { owesRegrets } from '@/hooks/useCast';
import { cn } from '@/lib/cn';
import { formatCount, formatDates, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { talentLinkForCall } from '@/lib/talent/links';
import { colors, tones } from '@/theme';

const TILE = 'w-[98px] gap-1';
const PHOTO = 'h-[122px] rounded-xl';

function Face({ row }: { row: PipelineRow }) {
  const { id, artist, stage } = row;
  const isDecided = takesDates(stage);
  const standing = isDecided ? statusLabel(stage) : 'in reserve';
  const tone = tones[isDecided ? statusTone(stage) : 'info'];
  // By now a rating says nothing new, and the caption covers a plain backup.
  const marked = { ...row, rating: null, backup: row.backup && isDecided };
  return (
    <Touchable
      label={[nameOf(artist), standing, ...marksOf(marked).map(({ label }) => label)].join(', ')}
      className={TILE}
      onPress={() => router.push(candidateLink(id))}
    >
      <Headshot name={artist?.stageName ?? ''} url={artist?.photoUrl} className={PHOTO}>
        <View className={cn('absolute inset-x-0 bottom-0 h-1', tone.fill)} />
      </Headshot>
      <View>
        <Text variant="eyebrow" className={cn('tracking-[0.6px]', tone.text)}>
          {standing}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {nameOf(artist)}
        </Text>
        <Marks row={marked} />
      </View>
    </Touchable>
  );
}

function Vacancy({ role: { callId, title, waiting }, count }: { role: CastRole; count: number }) {
  return (
    <Touchable
      label={`${plural(count, 'opening')} to fill: ${title}`}
      className={TILE}
      onPress={() =>
        router.navigate(waiting > 0 ? pipelineLink({ callId }) : talentLinkForCall(callId))
      }
    >
      <View
        className={cn(
          PHOTO,
          'items-center justify-center gap-1.5 border border-dashed border-white/25',
        )}
      >
        <UserPlus size={22} color={colors.muted} />
        <Text variant="caption">{formatCount(count)} to fill</Text>
      </View>
    </Touchable>
  );
}

export function RoleCard({ role, onFinish }: { role: CastRole; onFinish: () => void }) {
  const { callId, title, status, openings, workStart, workEnd, waiting } = role;
  const { booked, offered, hold, backups } = role;
  const reserve = backups.filter(({ stage }) => !takesDates(stage));
  const unfilled = openings - booked.length;
  const tally = `${formatCount(booked.length)} of ${formatCount(openings)} booked`;
  return (
    <Card role="region" aria-label={title} className="grow gap-3 pb-1">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{dotted(tally, formatDates(workStart, workEnd))}</Text>
        </View>
        {isCast(role) ? (
          <StatusBadge status="cast" tone="success" />
        ) : (
          status !== 'published' && <StatusBadge status={status} />
        )}
      </View>
      <View className="grow flex-row flex-wrap gap-2.5">
        {[...booked, ...offered, ...hold, ...reserve].map((row) => (
          <Face key={row.id} row={row} />
        ))}
        {unfilled > 0 && <Vacancy role={role} count={unfilled} />}
      </View>
      {owesRegrets(role) && (
        <Button
          label={status === 'published' ? 'Close the call and tell the rest' : 'Tell the rest'}
          spoken={`Tell the rest: ${title}`}
          variant="secondary"
          size="sm"
          onPress={onFinish}
        />
      )}
      <Touchable
        label={`Pipeline: ${title}`}
        className="min-h-11 flex-row items-center justify-between border-t border-line"
        onPress={() => router.push(pipelineLink({ callId }))}
      >
        <Text variant="caption">
          {waiting > 0 ? `${formatCount(waiting)} in play` : 'Nobody waiting'}
        </Text>
        <View className="flex-row items-center">
          <Text variant="label" className="text-accent">
            Pipeline
          </Text>
          <ChevronRight size={16} color={colors.accent} />
        </View>
      </Touchable>
    </Card>
  );
}
