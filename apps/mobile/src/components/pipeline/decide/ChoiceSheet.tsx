import {
  ANNOUNCED,
  isLive,
  type Announced,
  type CandidateChange,
  type PipelineRow,
} from '@callboard/contract';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { reportDecision } from '@/components/contact/outcome';
import { DECISION_LOOKS, isInPlay, takesDates } from '@/components/stage/decisions';
import { BACKUP } from '@/components/stage/Marks';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDecide } from '@/hooks/useDecide';
import { useWordings } from '@/hooks/useWordings';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { plural } from '@/lib/format';
import { whoOf } from './who';

const canBeBackup = (row: PipelineRow) => isInPlay(row) && row.stage !== 'booked';

/** Changes that the artist is not told of, and whom each is for. */
const QUIET_CHANGES = [
  {
    label: 'Mark as backup',
    icon: BACKUP.icon,
    change: { backup: true },
    done: 'in reserve',
    suits: (row: PipelineRow) => canBeBackup(row) && !row.backup,
  },
  {
    label: 'Remove backup mark',
    icon: BACKUP.icon,
    change: { backup: false },
    done: 'no longer in reserve',
    suits: (row: PipelineRow) => canBeBackup(row) && row.backup,
  },
  {
    label: 'Take back the decision',
    icon: Undo2,
    change: { stage: 'shortlisted' },
    done: 'taken back',
    suits: ({ stage }: PipelineRow) => stage === 'callback' || takesDates(stage),
  },
  {
    label: 'Back to the shortlist',
    icon: Star,
    change: { stage: 'shortlisted' },
    done: 'shortlisted',
    suits: ({ stage }: PipelineRow) => !isLive(stage),
  },
] as const;

interface Props {
  rows: PipelineRow[];
  onChoose: (stage: Announced, rows: PipelineRow[]) => void;
  onDecided?: () => void;
  onClose: () => void;
}

/** Offers each decision that suits any of the rows, for those that it suits. */
export function ChoiceSheet({ rows, onChoose, onDecided, onClose }: Props) {
  // Read now, so that the next sheet opens with it.
  useWordings();
  const blocked = useWriteBlock();
  const { decide } = useDecide();
  const roleless = rows.filter(({ callId }) => !callId).length;
  const share = (suited: PipelineRow[]) =>
    suited.length < rows.length ? `For ${suited.length} of the ${rows.length} selected` : undefined;

  async function apply(suited: PipelineRow[], change: CandidateChange, done: string) {
    onClose();
    const outcome = await decide(suited, change);
    if (!outcome) return;
    reportDecision(outcome, suited, done);
    onDecided?.();
  }

  return (
    <Sheet title={`Decide on ${whoOf(rows)}`} onClose={onClose}>
      {roleless > 0 && (
        <Notice
          tone="info"
          message={`${plural(roleless, 'artist has', 'artists have')} no role yet. Shortlist them for a call first.`}
        />
      )}
      <View>
        {ANNOUNCED.map((stage) => {
          const suited = rows.filter((row) => isInPlay(row) && row.stage !== stage);
          const { label, icon, detail } = DECISION_LOOKS[stage];
          return (
            suited.length > 0 && (
              <ListRow
                key={stage}
                once
                {...{ label, icon }}
                detail={share(suited) ?? detail}
                onPress={() => onChoose(stage, suited)}
              />
            )
          );
        })}
        {QUIET_CHANGES.map(({ label, icon, change, done, suits }) => {
          const suited = rows.filter(suits);
          return (
            suited.length > 0 && (
              <ListRow
                key={label}
                once
                {...{ label, icon, blocked }}
                detail={share(suited) ?? 'Sends no message'}
                onPress={() => apply(suited, change, done)}
              />
            )
          );
        })}
      </View>
    </Sheet>
  );
}
