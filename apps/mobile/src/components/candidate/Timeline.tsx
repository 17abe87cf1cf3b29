import type { HistoryEvent, HistoryKind } from '@callboard/contract';
import { View } from 'react-native';
import { SLOT_TYPE_NAMES } from '@/components/contact/slot-text';
import { Rows, Section } from '@/components/dashboard/Section';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { Text } from '@/components/ui/Text';
import { formatAgo, formatDateTime } from '@/lib/format';

const SENTENCES: Record<HistoryKind, string> = {
  applied: 'Applied',
  withdrew: 'Withdrew',
  application_removed: 'Application removed',
  reconsidered: 'Reconsidered',
  shortlisted: 'Shortlisted',
  unshortlisted: 'Taken off the shortlist',
  rated: 'Rating removed',
  invited: 'Invited',
  invite_accepted: 'Accepted the invite',
  invite_declined: 'Declined the invite',
  invite_cancelled: 'Invite cancelled',
  invite_expired: 'Invite expired',
  requested: 'Sent a request',
  request_reminded: 'Reminded of the request',
  request_answered: 'Answered the request',
  request_declined: 'Declined the request',
  request_cancelled: 'Request cancelled',
  slot_proposed: '{slot} proposed',
  slot_moved: '{slot} moved',
  slot_relocated: '{slot} moved to another place',
  slot_confirmed: '{slot} confirmed',
  slot_declined: '{slot} declined',
  slot_cancelled: '{slot} cancelled',
  slot_missed: '{slot} missed',
  slot_done: '{slot} took place',
  slot_no_show: '{slot}: did not come',
  slot_unmarked: '{slot}: attendance cleared',
  callback: 'Called back',
  hold: 'Put on hold',
  offered: 'Offered the role',
  booked: 'Booked',
  taken_back: 'Decision taken back',
  rejected: 'Rejected',
  released: 'Released',
};

const describe = ({ kind, detail }: HistoryEvent) =>
  kind === 'rated' && detail.rating
    ? `Rated ${RATING_LOOKS[detail.rating].label}`
    : SENTENCES[kind].replace('{slot}', detail.type ? SLOT_TYPE_NAMES[detail.type] : 'Slot');

/** What has happened for this role, latest first. */
export function Timeline({ history }: { history: HistoryEvent[] | undefined }) {
  if (!history?.length) return null;
  return (
    <Section title="History">
      <Rows>
        {[...history].reverse().map((event) => (
          <View key={event.id} className="flex-row gap-3 py-2.5">
            <View className="flex-1">
              <Text className="text-[14px]">{describe(event)}</Text>
              {event.detail.start && (
                <Text variant="caption">{formatDateTime(event.detail.start)}</Text>
              )}
            </View>
            <Text variant="caption" className="pt-0.5">
              {formatAgo(event.at)}
            </Text>
          </View>
        ))}
      </Rows>
    </Section>
  );
}
