import type { SearchHit } from '@callboard/contract';
import { useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

/** About what the bars, the field and the filters take of the window's height. */
const AROUND_THE_FACES = 260;

/** New hits replace those in sight at once, and the rest a frame later, when they are `settled`. */
export function useFacesFirst(hits: SearchHit[], columns: number, rowHeight: number) {
  const room = useWindowDimensions().height - AROUND_THE_FACES;
  const inSight = columns * Math.max(1, Math.ceil(room / rowHeight));
  const settled = useDeferredValue(hits);
  const items = useMemo(
    () => hits.map((hit, at) => (at < inSight ? hit : (settled[at] ?? hit))),
    [hits, settled, inSight],
  );
  return { items, settled };
}
