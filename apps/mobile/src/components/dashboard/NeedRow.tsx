import { candidateIdOf, IN_THE_RUNNING, type Need, type NeedKind } from '@callboard/contract';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import {
  answersLink,
  applicantsReviewLink,
  candidateLink,
  pipelineLink,
} from '@/components/stage/stages';
import { reminderOf } from '@/components/invites/invite-text';
import { nameOf } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { Headshot } from '@/components/ui/Headshot';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSlotReader } from '@/hooks/useSlots';
import { cn } from '@/lib/cn';
import { formatAgo, formatCount, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { talentLinkForCall } from '@/lib/talent/links';
import { useContact } from '@/stores/contact';
import { toast } from '@/stores/toast';
import { colors, tones, type Tone } from '@/theme';
import { timeLeft } from './time-left';

interface Look {
  group: string;
  icon: LucideIcon;
  tone: Tone;
  action: string;
  record: (id: string) => Href;
  says: (need: Need) => string;
}

export const NEEDS: Record<NeedKind, Look> = {
  dropout: {
    group: 'Dropouts',
    icon: UserMinus,
    tone: 'danger',
    action: 'Recast',
    record: candidateLink,
    says: ({ callTitle }) => `Dropped out of ${callTitle}`,
  },
  undecided: {
    group: 'To decide',
    icon: Gavel,
    tone: 'accent',
    action: 'Decide',
    record: (callId) => pipelineLink({ callId, stage: 'auditioned' }),
    says: ({ count }) => `${formatCount(count)} auditioned, undecided`,
  },
  standing_decision: {
    group: 'Holds and offers',
    icon: Pin,
    tone: 'waiting',
    action: 'Chase',
    record: candidateLink,
    says: ({ stage, at }) => `${stage === 'hold' ? 'Put on hold' : 'Offered'} ${formatAgo(at)}`,
  },
  unread_reply: {
    group: 'Replies',
    icon: MessageCircle,
    tone: 'info',
    action: 'Reply',
    record: (id) => `/messages/${id}`,
    says: ({ count, at }) => dotted(count > 1 ? `${count} replies` : 'Replied', formatAgo(at)),
  },
  accepted_invite: {
    group: 'Accepted',
    icon: Check,
    tone: 'success',
    action: 'Schedule',
    record: (id) => `/invites/${id}`,
    says: () => 'Accepted, no slot yet',
  },
  declined_slot: {
    group: 'Declined slots',
    icon: CalendarX,
    tone: 'danger',
    action: 'New time',
    record: (id) => `/slots/${id}`,
    says: () => 'Declined the slot',
  },
  new_answers: {
    group: 'Tapes and answers',
    icon: Video,
    tone: 'success',
    action: 'Open',
    record: answersLink,
    says: ({ count }) => plural(count, 'new answer'),
  },
  new_applications: {
    group: 'To review',
    icon: Inbox,
    tone: 'accent',
    action: 'Review',
    record: (callId) => applicantsReviewLink({ callId }),
    says: ({ count }) => plural(count, 'new application'),
  },
  expiring_invite: {
    group: 'Expiring invites',
    icon: Hourglass,
    tone: 'waiting',
    action: 'Remind',
    record: (id) => `/invites/${id}`,
    says: ({ at }) => `Invite expires in ${timeLeft(at)}`,
  },
  closing_call: {
    group: 'Closing calls',
    icon: Hourglass,
    tone: 'waiting',
    action: 'Find talent',
    record: (callId) => pipelineLink({ callId, stage: IN_THE_RUNNING.join() }),
    says: ({ at }) => `Closes in ${timeLeft(at)}`,
  },
};

function detailOf({ kind, excerpt, callTitle, count, openings, at, backups }: Need) {
  if (kind === 'dropout') {
    const names = backups.map(nameOf).join(', ');
    return names ? `${backups.length > 1 ? 'Backups' : 'Backup'}: ${names}` : 'No backup marked';
  }
  if (kind === 'new_applications' || kind === 'new_answers' || kind === 'undecided')
    return `Oldest ${formatAgo(at)}`;
  if (kind === 'closing_call') {
    const all = openings ?? count;
    return `${formatCount(all - count)} in the running for ${plural(all, 'opening')}`;
  }
  return excerpt ?? callTitle;
}

/** The only backup, or a choice of them on the dropout's page, or else everyone who is left. */
function recastLink({ refId, callId, backups }: Need) {
  if (!callId || backups.length > 1) return candidateLink(refId);
  return backups.length === 1
    ? candidateLink(candidateIdOf(callId, backups[0].id))
    : pipelineLink({ callId });
}

export function NeedRow({ need }: { need: Need }) {
  const { kind, refId, artist, artistId, callId, candidateId } = need;
  const { icon: Icon, tone, action, record, says } = NEEDS[kind];
  const contact = useContact();
  const readSlot = useSlotReader();
  const title = artistId ? nameOf(artist) : (need.callTitle ?? '');
  const open = () =>
    router.push(artist && candidateId && need.stage ? candidateLink(candidateId) : record(refId));

  function act() {
    if (kind === 'closing_call') return router.navigate(talentLinkForCall(refId));
    if (kind === 'dropout') return router.push(recastLink(need));
    if (!artist || kind === 'unread_reply') return open();
    if (kind === 'expiring_invite') {
      const draft = reminderOf(artist.stageName, need.callTitle, need.at);
      return contact({ action: 'message', artists: [artist], callId, draft });
    }
    if (kind !== 'declined_slot') {
      const action = kind === 'accepted_invite' ? 'schedule' : 'message';
      return contact({ action, artists: [artist], callId });
    }
    readSlot(refId).then(
      (slot) => contact({ action: 'reschedule', slot }),
      (error: Error) => toast(error.message, { tone: 'danger' }),
    );
  }

  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        label={[title, says(need), detailOf(need)].join(', ')}
        className="flex-1 flex-row items-center gap-3 py-2.5"
        onPress={open}
      >
        {artist ? (
          <View>
            <Headshot
              name={artist.stageName}
              url={artist.photoUrl}
              initialsSize={16}
              className="h-14 w-12"
            />
            <View
              className={cn(
                'absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card',
                tones[tone].fill,
              )}
            >
              <Icon size={11} strokeWidth={3} color={colors['on-accent']} />
            </View>
          </View>
        ) : (
          <IconTile icon={Icon} tone={tone} className="h-14 w-12" />
        )}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="caption"
            numberOfLines={kind === 'dropout' ? 2 : 1}
            className={tones[tone].text}
          >
            {says(need)}
          </Text>
          <Text variant="caption" numberOfLines={kind === 'dropout' ? 2 : 1}>
            {detailOf(need)}
          </Text>
        </View>
      </Touchable>
      <Button
        label={action}
        spoken={`${action}: ${title}`}
        variant="secondary"
        size="sm"
        className="min-w-[84px] px-3"
        onPress={act}
      />
    </View>
  );
}
