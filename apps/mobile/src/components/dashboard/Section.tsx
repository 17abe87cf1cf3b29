import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme';

interface Props {
  title: string;
  /** Where the rest are, and how many there are in all. */
  more?: { href: Href; total?: number };
  children: ReactNode;
}

export function Section({ title, more, children }: Props) {
  const link = more?.total ? `All ${formatCount(more.total)}` : 'See all';
  return (
    <View role="region" aria-label={title}>
      <View className="min-h-11 flex-row items-center justify-between">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {more && more.total !== 0 && (
          <Touchable
            label={`${title}: ${link}`}
            className="-mr-1 min-h-11 flex-row items-center pl-3"
            onPress={() => router.navigate(more.href)}
          >
            <Text variant="label" className="text-accent">
              {link}
            </Text>
            <ChevronRight size={16} color={colors.accent} />
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

/** A card of rows with a line between them, or a sentence when there are none. */
export function Rows({ empty, children }: { empty?: string; children: ReactNode }) {
  const rows = Children.map(children, (row, at) => (
    <View className={cn(at > 0 && 'border-t border-line')}>{row}</View>
  ));
  return (
    <Card className="px-3.5 py-0.5">
      {rows?.length ? rows : <Text className="py-4 text-[14px] text-muted">{empty}</Text>}
    </Card>
  );
}
