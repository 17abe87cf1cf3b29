import { SEARCH_SORTS, type SearchSort } from '@callboard/contract';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { memo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { OptionSheet } from '@/components/ui/ChoiceField';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { either, SORT_LABELS } from '@/lib/talent/labels';
import { placesOf } from '@/lib/talent/places';
import { hasOrigin, originName, setting } from '@/lib/talent/search';
import { colors } from '@/theme';
import { useParts } from '../useParts';
import type { SearchControl } from '../useSearchRoute';
import { useSearchTap } from '../useSearchTap';

interface Props extends SearchControl {
  /** The results below are the last search's. */
  updating: boolean;
}

/** The place, the order and the layout, in a row after the count. */
export const Toolbar = memo(function Toolbar({ search, onChange, updating }: Props) {
  const { PlaceSheet } = useParts();
  const [sheet, setSheet] = useState<'sort' | 'place' | 'place-to-sort-by'>();
  const close = () => setSheet(undefined);
  const placed = hasOrigin(search);
  const sort = search.sort ?? 'relevance';
  const tap = useSearchTap({ search, onChange });
  const needsPlace = (order: SearchSort) => order === 'distance' && !placed;
  const names = either(placesOf(search).map(originName));
  const place = placed ? `${search.radiusKm ? 'near' : 'from'} ${names}` : 'anywhere';
  const details: Record<SearchSort, string> = {
    relevance: 'The closest fit first',
    distance: placed ? `Nearest to ${names} first` : 'Choose a place to measure from',
    recent: 'The most likely to answer soon',
  };
  return (
    <>
      <Touchable
        label={`Change the place: ${place}`}
        className="min-h-11 shrink flex-row items-center gap-0.5 pl-1"
        onPress={() => setSheet('place')}
      >
        <Text variant="label" numberOfLines={1} className="shrink text-[14px] text-accent-soft">
          {place}
        </Text>
        <Glyph icon={ChevronDown} size={14} color={colors['accent-soft']} />
      </Touchable>
      <View className="grow items-start pl-1">
        {updating && <ActivityIndicator aria-label="Updating" size={14} color={colors.muted} />}
      </View>
      <Touchable
        label={`Sort by: ${SORT_LABELS[sort]}`}
        className="min-h-11 flex-row items-center gap-1.5 px-1"
        onPress={() => setSheet('sort')}
      >
        <Glyph icon={ArrowDownUp} size={14} color={colors.muted} />
        <Text variant="label" className="text-muted">
          {sort === 'recent' ? 'Active' : SORT_LABELS[sort]}
        </Text>
      </Touchable>
      <IconButton
        icon={search.view ? Grid2x2 : Rows3}
        label={search.view ? 'Show as a grid' : 'Show as a list'}
        color={colors.muted}
        onPress={() => onChange(setting({ view: search.view ? undefined : 'list' }))}
      />
      <OptionSheet
        open={sheet === 'sort'}
        title="Sort by"
        value={sort}
        options={SEARCH_SORTS.map((value) => ({
          value,
          label: SORT_LABELS[value],
          detail: details[value],
          onPressIn: needsPlace(value) ? undefined : tap(setting({ sort: value })).onPressIn,
        }))}
        onClose={close}
        onChange={(next) =>
          needsPlace(next) ? setSheet('place-to-sort-by') : onChange(setting({ sort: next }))
        }
      />
      {(sheet === 'place' || sheet === 'place-to-sort-by') && (
        <PlaceSheet
          purpose={sheet === 'place' ? 'move' : 'sort'}
          search={search}
          onChange={onChange}
          onClose={close}
        />
      )}
    </>
  );
});
