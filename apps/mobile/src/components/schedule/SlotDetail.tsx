import { isHeld, type Slot } from '@callboard/contract';
import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Video from 'lucide-react-native/icons/video';
import { Linking, View } from 'react-native';
import { ContactButton } from '@/components/contact/ContactButton';
import {
  describeOverlaps,
  formatSpan,
  runningOrderLink,
  SLOT_TYPE_NAMES,
  slotState,
} from '@/components/contact/slot-text';
import { Button } from '@/components/ui/Button';
import { CallLink } from '@/components/ui/CallLink';
import { Card } from '@/components/ui/Card';
import { DangerButton } from '@/components/ui/DangerButton';
import { Facts } from '@/components/ui/Facts';
import { LinkRow } from '@/components/ui/LinkRow';
import { DetailScreen } from '@/components/ui/ListDetail';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { RecordArtist } from '@/components/ui/RecordArtist';
import { useSeen } from '@/hooks/useNotifications';
import { cancelSlot, useSlot } from '@/hooks/useSlots';
import { useContact } from '@/stores/contact';

const RESPONSES: Record<ReturnType<typeof slotState>, string> = {
  proposed: 'Waiting for an answer',
  confirmed: 'Will be there',
  declined: 'Can’t make this time',
  cancelled: 'The time was released',
  done: 'The time has passed',
  came: 'Was seen',
  'no-show': 'Did not come',
};

function SlotView({ slot }: { slot: Slot & { overlaps?: Slot[] } }) {
  const { id, artist, callId, status, videoLink, overlaps = [] } = slot;
  const contact = useContact();
  const held = isHeld(slot);
  const state = slotState(slot);
  return (
    <DetailScreen title={SLOT_TYPE_NAMES[slot.type]} back="/schedule">
      <RecordArtist record={{ ...slot, status: state }} caption={RESPONSES[state]} />
      {artist && (
        <View className="flex-row gap-2">
          {callId && (held || status === 'declined') && (
            <Button
              label="Reschedule"
              icon={CalendarClock}
              variant={status === 'declined' ? 'primary' : 'secondary'}
              className="flex-1"
              onPress={() => contact({ action: 'reschedule', slot })}
            />
          )}
          <ContactButton {...{ artist, callId }} action="message" className="flex-1" />
        </View>
      )}
      {held && overlaps.length > 0 && <Notice message={describeOverlaps(overlaps)} />}
      <Facts
        facts={{
          Day: dayjs(slot.start).format('dddd D MMMM YYYY'),
          Time: formatSpan(slot),
          Place: slot.place,
          'For the artist': slot.instructions,
          'Private note': slot.notes,
        }}
      />
      <Card className="py-1">
        {videoLink ? (
          <ListRow
            role="link"
            icon={Video}
            label="Join the video call"
            detail={videoLink}
            onPress={() => Linking.openURL(videoLink)}
          />
        ) : null}
        <LinkRow
          icon={ListOrdered}
          label="The day’s running order"
          href={runningOrderLink(slot.start)}
        />
        <CallLink callId={callId} callTitle={slot.callTitle} />
      </Card>
      {(held || status === 'declined') && (
        <DangerButton
          label="Cancel slot"
          question={{
            title: 'Cancel this slot?',
            message:
              status === 'confirmed'
                ? 'The artist had confirmed, and is told in a message.'
                : 'The time is released.',
            cancel: 'Keep slot',
          }}
          write={cancelSlot}
          input={id}
          confirmation="Slot cancelled"
        />
      )}
    </DetailScreen>
  );
}

export function SlotDetail({ id }: { id: string }) {
  useSeen(id);
  return (
    <Loaded query={useSlot(id)} title="Slot" back="/schedule">
      {(slot) => <SlotView slot={slot} />}
    </Loaded>
  );
}
