import type { ArtistCard } from '@callboard/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/lib/cn';
import { formatActive, formatFeet, GENDER_LABELS, LEVEL_LABELS } from '@/lib/talent/labels';

/** What a casting sheet asks first. */
export function ArtistFacts({ artist }: { artist: ArtistCard }) {
  const { age, gender, heightCm, experience, lastActiveAt } = artist;
  const wraps = useLargeText();
  const facts = [
    [`Age ${age}`, GENDER_LABELS[gender]],
    heightCm === null ? ['—', 'No height given'] : [`${heightCm} cm`, formatFeet(heightCm)],
    [LEVEL_LABELS[experience], formatActive(lastActiveAt)],
  ];
  return (
    <View
      className={cn(
        'flex-row rounded-2xl border border-line bg-card py-3',
        wraps && 'flex-wrap gap-y-2',
      )}
    >
      {facts.map(([fact, detail], index) => (
        <View
          key={fact}
          accessible
          className={cn(
            'shrink grow items-center px-2',
            index > 0 && !wraps && 'border-l border-line',
          )}
        >
          <Text variant="strong">{fact}</Text>
          <Text variant="caption" className="text-center">
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}
