import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';

interface Props {
  names: string[];
  /** These come first, in the accent colour. */
  lit?: string[];
  /** What being lit means, for a screen reader. */
  litMeans?: string;
  className?: string;
}

/** Skills or languages, as wrapping pills. */
export function Tags({ names, lit = [], litMeans = 'matches', className }: Props) {
  const ordered = new Set([...lit.filter((name) => names.includes(name)), ...names]);
  return (
    <View className={cn('flex-row flex-wrap gap-1.5', className)}>
      {[...ordered].map((name) => (
        <Text
          key={name}
          variant="label"
          accessibilityHint={lit.includes(name) ? litMeans : undefined}
          className={cn(
            'max-w-full overflow-hidden rounded-[14px] px-2.5 py-[5px]',
            lit.includes(name) ? 'bg-accent/15 text-accent-soft' : 'bg-white/10',
          )}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}
