import type { PipelineRow } from '@callboard/contract';
import Ban from 'lucide-react-native/icons/ban';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { reportOutcome } from '@/components/contact/outcome';
import { SelectionAction, SelectionBar } from '@/components/selection/SelectionBar';
import { rejectApplications } from '@/hooks/useApplications';
import type { Selection } from '@/hooks/useSelection';
import { useWrite } from '@/hooks/useWrite';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { plural } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { AuditionDaySheet } from './AuditionDaySheet';

export function PipelineSelection({ selection }: { selection: Selection<PipelineRow> }) {
  const { items: rows, clear } = selection;
  const [booking, setBooking] = useState(false);
  const blocked = useWriteBlock();
  // One artist may be selected for several roles.
  const artists = [
    ...new Map(rows.flatMap(({ artist }) => (artist ? [[artist.id, artist]] : []))).values(),
  ];
  const callId = new Set(rows.map((row) => row.callId)).size === 1 ? rows[0].callId : undefined;
  const applicationIds = rows.flatMap((row) => row.applicationId ?? []);

  const rejection = useWrite(rejectApplications, {
    onSuccess: (outcome) => {
      reportOutcome(outcome, artists, 'rejected');
      clear();
    },
  });

  async function reject() {
    const others = rows.length - applicationIds.length;
    const agreed = await confirm({
      title: `Reject ${plural(applicationIds.length, 'applicant')}?`,
      message: `You can change this later from each application.${others > 0 ? ` ${plural(others, 'selected artist')} did not apply, and will stay.` : ''}`,
      action: 'Reject',
      destructive: true,
    });
    if (agreed) await rejection.run(applicationIds);
  }

  return (
    <>
      <SelectionBar artists={artists} callId={callId} onClear={clear}>
        <SelectionAction icon={CalendarRange} label="Book" onPress={() => setBooking(true)} />
        {applicationIds.length > 0 && (
          <SelectionAction icon={Ban} label="Reject" blocked={blocked} onPress={reject} />
        )}
      </SelectionBar>
      {booking && (
        <AuditionDaySheet
          artists={artists}
          callId={callId}
          onClose={() => setBooking(false)}
          onBooked={clear}
        />
      )}
    </>
  );
}
