import type { ArtistCard } from '@callboard/contract';
import { useCategoryName } from './useReference';

/** Gives "Actor, Dancer · Mumbai", or with a `place` such as a distance, that instead of the city. */
export function useArtistSummary() {
  const categoryName = useCategoryName();
  return (artist: ArtistCard | null, place?: string) =>
    artist
      ? `${artist.categories.slice(0, 2).map(categoryName).join(', ')} · ${place ?? artist.city}`
      : undefined;
}
