import { ArtistLine } from '@/components/ui/ArtistRow';
import { Sheet } from '@/components/ui/Sheet';
import { useContactSheet, type OpenSheet } from '@/stores/contact';
import { AnnotationSheet, TagSheet } from './AnnotationSheets';
import { AskSheet } from './AskSheet';
import { InviteSheet } from './InviteSheet';
import { MessageSheet } from './MessageSheet';
import { ShortlistSheet } from './ShortlistSheet';
import { RescheduleSheet, ScheduleSheet } from './SlotSheets';

const FORMS = {
  shortlist: ShortlistSheet,
  invite: InviteSheet,
  ask: AskSheet,
  message: MessageSheet,
  schedule: ScheduleSheet,
};

/** Shows the sheet that `useContact` has opened. */
export function OpenContactSheet({ current }: { current: OpenSheet }) {
  const close = useContactSheet((sheets) => sheets.close);
  if (current.action === 'reschedule') return <RescheduleSheet request={current} />;
  if (current.action === 'annotate') return <AnnotationSheet request={current} />;
  if (current.action === 'tag') return <TagSheet request={current} />;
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
