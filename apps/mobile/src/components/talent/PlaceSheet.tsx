import { RADIUS_KM } from '@callboard/contract';
import Globe from 'lucide-react-native/icons/globe';
import { CitySearch } from '@/components/reference/CityPicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Place } from '@/hooks/useReference';
import { useMoveDevicePoint } from '@/hooks/useTalentSearch';
import { placesOf, withPlaces } from '@/lib/talent/places';
import { atCity, hasOrigin, NEAR_ME, type Origin, type Search } from '@/lib/talent/search';
import type { SearchControl } from './useSearchRoute';

/** A first place brings a radius. Later ones keep the search's, or its lack of one. */
export const searchNear = (search: Search, places: Origin[]): Search => ({
  ...withPlaces(search, places),
  radiusKm: hasOrigin(search) ? search.radiusKm : RADIUS_KM.near,
});

const PURPOSES = {
  move: { title: 'Search near', place: (search: Search, to: Origin) => searchNear(search, [to]) },
  add: {
    title: 'Or near',
    place: (search: Search, also: Origin) => searchNear(search, [...placesOf(search), also]),
  },
  sort: {
    title: 'Nearest to',
    place: (search: Search, to: Origin): Search => ({ ...search, ...to, sort: 'distance' }),
  },
};
export type PlacePurpose = keyof typeof PURPOSES;

interface Props extends SearchControl {
  purpose?: PlacePurpose;
  onClose: () => void;
}

export function PlaceSheet({ search, purpose = 'move', onChange, onClose }: Props) {
  const moveDevicePoint = useMoveDevicePoint();
  const { title, place } = PURPOSES[purpose];
  const choose = (next: Search) => {
    onClose();
    onChange(next);
  };
  const pick = ({ city, geo, fromDevice }: Place) => {
    // The device may have moved since the last search "near me".
    if (fromDevice) moveDevicePoint(geo);
    choose(place(search, fromDevice ? NEAR_ME : atCity({ name: city, geo })));
  };
  return (
    <Sheet tall title={title} onClose={onClose}>
      <CitySearch onPick={pick} />
      {purpose === 'move' && hasOrigin(search) && (
        <Button
          label="Search anywhere"
          icon={Globe}
          variant="ghost"
          onPress={() => choose(withPlaces(search, []))}
        />
      )}
    </Sheet>
  );
}
