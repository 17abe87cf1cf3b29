import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DangerButton } from '@/components/ui/DangerButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { copyLink, endCalendarLink, renewCalendarLink, useCalendarLink } from '@/hooks/useExports';
import { useWrite } from '@/hooks/useWrite';
import { colors } from '@/theme';
import { SettingsGroup } from './SettingsGroup';

const TITLE = 'Slots in your calendar';
const STOPS = 'Calendars that use the present link will stop updating.';

function PresentLink({ url }: { url: string }) {
  const label = 'Replace the link';
  const replace = useConfirmedWrite({
    label,
    question: { title: `${label}?`, message: STOPS },
    write: renewCalendarLink,
    input: undefined,
    confirmation: 'The link is replaced.',
  });
  return (
    <>
      <Card>
        <Text selectable variant="caption" className="text-ink">
          {url}
        </Text>
      </Card>
      <Text variant="caption">
        In your calendar app, add a calendar from a URL, and paste this. Some take hours to show a
        change.
      </Text>
      <Button label="Copy the link" icon={Copy} onPress={() => copyLink(url)} />
      <WriteButton
        label={label}
        variant="secondary"
        loading={replace.pending}
        onPress={replace.ask}
      />
      <DangerButton
        label="Turn off"
        className=""
        question={{ title: 'Turn the link off?', message: STOPS }}
        write={endCalendarLink}
        input={undefined}
        confirmation="The link is off."
      />
    </>
  );
}

function CalendarSheet({ onClose }: { onClose: () => void }) {
  const link = useCalendarLink();
  const create = useWrite(renewCalendarLink);
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Text className="text-muted">
        A private link keeps your proposed and confirmed slots in your calendar. Anyone who has it
        sees the artist, role and place, but no notes.
      </Text>
      <QueryState query={link} skeleton={null}>
        {({ url }) =>
          url ? (
            <PresentLink url={url} />
          ) : (
            <WriteButton
              label="Make a link"
              loading={create.pending}
              onPress={() => create.run()}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}

export function CalendarSettings() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsGroup title="Calendar">
        <ListRow
          icon={CalendarSync}
          label={TITLE}
          detail="For Google, Apple or Outlook"
          trailing={<ChevronRight size={20} color={colors.muted} />}
          onPress={() => setOpen(true)}
        />
      </SettingsGroup>
      {open && <CalendarSheet onClose={() => setOpen(false)} />}
    </>
  );
}
