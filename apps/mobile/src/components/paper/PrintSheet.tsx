import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { CAN_SHARE_PDF, printSheet, shareSheet } from '@/hooks/useExports';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { dotted } from '@/lib/talent/labels';
import { toPage, type Paper } from './page';

interface Props {
  title: string;
  paper: Paper | undefined;
  /** Says why there is no paper. */
  children?: ReactNode;
  onClose: () => void;
}

export function PrintSheet({ title, paper, children, onClose }: Props) {
  const [withNotes, setWithNotes] = useState(false);
  const company = useMe().data?.profile?.companyName;
  // A Retry would print the notes as they were chosen before. The buttons are still there.
  const options = { onSuccess: onClose, retryWith: () => undefined };
  const print = useWrite(printSheet, options);
  const share = useWrite(shareSheet, options);
  const footer = paper && (
    <>
      <WriteButton
        label="Print"
        icon={Printer}
        loading={print.pending}
        onPress={() => print.run(toPage(paper, company, withNotes))}
      />
      {CAN_SHARE_PDF && (
        <WriteButton
          label="Share as PDF"
          icon={Share}
          variant="secondary"
          loading={share.pending}
          onPress={() => share.run(toPage(paper, company, withNotes))}
        />
      )}
    </>
  );
  return (
    <Sheet {...{ title, footer, onClose }}>
      {paper ? (
        <>
          <Text>{dotted(paper.title, paper.summary)}</Text>
          <SwitchRow
            label="Include private notes"
            detail="Your notes and ratings"
            value={withNotes}
            onChange={setWithNotes}
          />
          {!CAN_SHARE_PDF && (
            <Text variant="caption">To share it, choose “Save as PDF” when you print.</Text>
          )}
        </>
      ) : (
        children
      )}
    </Sheet>
  );
}
