import { isLive, type PipelineRow } from '@callboard/contract';
import Ban from 'lucide-react-native/icons/ban';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { reportDecision } from '@/components/contact/outcome';
import { SelectionAction, SelectionBar } from '@/components/selection/SelectionBar';
import { useDecide } from '@/hooks/useDecide';
import type { Selection } from '@/hooks/useSelection';
import { useWriteBlock } from '@/hooks/useWriteBlock';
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
  const inPlay = rows.filter((row) => row.callId && isLive(row.stage));

  const { decide } = useDecide({
    onSuccess: (outcome, sent) => {
      reportDecision(outcome, sent.rows, 'rejected');
      clear();
    },
  });
  const reject = () => decide(inPlay, { stage: 'rejected' });

  return (
    <>
      <SelectionBar artists={artists} callId={callId} onClear={clear}>
        <SelectionAction icon={CalendarRange} label="Book" onPress={() => setBooking(true)} />
        {inPlay.length > 0 && (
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
