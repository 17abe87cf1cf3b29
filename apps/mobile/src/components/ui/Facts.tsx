import { View } from 'react-native';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/lib/cn';
import { Card } from './Card';
import { Text } from './Text';

/** A record's fields as a table. Blank ones are left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined | false> }) {
  const stacked = useLargeText();
  const shown = Object.entries(facts).filter(([, value]) => value);
  return (
    <Card className="py-1">
      {shown.map(([name, value], index) => (
        <View
          key={name}
          className={cn('py-3', !stacked && 'flex-row gap-4', index > 0 && 'border-t border-line')}
        >
          <Text className={cn('text-muted', !stacked && 'w-24')}>{name}</Text>
          <Text selectable className={cn(!stacked && 'flex-1')}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** Someone's own words under a small label. */
export function Passage({ label, text }: { label: string; text: string }) {
  if (!text) return null;
  return (
    <Card className="gap-1.5">
      <Text variant="eyebrow">{label}</Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
