import type { NearMiss } from '@callboard/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/artist/Section';

interface Props {
  misses: NearMiss[];
  columns: number;
  draw: (miss: NearMiss) => ReactNode;
}

/** Follows a short list of results. Each card says the one thing that its artist lacks. */
export function NearMisses({ misses, columns, draw }: Props) {
  if (misses.length === 0) return null;
  return (
    <View role="group" aria-label="Near misses" className="mx-1.5 mt-4 border-t border-line pt-4">
      <Section title="Near misses" aside="Each lacks one thing">
        <View className="-mx-1.5 flex-row flex-wrap">
          {misses.map((miss) => (
            <View key={miss.id} style={{ width: `${Math.floor(1e4 / columns) / 100}%` }}>
              {draw(miss)}
            </View>
          ))}
        </View>
      </Section>
    </View>
  );
}
