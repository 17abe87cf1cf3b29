import { isLive, type PipelineRow } from '@callboard/contract';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { reportDecision } from '@/components/contact/outcome';
import { SelectionAction, SelectionBar } from '@/components/selection/SelectionBar';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { useDecide } from '@/hooks/useDecide';
import type { Selection } from '@/hooks/useSelection';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { SELECTION_ACTIONS, selectedOf } from './selection-actions';

export function PipelineSelection({ selection }: { selection: Selection<PipelineRow> }) {
  const { items: rows, clear } = selection;
  const blocked = useWriteBlock();
  const selected = selectedOf(rows, clear);
  const inPlay = rows.filter((row) => row.callId && isLive(row.stage));

  const { decide } = useDecide({
    onSuccess: (outcome, sent) => {
      reportDecision(outcome, sent.rows, 'rejected');
      clear();
    },
  });
  const reject = () => decide(inPlay, { stage: 'rejected' });

  return (
    <SelectionBar
      artists={selected.artists}
      callId={selected.callId}
      onClear={clear}
      main={
        inPlay.length > 0 && (
          <SelectionAction icon={Ban} label="Reject" blocked={blocked} onPress={reject} />
        )
      }
    >
      <ActionMenu
        title="More for the selected"
        actions={SELECTION_ACTIONS}
        subject={selected}
        button={(open) => <SelectionAction icon={Ellipsis} label="More" onPress={open} />}
      />
    </SelectionBar>
  );
}
