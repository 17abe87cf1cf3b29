import type { BusinessProfileChanges } from '@callboard/contract';
import { useState } from 'react';

type Field = keyof BusinessProfileChanges;

/** Picks out what was edited in this form, so that saving undoes nothing from another device. */
export function useProfileChanges(initial: BusinessProfileChanges) {
  const [opened] = useState(initial);
  // A field stays edited once sent, since a save whose reply was lost may have stored it.
  const [edited] = useState(() => new Set<Field>());
  return (values: BusinessProfileChanges): BusinessProfileChanges => {
    for (const field of Object.keys(values) as Field[]) {
      if (JSON.stringify(values[field]) !== JSON.stringify(opened[field])) edited.add(field);
    }
    if (edited.has('city') || edited.has('geo')) edited.add('city').add('geo');
    return Object.fromEntries([...edited].map((field) => [field, values[field]]));
  };
}
