import type { Application } from '@callboard/contract';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { WriteButton } from '@/components/ui/WriteButton';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { cn } from '@/lib/cn';
import { canDecide, DECISIONS } from './decisions';
import type { useDecision } from './useDecision';

const VERDICTS = ['rejected', 'shortlisted'] as const;

interface Props {
  application: Application;
  decide: ReturnType<typeof useDecision>;
  /** Icons alone, for a row. */
  compact?: boolean;
}

/** Reject and Shortlist. The one that was chosen becomes the way to take it back. */
export function DecisionButtons({ application, decide, compact }: Props) {
  const blocked = useWriteBlock();
  const name = application.artist?.stageName ?? 'this applicant';
  return (
    <View className="flex-row gap-2">
      {VERDICTS.filter((verdict) => canDecide(application, verdict)).map((verdict) => {
        const { label, icon, tone } = DECISIONS[verdict];
        const chosen = application.status === verdict;
        const spoken = chosen ? `Put ${name} back in review` : `${label} ${name}`;
        const onPress = () => decide(application, chosen ? 'viewed' : verdict);
        const look = verdict === 'rejected' ? 'danger' : 'primary';
        return compact ? (
          <IconButton
            key={verdict}
            once
            {...{ blocked, onPress }}
            label={spoken}
            icon={chosen ? Undo : icon}
            color={chosen ? undefined : tone.color}
            className={cn(chosen ? 'bg-white/5' : tone.tint)}
          />
        ) : (
          <WriteButton
            key={verdict}
            once
            {...{ spoken, onPress }}
            label={chosen ? 'Back in review' : label}
            icon={chosen ? Undo : icon}
            variant={chosen ? 'secondary' : look}
            className="flex-1 px-2"
          />
        );
      })}
    </View>
  );
}
