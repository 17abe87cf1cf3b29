import { parseList, type FacetCounts } from '@callboard/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { categoryIcon } from '@/components/ui/category-icons';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCategories } from '@/hooks/useReference';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { countIn, toggleInList } from '@/lib/talent/search';
import { colors } from '@/theme';

interface Props {
  value: string | undefined;
  counts: FacetCounts | undefined;
  onChange: (category: string | undefined) => void;
  onClose: () => void;
}

/** Every category at a glance, counted for the current place and filters. Several can be chosen. */
export function CategorySheet({ value, counts, onChange, onClose }: Props) {
  const categories = useCategories().data ?? [];
  // The search follows a moment later, and a quick second tap must build on the first.
  const [list, setList] = useState(value);
  const chosen = parseList(list);
  const choose = (next?: string) => {
    setList(next);
    onChange(next);
  };
  return (
    <Sheet
      title="Browse by category"
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          {chosen.length > 0 && (
            <Button label="Any category" variant="secondary" onPress={() => choose()} />
          )}
          <Button label="Done" className="flex-1" onPress={onClose} />
        </View>
      }
    >
      <View role="group" aria-label="Category" className="-m-1 flex-row flex-wrap">
        {categories.map(({ id, name }) => {
          const Icon = categoryIcon(id);
          const count = countIn(counts, id);
          return (
            <View key={id} className="w-1/2 p-1 md:w-[33.3%]">
              <Touchable
                role="checkbox"
                aria-checked={chosen.includes(id)}
                label={count === undefined ? name : `${name}, ${formatCount(count)}`}
                className={cn(
                  'grow gap-1 rounded-xl border px-3 py-2 web:hover:border-white/25',
                  chosen.includes(id) ? 'border-accent/60 bg-accent/15' : 'border-line bg-white/5',
                )}
                onPress={() => choose(toggleInList(list, id))}
              >
                <View className="flex-row items-center justify-between">
                  <Icon size={20} color={count === 0 ? colors.muted : colors['accent-soft']} />
                  {count !== undefined && <Text variant="caption">{formatCount(count)}</Text>}
                </View>
                <Text variant="label" className={cn(count === 0 && 'text-muted')}>
                  {name}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}
