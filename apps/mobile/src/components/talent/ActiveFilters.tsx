import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { SaveSearchSheet } from '@/components/saved-searches/NameSheets';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useSavedSearches } from '@/hooks/useSavedSearches';
import { useSearchChips } from '@/hooks/useSearchChips';
import { contextOf, filtersOf, searchKey, setting } from '@/lib/talent/search';
import type { SearchControl } from './useSearchRoute';
import { useSearchTap } from './useSearchTap';

export const ActiveFilters = memo(function ActiveFilters({ search, onChange }: SearchControl) {
  const chips = useSearchChips()(search);
  const tap = useSearchTap({ search, onChange });
  const [saving, setSaving] = useState(false);
  const key = searchKey(filtersOf(search));
  const saved = useSavedSearches().data?.some((each) => searchKey(each.search) === key);
  if (chips.length === 0) return null;
  return (
    <View role="group" aria-label="Active filters">
      <ChipRow>
        {chips.map(({ label, without }, index) => {
          const { onPressIn, onPress } = tap(setting(without));
          return <Chip key={index} label={label} onPressIn={onPressIn} onRemove={onPress} />;
        })}
        {saved ? (
          <Chip label="Saved" icon={BookmarkCheck} />
        ) : (
          <Chip
            label="Save"
            spoken="Save this search"
            icon={BookmarkPlus}
            onPress={() => setSaving(true)}
          />
        )}
        {chips.length > 1 && (
          <Button
            label="Clear"
            spoken="Clear all filters"
            variant="ghost"
            size="sm"
            className="px-1.5"
            {...tap(contextOf)}
          />
        )}
      </ChipRow>
      {saving && <SaveSearchSheet search={search} onClose={() => setSaving(false)} />}
    </View>
  );
});
