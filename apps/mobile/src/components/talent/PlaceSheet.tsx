import { RADIUS_KM } from '@callboard/contract';
import { useQueryClient } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import { CitySearch } from '@/components/reference/CityPicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ALL_SEARCHES } from '@/hooks/useTalentSearch';
import { ANYWHERE, atCity, hasOrigin, NEAR_ME, type Origin } from '@/lib/talent/search';
import type { Place } from '@/services/reference';
import { DEVICE_POINT_KEY } from '@/services/talent';
import type { SearchControl } from './useSearchRoute';

export function PlaceSheet({ search, onChange, onClose }: SearchControl & { onClose: () => void }) {
  const client = useQueryClient();
  const choose = (origin: Origin) => {
    onClose();
    onChange({ ...search, ...origin, radiusKm: search.radiusKm ?? RADIUS_KM.near });
  };
  const pick = ({ city, geo, fromDevice }: Place) => {
    if (!fromDevice) return choose(atCity({ name: city, geo }));
    // The device may have moved since the last search "near me".
    client.setQueryData(DEVICE_POINT_KEY, geo);
    void client.invalidateQueries(ALL_SEARCHES);
    choose(NEAR_ME);
  };
  return (
    <Sheet tall title="Search near" onClose={onClose}>
      <CitySearch onPick={pick} />
      {hasOrigin(search) && (
        <Button
          label="Search anywhere"
          icon={Globe}
          variant="ghost"
          onPress={() => choose(ANYWHERE)}
        />
      )}
    </Sheet>
  );
}
