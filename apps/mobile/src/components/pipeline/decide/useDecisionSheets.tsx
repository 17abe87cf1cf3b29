import type { Announced, CastRole, PipelineRow } from '@callboard/contract';
import { useState } from 'react';
import { useFilledRoles } from '@/hooks/useCast';
import { AuditionDaySheet } from '@/components/audition/AuditionDaySheet';
import { selectedOf } from '../selection-actions';
import { ChoiceSheet } from './ChoiceSheet';
import { DecisionSheet } from './DecisionSheet';
import { RegretsSheet } from './RegretsSheet';
import { useLiveRows } from './useLiveRows';

type Step =
  | { kind: 'choose' | 'slots'; rows: PipelineRow[] }
  | { kind: 'decide'; rows: PipelineRow[]; stage: Announced }
  | { kind: 'regrets'; role: CastRole };

/**
 * The sheets of a decision and of what follows it: a callback's slots, or a filled role's regrets.
 * They hold their own rows, so that they outlast a selection, and follow the screen's `shown` ones.
 * The screen draws `sheet`.
 */
export function useDecisionSheets(shown: PipelineRow[] = [], onDecided?: () => void) {
  const [steps, setSteps] = useState<Step[]>([]);
  const readFilledRoles = useFilledRoles();
  const step = steps.at(0);
  const isDeciding = step?.kind === 'choose' || step?.kind === 'decide';
  const liveRows = useLiveRows(isDeciding ? step.rows : [], shown);
  const add = (...more: Step[]) => setSteps((waiting) => [...waiting, ...more]);
  const onClose = () => setSteps((waiting) => waiting.filter((each) => each !== step));
  const decide = (stage: Announced, rows: PipelineRow[]) =>
    setSteps([{ kind: 'decide', stage, rows }]);

  async function follow(stage: Announced, rows: PipelineRow[], wantsSlots: boolean) {
    onClose();
    onDecided?.();
    if (wantsSlots && rows.length > 0) add({ kind: 'slots', rows });
    if (stage !== 'booked') return;
    add(...(await readFilledRoles(rows)).map((role) => ({ kind: 'regrets' as const, role })));
  }

  function sheetFor(current: Step) {
    switch (current.kind) {
      case 'choose':
        return <ChoiceSheet rows={liveRows} onChoose={decide} {...{ onClose, onDecided }} />;
      case 'decide': {
        const { stage } = current;
        return (
          <DecisionSheet
            {...{ stage, onClose }}
            rows={liveRows}
            onDecided={(...done) => follow(stage, ...done)}
          />
        );
      }
      case 'slots': {
        const { artists, callId, onDone } = selectedOf(current.rows);
        return <AuditionDaySheet {...{ artists, callId, onClose }} onBooked={onDone} />;
      }
      case 'regrets':
        return <RegretsSheet key={current.role.callId} role={current.role} onClose={onClose} />;
    }
  }

  return {
    choose: (rows: PipelineRow[]) => setSteps([{ kind: 'choose', rows }]),
    decide,
    offerRegrets: (role: CastRole) => setSteps([{ kind: 'regrets', role }]),
    sheet: step && sheetFor(step),
  };
}
