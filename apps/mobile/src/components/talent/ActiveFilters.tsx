import type { Evidence } from '@callboard/contract';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useSavedSearches } from '@/hooks/useSavedSearches';
import { useSearchChips } from '@/hooks/useSearchChips';
import { describe, wordsBehind } from '@/lib/talent/criteria';
import { dotted } from '@/lib/talent/labels';
import { contextOf, lastingOf, searchKey } from '@/lib/talent/search';
import { CriterionChip } from './CriterionChip';
import { useParts } from './useParts';
import type { SearchControl } from './useSearchRoute';
import { useSearchTap } from './useSearchTap';

/** More would push a phone's first faces out of sight. */
const CHIPS_ON_A_PHONE = 6;

interface Props extends SearchControl {
  evidence: Evidence[] | undefined;
  /** The name of the artist in `like`. */
  liked: string | undefined;
}

export const ActiveFilters = memo(function ActiveFilters(props: Props) {
  const { search, evidence = [], liked } = props;
  const { SaveSearchSheet } = useParts();
  const { wide } = useBreakpoint();
  const [radiusKm, setRadiusKm] = useState(search.radiusKm);
  if (search.radiusKm && search.radiusKm !== radiusKm) setRadiusKm(search.radiusKm);
  const chips = useSearchChips()(search, { liked, radiusKm });
  const tap = useSearchTap(props);
  const [saving, setSaving] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const key = searchKey(lastingOf(search));
  const saved = useSavedSearches().data?.some((each) => searchKey(each.search) === key);
  if (chips.length === 0) return null;

  const folds = !wide && chips.length > CHIPS_ON_A_PHONE + 1;
  const shown = folds && !unfolded ? chips.slice(0, CHIPS_ON_A_PHONE) : chips;
  const link = { variant: 'ghost', size: 'sm', className: 'px-1.5' } as const;
  return (
    <View role="group" aria-label="Active filters">
      <ChipRow>
        {shown.map((criterion, index) => (
          <CriterionChip
            key={index}
            {...{ criterion, tap }}
            words={wordsBehind(criterion, evidence)}
          />
        ))}
        {folds && (
          <Chip
            label={unfolded ? 'Fewer' : `${chips.length - shown.length} more`}
            spoken={unfolded ? 'Show fewer filters' : `Show all ${chips.length} filters`}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {saved ? (
          <Chip label="Saved" icon={BookmarkCheck} />
        ) : (
          <Chip
            once
            label="Save"
            spoken="Save this search"
            icon={BookmarkPlus}
            onPress={() => setSaving(true)}
          />
        )}
        {chips.length > 1 && (
          <Button once {...link} label="Clear" spoken="Clear all filters" {...tap(contextOf)} />
        )}
      </ChipRow>
      {saving && (
        <SaveSearchSheet
          search={search}
          summary={dotted(...chips.map(describe))}
          onClose={() => setSaving(false)}
        />
      )}
    </View>
  );
});
