import { Sheet } from '@/components/ui/Sheet';
import { ArtistLine } from '@/components/workflow/ArtistRow';
import { useContactSheet } from '@/stores/contact';
import { InviteSheet } from './InviteSheet';
import { MessageSheet } from './MessageSheet';
import { ShortlistSheet } from './ShortlistSheet';
import { RescheduleSheet, ScheduleSheet } from './SlotSheets';

const FORMS = {
  shortlist: ShortlistSheet,
  invite: InviteSheet,
  message: MessageSheet,
  schedule: ScheduleSheet,
};

/** Shows whichever sheet `useContact` has opened. Mounted once for a signed-in account. */
export function ContactSheets() {
  const { current, close } = useContactSheet();
  if (!current) return null;
  if (current.action === 'reschedule') return <RescheduleSheet request={current} />;
  if (current.action === 'outcome') {
    return (
      <Sheet title={current.summary} onClose={() => close(current)}>
        {current.failures.map(({ artist, reason }) => (
          <ArtistLine key={artist.id} artist={artist} caption={`Skipped: ${reason}`} />
        ))}
      </Sheet>
    );
  }
  const Form = FORMS[current.action];
  return <Form request={current} />;
}
