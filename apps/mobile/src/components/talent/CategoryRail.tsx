import type { SearchFacets } from '@callboard/contract';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, useState } from 'react';
import { ScrollView } from 'react-native';
import { categoryIcon } from '@/components/ui/category-icons';
import { Chip } from '@/components/ui/Chip';
import { useCategories } from '@/hooks/useReference';
import { formatCount } from '@/lib/format';
import { mentions, needing, whole } from '@/lib/talent/demands';
import { countIn, setting } from '@/lib/talent/search';
import { useParts } from './useParts';
import type { SearchControl } from './useSearchRoute';
import { useSearchTap } from './useSearchTap';

const SKILLS_SHOWN = 8;

interface Props extends SearchControl {
  facets: SearchFacets | undefined;
  /** The facets are still the last search's. */
  stale: boolean;
  gutter: number;
}

/** One line that drills down: the categories, and once one is chosen, its most common skills. */
export const CategoryRail = memo(function CategoryRail(props: Props) {
  const { search, onChange, facets, stale, gutter } = props;
  const { CategorySheet } = useParts();
  const [browsing, setBrowsing] = useState(false);
  const categories = useCategories().data ?? [];
  const skills = (stale ? [] : (facets?.skills ?? []))
    .filter(({ value }) => !mentions(search, 'skills', value))
    .slice(0, SKILLS_SHOWN);
  const tap = useSearchTap(props);
  return (
    <>
      <ScrollView
        key={search.category ? 'skills' : 'categories'}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={{ paddingHorizontal: gutter, gap: 8 }}
      >
        <Chip
          label="Browse"
          spoken="Browse by category"
          icon={LayoutGrid}
          onPress={() => setBrowsing(true)}
        />
        {search.category
          ? skills.map(({ value, count }, place) => (
              <Chip
                once
                key={place}
                label={`+ ${value}`}
                spoken={`Add ${value}, ${formatCount(count)}`}
                count={count}
                {...tap(needing('skills', whole(value)))}
              />
            ))
          : categories
              .filter(({ id }) => countIn(facets?.category, id) !== 0)
              .map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  icon={categoryIcon(id)}
                  count={countIn(facets?.category, id)}
                  {...tap(setting({ category: id }))}
                />
              ))}
      </ScrollView>
      {browsing && (
        <CategorySheet
          value={search.category}
          counts={facets?.category}
          onChange={(category) => onChange(setting({ category }))}
          onClose={() => setBrowsing(false)}
        />
      )}
    </>
  );
});
