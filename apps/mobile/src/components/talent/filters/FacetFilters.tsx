import { parseList, type FacetCounts } from '@callboard/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/artist/Section';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { countIn, toggleInList } from '@/lib/talent/search';
import type { SearchControl } from '../useSearchRoute';

type Props = SearchControl & { counts: FacetCounts | undefined };

const ChipSection = ({ title, children }: { title: string; children: ReactNode }) => (
  <Section title={title}>
    <View className="-my-1">
      <ChipRow>{children}</ChipRow>
    </View>
  </Section>
);

interface ListProps extends Props {
  title: string;
  filter: 'gender' | 'exp';
  labels: Record<string, string>;
}

export function ListFilter({ title, filter, labels, counts, search, onChange }: ListProps) {
  return (
    <ChipSection title={title}>
      {Object.entries(labels).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          count={countIn(counts, value)}
          selected={parseList(search[filter]).includes(value)}
          onPress={() => onChange({ ...search, [filter]: toggleInList(search[filter], value) })}
        />
      ))}
    </ChipSection>
  );
}

export function TagFilter({ counts, search, onChange }: Props) {
  const tags = new Set([
    ...(counts ?? []).map(({ value }) => value),
    ...(search.tag ? [search.tag] : []),
  ]);
  if (tags.size === 0) return null;
  return (
    <ChipSection title="Your tags">
      {[...tags].map((tag) => (
        <Chip
          key={tag}
          label={tag}
          count={countIn(counts, tag)}
          selected={tag === search.tag}
          onPress={() => onChange({ ...search, tag: tag === search.tag ? undefined : tag })}
        />
      ))}
    </ChipSection>
  );
}
