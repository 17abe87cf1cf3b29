import type { Invite } from '@callboard/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { ContactButton } from '@/components/contact/ContactButton';
import { SLOT_TYPE_NAMES } from '@/components/schedule/slot-text';
import { Card } from '@/components/ui/Card';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { CallLink } from '@/components/workflow/CallLink';
import { DangerButton } from '@/components/workflow/DangerButton';
import { Passage } from '@/components/workflow/Facts';
import { LinkRow } from '@/components/workflow/LinkRow';
import { DetailScreen } from '@/components/workflow/ListDetail';
import { Loaded } from '@/components/workflow/Loaded';
import { RecordArtist } from '@/components/workflow/RecordArtist';
import { useInvite } from '@/hooks/useWorkflow';
import { formatDateTime } from '@/lib/format';
import { invites } from '@/services/workflow';
import { describeInvite } from './invite-text';

function InviteView({ invite }: { invite: Invite }) {
  const { id, artist, callId, status, slot } = invite;
  const isOpen = status === 'sent' || status === 'accepted';
  const hasSlot = slot?.status === 'proposed' || slot?.status === 'confirmed';
  return (
    <DetailScreen title="Invite" back="/invites">
      <RecordArtist record={invite} caption={describeInvite(invite)} />
      {artist && (
        <View className="flex-row gap-2">
          {isOpen && !hasSlot && (
            <ContactButton
              {...{ artist, callId }}
              action="schedule"
              variant={status === 'accepted' ? 'primary' : 'secondary'}
              className="flex-1"
            />
          )}
          <ContactButton {...{ artist, callId }} action="message" className="flex-1" />
        </View>
      )}
      <Card className="py-1">
        <CallLink callId={callId} callTitle={invite.callTitle} />
        {slot && (
          <LinkRow
            icon={CalendarDays}
            label={formatDateTime(slot.start)}
            detail={`${SLOT_TYPE_NAMES[slot.type]} · ${slot.durationMin} min`}
            badge={<StatusBadge status={slot.status} />}
            href={`/slots/${slot.id}`}
          />
        )}
      </Card>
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
          send={() => invites.change(id, { status: 'cancelled' })}
          confirmation="Invite cancelled"
        />
      )}
    </DetailScreen>
  );
}

export function InviteDetail({ id }: { id: string }) {
  return (
    <Loaded query={useInvite(id)} title="Invite" back="/invites">
      {(invite) => <InviteView invite={invite} />}
    </Loaded>
  );
}
