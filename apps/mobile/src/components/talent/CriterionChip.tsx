import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describe, type Criterion } from '@/lib/talent/criteria';
import { colors } from '@/theme';
import type { useSearchTap } from './useSearchTap';

const LOOKS = {
  must: { pill: 'border-accent/60 bg-accent/15', text: 'text-accent-soft' },
  nice: { pill: 'border-dashed border-white/40', text: 'text-ink' },
  not: { pill: 'border-danger/50 bg-danger/10', text: 'text-danger' },
};
const SMALL = 'text-[11px] leading-[14px]';
const BODY = 'min-h-11 shrink flex-row items-center gap-1.5 pl-3';

interface Props {
  criterion: Criterion;
  /** The words of the brief that it was read from. */
  words: string;
  tap: ReturnType<typeof useSearchTap>;
}

/** A tap on it turns a must into a wish and back. Its cross removes it. */
export function CriterionChip({ criterion, words, tap }: Props) {
  const { label, force, turn, remove } = criterion;
  const look = LOOKS[force];
  const body = (
    <>
      {(turn || force === 'not') && (
        <Text className={`font-extrabold uppercase text-muted ${SMALL}`}>{force}</Text>
      )}
      <View className="shrink">
        <Text variant="label" numberOfLines={1} testID="criterion" className={look.text}>
          {label}
        </Text>
        {words !== '' && (
          <Text variant="caption" numberOfLines={1} className={`max-w-[150px] ${SMALL}`}>
            “{words}”
          </Text>
        )}
      </View>
    </>
  );
  const [now, next] = force === 'must' ? ['a must', 'nice to have'] : ['nice to have', 'a must'];
  return (
    <View className="max-w-full flex-row">
      <View
        className={`pointer-events-none absolute inset-x-0 rounded-[20px] border ${words ? 'inset-y-0.5' : 'inset-y-1'} ${look.pill}`}
      />
      {turn ? (
        <Touchable
          label={`${label} is ${now}${words && `, from “${words}”`}. Make it ${next}`}
          className={BODY}
          {...tap(turn)}
        >
          {body}
        </Touchable>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      <Touchable
        once
        label={`Remove ${force === 'not' ? describe(criterion) : label}`}
        className="-mr-1.5 h-11 w-11 items-center justify-center self-center pr-1.5"
        {...tap(remove)}
      >
        <Glyph icon={X} size={14} color={colors.ink} />
      </Touchable>
    </View>
  );
}
