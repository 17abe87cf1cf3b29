import type { Term } from '@callboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import type { Demand, Force } from '@/lib/talent/demands';
import { either } from '@/lib/talent/labels';

const FORCE_LABELS: Record<Force, string> = { must: 'Must', nice: 'Nice to have', not: 'Not' };

interface Props {
  demand: Demand;
  forces: Force[];
  nameOf: (term: Term) => string;
  /** How many of the results meet it, if it is a wish. */
  meeting: number | undefined;
  onChange: (demand: Demand) => void;
  onAddAlternative: () => void;
}

/** One thing asked for: its alternatives, and how strongly. */
export function DemandCard({ demand, forces, nameOf, meeting, onChange, onAddAlternative }: Props) {
  const { terms } = demand;
  const name = either(terms.map(nameOf));
  return (
    <View role="group" aria-label={name} className="rounded-2xl border border-line bg-black/30">
      <View className="px-2.5 py-1">
        <ChipRow>
          {terms.map((term, at) => (
            <Fragment key={term.text}>
              {at > 0 && <Text variant="caption">or</Text>}
              <Chip
                label={nameOf(term)}
                spoken={`Take out ${nameOf(term)}`}
                onRemove={() => onChange({ ...demand, terms: terms.filter((t) => t !== term) })}
              />
            </Fragment>
          ))}
          {demand.force !== 'not' && (
            <Chip
              once
              label="or"
              spoken={`${name}, or another`}
              icon={Plus}
              onPress={onAddAlternative}
            />
          )}
        </ChipRow>
        {meeting !== undefined && (
          <Text variant="caption" className="px-1 pb-1">
            Met by {formatCount(meeting)} of the results, who come first
          </Text>
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={`Need for ${name}`}
        className="flex-row border-t border-line"
      >
        {forces.map((force) => {
          const chosen = force === demand.force;
          return (
            <Touchable
              key={force}
              role="radio"
              aria-checked={chosen}
              label={FORCE_LABELS[force]}
              className="min-h-11 grow p-1"
              onPress={() => onChange({ terms, force })}
            >
              <View
                className={cn(
                  'grow items-center justify-center rounded-xl px-2',
                  chosen && 'bg-white/15',
                )}
              >
                <Text variant="label" className={cn(!chosen && 'text-muted')}>
                  {FORCE_LABELS[force]}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
