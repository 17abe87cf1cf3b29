import type { PipelineRow } from '@callboard/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gavel from 'lucide-react-native/icons/gavel';
import { SelectionAction, SelectionBar } from '@/components/selection/SelectionBar';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { Selection } from '@/hooks/useSelection';
import { useDecisionSheets } from './decide/useDecisionSheets';
import { SELECTION_ACTIONS, selectedOf } from './selection-actions';

export function PipelineSelection({ selection }: { selection: Selection<PipelineRow> }) {
  const { items: rows, clear } = selection;
  const selected = selectedOf(rows, clear);
  const { choose, sheet } = useDecisionSheets(rows, clear);
  return (
    <>
      <SelectionBar
        artists={selected.artists}
        callId={selected.callId}
        onClear={clear}
        main={
          <SelectionAction once primary icon={Gavel} label="Decide" onPress={() => choose(rows)} />
        }
      >
        <ActionMenu
          title="More for the selected"
          actions={SELECTION_ACTIONS}
          subject={selected}
          button={(open) => <SelectionAction icon={Ellipsis} label="More" onPress={open} />}
        />
      </SelectionBar>
      {sheet}
    </>
  );
}
