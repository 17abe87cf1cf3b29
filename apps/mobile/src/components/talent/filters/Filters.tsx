import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { useTalentSearch } from '@/hooks/useTalentSearch';
import { plural } from '@/lib/format';
import { changed, contextOf, searchKey } from '@/lib/talent/search';
import { toast } from '@/stores/toast';
import type { SearchControl } from '../useSearchRoute';
import { FilterForm } from './FilterForm';

interface Props extends SearchControl {
  /** The draft was edited, which is newer input than any brief that is still being read. */
  onEdit: () => void;
}

/** The form and its foot. Edits stay a draft, with counts of its own, until they are applied. */
function useFilterDraft({ search, onChange, onEdit }: Props) {
  const [edit, setEdit] = useState({ of: search, draft: search, cleared: 0 });
  const draft = edit.of === search ? edit.draft : search;
  const unread = Object.values(draft).some(Number.isNaN);
  const settled = useDebounced(draft, 100);
  const counting = draft === search ? search : settled;
  const { first, query } = useTalentSearch(counting);
  const current = !query.isPlaceholderData && searchKey(counting) === searchKey(draft);
  // Offline there is no count to wait for, and the last one would be wrong.
  const total = current || !query.isPaused ? first?.total : undefined;
  const action = total === undefined ? 'Show artists' : `Show ${plural(total, 'artist')}`;
  return {
    edited: searchKey(draft) !== searchKey(search),
    form: (
      <FilterForm
        key={edit.cleared}
        search={draft}
        facets={total === undefined ? undefined : first?.facets}
        onChange={(change) => {
          onEdit();
          setEdit({ ...edit, of: search, draft: changed(draft, change) });
        }}
      />
    ),
    foot: (quiet = false) => (
      <View className="flex-row gap-2">
        <Button
          label="Clear"
          spoken="Clear filters"
          variant="secondary"
          className="px-4"
          onPress={() =>
            setEdit({ of: search, draft: contextOf(search), cleared: edit.cleared + 1 })
          }
        />
        <Button
          label={unread ? 'Check the numbers' : action}
          blocked={unread ? () => toast('A number can’t be read. Its field says why.') : undefined}
          variant={quiet ? 'secondary' : 'primary'}
          aria-busy={!current}
          className="flex-1 px-2"
          onPress={() => onChange(draft)}
        />
      </View>
    ),
  };
}

export function FilterSheet({
  search,
  onChange,
  onEdit,
  onClose,
}: Props & { onClose: () => void }) {
  const { form, foot } = useFilterDraft({
    search,
    onEdit,
    onChange: (draft) => {
      onClose();
      onChange(draft);
    },
  });
  return (
    <Sheet side tall title="Filters" onClose={onClose} footer={foot()}>
      {form}
    </Sheet>
  );
}

export const FilterPane = memo(function FilterPane(control: Props) {
  const { form, foot, edited } = useFilterDraft(control);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-5 px-4 pb-5 pt-7">
          <Text variant="heading">Filters</Text>
          {form}
        </View>
      </ScrollView>
      <View className="border-t border-line px-4 py-3">{foot(!edited)}</View>
    </>
  );
});
