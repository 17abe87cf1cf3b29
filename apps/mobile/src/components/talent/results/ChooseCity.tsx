import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useParts } from '../useParts';
import type { SearchControl } from '../useSearchRoute';

/** Stands in for the results of a search "near me" when the device's place is not known. */
export function ChooseCity({ reason, ...control }: SearchControl & { reason: string }) {
  const { PlaceSheet } = useParts();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <EmptyState icon={LocateOff} title="Where should we look?" message={reason}>
        <Button label="Choose a city" onPress={() => setChoosing(true)} />
      </EmptyState>
      {choosing && <PlaceSheet {...control} onClose={() => setChoosing(false)} />}
    </>
  );
}
