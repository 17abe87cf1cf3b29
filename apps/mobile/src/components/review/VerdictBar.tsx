import type { Rating } from '@callboard/contract';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useKeys } from '@/hooks/useKeys';
import type { Review } from '@/hooks/useReview';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { cn } from '@/lib/cn';
import { plural } from '@/lib/format';
import { stageAfter } from '@/lib/verdicts';

const EFFECTS: Record<string, string> = { shortlisted: 'Shortlist', rejected: 'Reject' };

export function VerdictBar({ review }: { review: Review }) {
  const { faces, steps, outbox, step, undo } = review;
  const blocked = useWriteBlock();
  const { wide } = useBreakpoint();
  const rate = (rating: Rating) => blocked ?? (() => step(rating));
  useKeys({
    y: rate('yes'),
    arrowright: rate('yes'),
    m: rate('maybe'),
    n: rate('no'),
    arrowleft: rate('no'),
    s: () => step(),
    u: blocked ?? undo,
  });
  const face = faces.at(0);
  return (
    <View className="w-full max-w-[560px] gap-2 self-center">
      {outbox.stuck > 0 && (
        <Notice
          tone="danger"
          message={`${plural(outbox.stuck, 'verdict')} not saved yet`}
          action={<Button label="Retry" variant="ghost" size="sm" onPress={outbox.retry} />}
        />
      )}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Undo2}
          label="Undo"
          disabled={steps.length === 0}
          blocked={blocked}
          onPress={undo}
        />
        {(['no', 'maybe', 'yes'] as const).map((rating) => {
          const { label, icon: Icon, tone } = RATING_LOOKS[rating];
          const effect = EFFECTS[(face && stageAfter(face, rating)) ?? ''] ?? 'Rate';
          return (
            <Touchable
              key={rating}
              once
              label={label}
              accessibilityHint={effect}
              disabled={!face}
              blocked={blocked}
              className={cn(
                'min-h-[60px] flex-1 items-center justify-center rounded-xl py-1',
                tone.tint,
              )}
              onPress={() => step(rating)}
            >
              <View className="flex-row items-center gap-1">
                {wide && <Icon size={16} strokeWidth={2.5} color={tone.color} />}
                <Text variant="strong" maxFontSizeMultiplier={1.2} className={tone.text}>
                  {label}
                </Text>
              </View>
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.2}
                className="text-[11px] text-ink/80"
              >
                {effect}
              </Text>
            </Touchable>
          );
        })}
        <IconButton once icon={SkipForward} label="Skip" disabled={!face} onPress={() => step()} />
      </View>
    </View>
  );
}
