import type { Invite, Slot } from '@callboard/contract';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Send from 'lucide-react-native/icons/send';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { SLOT_TYPE_NAMES, slotState } from '@/components/contact/slot-text';
import { candidateLink, stageName } from '@/components/stage/stages';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/LinkRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useArtistHistory } from '@/hooks/useArtistHistory';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { formatDateTime } from '@/lib/format';

/** The roles that the artist is up for, latest first. Each opens the candidate's page. */
export function ThreadRoles({ artistId }: { artistId: string }) {
  const { wide } = useBreakpoint();
  const standings = useArtistHistory([artistId]).get(artistId);
  if (!standings) return null;
  return (
    <View className="px-5 md:px-10">
      <ChipRow scroll={!wide}>
        {standings.map(({ id, callTitle, projectTitle, stage }) => (
          <Chip
            key={id}
            label={`${callTitle ?? projectTitle} · ${stageName(stage)}`}
            onPress={() => router.push(candidateLink(id))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function RecordLine({ status, ...row }: ComponentProps<typeof LinkRow> & { status: string }) {
  return (
    <Card className="my-1 px-3 py-0">
      <LinkRow {...row} badge={<StatusBadge status={status} />} />
    </Card>
  );
}

export const InviteLine = ({ invite: { id, callTitle, message, status } }: { invite: Invite }) => (
  <RecordLine
    icon={Send}
    label={`Invited for ${callTitle}`}
    detail={message}
    status={status}
    href={`/invites/${id}`}
  />
);

export const SlotLine = ({ slot }: { slot: Slot }) => (
  <RecordLine
    icon={CalendarDays}
    label={formatDateTime(slot.start)}
    detail={`${SLOT_TYPE_NAMES[slot.type]} for ${slot.callTitle}`}
    status={slotState(slot)}
    href={`/slots/${slot.id}`}
  />
);
