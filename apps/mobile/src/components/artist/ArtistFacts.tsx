import type { ArtistCard } from '@callboard/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatActive, formatFeet, GENDER_LABELS, LEVEL_LABELS } from '@/lib/talent/labels';

/** What a casting sheet asks first. */
export function ArtistFacts({ artist }: { artist: ArtistCard }) {
  const { age, gender, heightCm, experience, lastActiveAt } = artist;
  const facts = [
    [`Age ${age}`, GENDER_LABELS[gender]],
    heightCm === null ? ['—', 'No height given'] : [`${heightCm} cm`, formatFeet(heightCm)],
    [LEVEL_LABELS[experience], formatActive(lastActiveAt)],
  ];
  return (
    <View className="flex-row rounded-2xl border border-line bg-card py-3">
      {facts.map(([fact, detail], index) => (
        <View
          key={fact}
          accessible
          className={`shrink grow items-center px-2 ${index > 0 ? 'border-l border-line' : ''}`}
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
