import type { Correction } from '@callboard/contract';
import { Text } from '@/components/ui/Text';

interface Props {
  corrections: Correction[];
  ignored?: string[];
  className?: string;
}

/** Says which words were corrected and which were left out, so that no change is silent. */
export function ReadingNotes({ corrections, ignored = [], className }: Props) {
  const corrected = new Map(corrections.map(({ from, to }) => [from.toLowerCase(), to]));
  if (corrected.size + ignored.length === 0) return null;
  return (
    <Text variant="caption" role="status" numberOfLines={2} className={className}>
      {[...corrected].map(([from, to]) => (
        <Text key={from} variant="caption">
          Corrected “{from}” to <Text variant="label">{to}</Text>.{' '}
        </Text>
      ))}
      {ignored.length > 0 && `Ignored: ${ignored.join(', ')}`}
    </Text>
  );
}
