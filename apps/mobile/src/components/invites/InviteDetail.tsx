import type { Invite } from '@callboard/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { ContactButton } from '@/components/contact/ContactButton';
import { SLOT_TYPE_NAMES } from '@/components/contact/slot-text';
import { Button } from '@/components/ui/Button';
import { CallLink } from '@/components/ui/CallLink';
import { Card } from '@/components/ui/Card';
import { DangerButton } from '@/components/ui/DangerButton';
import { Passage } from '@/components/ui/Facts';
import { LinkRow } from '@/components/ui/LinkRow';
import { DetailScreen } from '@/components/ui/ListDetail';
import { Loaded } from '@/components/ui/Loaded';
import { RecordArtist } from '@/components/ui/RecordArtist';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { cancelInvite, useInvite } from '@/hooks/useInvites';
import { useSeen } from '@/hooks/useNotifications';
import { formatDateTime } from '@/lib/format';
import { useContact } from '@/stores/contact';
import { describeInvite, reminderOf } from './invite-text';

function InviteView({ invite }: { invite: Invite }) {
  const { id, artist, callId, status, candidate } = invite;
  const contact = useContact();
  const isOpen = status === 'sent' || status === 'accepted';
  const ahead = candidate?.futureSlots ?? [];
  // The slot that was offered with the invite shows whatever became of it.
  const offered =
    invite.slot && !ahead.some((slot) => slot.id === invite.slotId) ? [invite.slot] : [];
  return (
    <DetailScreen title="Invite" back="/invites">
      <RecordArtist record={invite} caption={describeInvite(invite)} />
      {artist && (
        <View className="flex-row gap-2">
          {isOpen && (
            <ContactButton
              {...{ artist, callId }}
              action="schedule"
              variant={status === 'accepted' && ahead.length === 0 ? 'primary' : 'secondary'}
              className="flex-1"
            />
          )}
          <ContactButton {...{ artist, callId }} action="message" className="flex-1" />
        </View>
      )}
      <Card className="py-1">
        <CallLink callId={callId} callTitle={invite.callTitle} />
        {[...ahead, ...offered].map((slot) => (
          <LinkRow
            key={slot.id}
            icon={CalendarDays}
            label={formatDateTime(slot.start)}
            detail={`${SLOT_TYPE_NAMES[slot.type]} · ${slot.durationMin} min`}
            badge={<StatusBadge status={slot.status} />}
            href={`/slots/${slot.id}`}
          />
        ))}
      </Card>
      {artist && status === 'sent' && (
        <Button
          label="Remind"
          variant="secondary"
          onPress={() =>
            contact({
              action: 'message',
              artists: [artist],
              callId,
              draft: reminderOf(artist.stageName, invite.callTitle, invite.expiresAt),
            })
          }
        />
      )}
      <Passage label="Your message" text={invite.message} />
      {isOpen && (
        <DangerButton
          label="Cancel invite"
          question={{
            title: 'Cancel this invite?',
            message:
              status === 'sent'
                ? 'The artist can no longer answer it, and a slot proposed with it is released.'
                : 'The artist has accepted. A confirmed slot stays until you cancel that too.',
            cancel: 'Keep invite',
          }}
          write={cancelInvite}
          input={id}
          confirmation="Invite cancelled"
        />
      )}
    </DetailScreen>
  );
}

export function InviteDetail({ id }: { id: string }) {
  useSeen(id);
  return (
    <Loaded query={useInvite(id)} title="Invite" back="/invites">
      {(invite) => <InviteView invite={invite} />}
    </Loaded>
  );
}
