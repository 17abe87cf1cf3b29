import type { ArtistCard, ArtistProfile } from '@callboard/contract';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ArtistLookup } from '@/hooks/useArtist';

export type Column = Pick<ArtistLookup, 'artist' | 'query'> & { id: string };

/** The names, in lower case, that are in every one of two or more lists. */
export function sharedBy(lists: string[][]) {
  const [first = [], ...others] = lists.map((names) => names.map((name) => name.toLowerCase()));
  return others.length === 0
    ? []
    : first.filter((name) => others.every((list) => list.includes(name)));
}

interface Props {
  columns: Column[];
  cell: { width: number };
  /** How far the table is scrolled sideways. Titles move with it, and so stay in view. */
  scrolled: Animated.Value;
  title?: string;
  note?: string;
  /** Draws one artist's cell. The profile is missing until it has loaded. */
  children: (artist: ArtistCard, profile: ArtistProfile | undefined) => ReactNode;
}

export function CompareRow({ columns, cell, scrolled, title, note, children }: Props) {
  return (
    <View
      role="group"
      aria-label={title}
      className={title ? 'mt-5 gap-2.5 self-start border-t border-line pt-4' : 'pt-3'}
    >
      {title && (
        <Animated.View
          style={{ gap: 2, maxWidth: cell.width * 2, transform: [{ translateX: scrolled }] }}
        >
          <Text variant="eyebrow" role="heading" aria-level={2}>
            {title}
          </Text>
          {note && <Text variant="caption">{note}</Text>}
        </Animated.View>
      )}
      <View className="flex-row gap-3">
        {columns.map(({ id, artist, query }) => (
          <View key={id} className="gap-2" style={cell}>
            {artist && children(artist, query.data ?? undefined)}
          </View>
        ))}
      </View>
    </View>
  );
}

export function Fact({ value, detail }: { value: string; detail: string | false }) {
  return (
    <View>
      <Text variant="strong">{value}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}

export const None = () => <Text variant="caption">None listed</Text>;
