import { RADIUS_KM } from '@callboard/contract';
import { useState } from 'react';
import { View } from 'react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Section } from '@/components/artist/Section';
import { PickerField } from '@/components/ui/Field';
import { hasOrigin, originName } from '@/lib/talent/search';
import { readRadius } from '@/lib/talent/typed-numbers';
import { PlaceSheet } from '../PlaceSheet';
import type { SearchControl } from '../useSearchRoute';
import { NumberInput } from './NumberInput';
import { Slider } from './Slider';

const STOPS_KM = [RADIUS_KM.min, 10, 15, 25, 35, 50, 75, 100, 150, 200, 300, RADIUS_KM.max];

export function PlaceFilter({ search, onChange }: SearchControl) {
  const [choosing, setChoosing] = useState(false);
  const { radiusKm, from } = search;
  const placed = hasOrigin(search);
  const reach = (km?: number) =>
    `${km ? `Within ${km} km of` : 'Any distance from'} ${originName(search)}`;
  const stop = radiusKm ? STOPS_KM.findIndex((km) => km >= radiusKm) : STOPS_KM.length;
  return (
    <Section title="Place" aside={placed ? reach(radiusKm) : undefined}>
      <PickerField
        label="Place"
        hideLabel
        icon={MapPin}
        placeholder="Anywhere"
        value={placed ? (from ? 'My location' : originName(search)) : undefined}
        onPress={() => setChoosing(true)}
      />
      {placed && (
        <View className="flex-row items-start gap-3">
          <View className="flex-1 pt-0.5">
            <Slider
              min={0}
              max={STOPS_KM.length}
              values={[stop]}
              labels={['Distance']}
              format={(at) => reach(STOPS_KM[at])}
              onChange={([at]) => onChange({ ...search, radiusKm: STOPS_KM[at] })}
            />
          </View>
          <NumberInput
            label="Radius in km"
            placeholder="Any"
            unit="km"
            className="w-24"
            read={readRadius}
            advice={`From ${RADIUS_KM.min} to ${RADIUS_KM.max}.`}
            value={radiusKm}
            onChange={(km) => onChange({ ...search, radiusKm: km })}
          />
        </View>
      )}
      {choosing && (
        <PlaceSheet search={search} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Section>
  );
}
