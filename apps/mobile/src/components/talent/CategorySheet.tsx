import type { FacetCounts } from '@callboard/contract';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { categoryIcon } from '@/components/ui/category-icons';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCategories } from '@/hooks/useReference';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { countIn } from '@/lib/talent/search';
import { colors } from '@/theme';

interface Props {
  value: string | undefined;
  counts: FacetCounts | undefined;
  onChange: (category: string | undefined) => void;
  onClose: () => void;
}

/** Every category at a glance, counted for the current place and filters. */
export function CategorySheet({ value, counts, onChange, onClose }: Props) {
  const categories = useCategories().data ?? [];
  const choose = (category?: string) => {
    onClose();
    onChange(category);
  };
  return (
    <Sheet
      title="Browse by category"
      onClose={onClose}
      footer={
        value && (
          <Button label="Any category" icon={Users} variant="secondary" onPress={() => choose()} />
        )
      }
    >
      <View role="radiogroup" aria-label="Category" className="-m-1 flex-row flex-wrap">
        {categories.map(({ id, name }) => {
          const Icon = categoryIcon(id);
          const count = countIn(counts, id);
          return (
            <View key={id} className="w-1/2 p-1 md:w-[33.3%]">
              <Touchable
                role="radio"
                aria-checked={id === value}
                label={count === undefined ? name : `${name}, ${formatCount(count)}`}
                className={cn(
                  'grow gap-1 rounded-xl border px-3 py-2 web:hover:border-white/25',
                  id === value ? 'border-accent/60 bg-accent/15' : 'border-line bg-white/5',
                )}
                onPress={() => choose(id)}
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
