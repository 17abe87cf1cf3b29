import { RADIUS_KM, type FacetCounts } from '@callboard/contract';
import { useState } from 'react';
import { View } from 'react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { Section } from '@/components/artist/Section';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { PickerField } from '@/components/ui/Field';
import { either } from '@/lib/talent/labels';
import { MAX_PLACES, placesOf, withPlaces } from '@/lib/talent/places';
import { originName } from '@/lib/talent/search';
import { readRadius } from '@/lib/talent/typed-numbers';
import { PlaceSheet } from '../PlaceSheet';
import type { SearchControl } from '../useSearchRoute';
import { NumberInput } from './NumberInput';
import { Slider } from './Slider';

const STOPS_KM = [RADIUS_KM.min, 10, 15, 25, 35, 50, 75, 100, 150, 200, 300, RADIUS_KM.max];

export function PlaceFilter({
  counts,
  search,
  onChange,
}: SearchControl & { counts?: FacetCounts }) {
  const [choosing, setChoosing] = useState(false);
  const { radiusKm } = search;
  const places = placesOf(search);
  const placed = places.length > 0;
  const names = either(places.map(originName));
  const reach = (km?: number) =>
    km ? `Within ${km} km of ${names}` : `Nearer ${names} ranks higher`;
  const stop = radiusKm ? STOPS_KM.findIndex((km) => km >= radiusKm) : STOPS_KM.length;
  return (
    <Section title="Place" aside={placed ? reach(radiusKm) : undefined}>
      {placed ? (
        <ChipRow>
          {places.map((place, at) => {
            const label = place.from ? 'My location' : originName(place);
            const count = counts?.length === places.length ? counts[at].count : undefined;
            return (
              <Chip
                key={at}
                {...{ label, count }}
                spoken={`Take out ${label}`}
                onRemove={() =>
                  onChange(
                    withPlaces(
                      search,
                      places.filter((other) => other !== place),
                    ),
                  )
                }
              />
            );
          })}
          {places.length < MAX_PLACES && (
            <Chip
              once
              label="or"
              spoken="Or another place"
              icon={Plus}
              onPress={() => setChoosing(true)}
            />
          )}
        </ChipRow>
      ) : (
        <PickerField
          label="Place"
          hideLabel
          icon={MapPin}
          placeholder="Anywhere"
          value={undefined}
          onPress={() => setChoosing(true)}
        />
      )}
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
        <PlaceSheet
          purpose="add"
          search={search}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
