import { RADIUS_KM } from '@callboard/contract';
import Globe from 'lucide-react-native/icons/globe';
import { CitySearch } from '@/components/reference/CityPicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Place } from '@/hooks/useReference';
import { useMoveDevicePoint } from '@/hooks/useTalentSearch';
import { ANYWHERE, atCity, hasOrigin, NEAR_ME, type Origin } from '@/lib/talent/search';
import type { SearchControl } from './useSearchRoute';

export function PlaceSheet({ search, onChange, onClose }: SearchControl & { onClose: () => void }) {
  const moveDevicePoint = useMoveDevicePoint();
  const choose = (origin: Origin) => {
    onClose();
    onChange({ ...search, ...origin, radiusKm: search.radiusKm ?? RADIUS_KM.near });
  };
  const pick = ({ city, geo, fromDevice }: Place) => {
    if (!fromDevice) return choose(atCity({ name: city, geo }));
    // The device may have moved since the last search "near me".
    moveDevicePoint(geo);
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
