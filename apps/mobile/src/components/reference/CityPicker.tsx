import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PickerField, type FieldProps } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDebounced } from '@/hooks/useDebounced';
import { useCities, useDevicePlace, type Place } from '@/hooks/useReference';

/** A city search with "Use my location", for the body of a sheet. */
export function CitySearch({ onPick }: { onPick: (place: Place) => void }) {
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim());
  const cities = useCities(text);
  const locate = useDevicePlace();
  return (
    <>
      <TextField
        label="Search cities"
        hideLabel
        placeholder="Type a city"
        icon={Search}
        autoFocus
        autoCorrect={false}
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
      {text === '' ? (
        <>
          <Button
            label="Use my location"
            variant="secondary"
            icon={LocateFixed}
            loading={locate.isPending}
            onPress={() => locate.mutate(undefined, { onSuccess: (place) => onPick(place) })}
          />
          {locate.error && <Notice message={locate.error.message} />}
        </>
      ) : (
        <QueryState query={cities} skeleton={null}>
          {(found) => (
            <View>
              {found.map(({ name, region, country, geo }) => (
                <ListRow
                  key={`${name} ${geo.lat} ${geo.lng}`}
                  icon={MapPin}
                  label={name}
                  detail={[region, country].filter(Boolean).join(', ')}
                  onPress={() => onPick({ city: name, geo, fromDevice: false })}
                />
              ))}
              {found.length === 0 && (
                <Text className="text-muted">
                  No city matches “{text}”. Try the nearest larger one.
                </Text>
              )}
            </View>
          )}
        </QueryState>
      )}
    </>
  );
}

interface Props extends FieldProps {
  /** The chosen city's name. */
  value: string | undefined;
  placeholder?: string;
  onChange: (place: Place) => void;
}

export function CityPicker({ placeholder = 'Choose a city', onChange, ...field }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={MapPin}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} title="Choose a city" onClose={() => setOpen(false)}>
        <CitySearch
          onPick={(place) => {
            setOpen(false);
            onChange(place);
          }}
        />
      </Sheet>
    </>
  );
}
