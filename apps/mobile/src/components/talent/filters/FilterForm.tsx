import { parseList, type SearchFacets } from '@callboard/contract';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/artist/Section';
import { categoryIcon } from '@/components/ui/category-icons';
import { PickerField } from '@/components/ui/Field';
import { useCategoryName } from '@/hooks/useReference';
import { either, formatFeet, GENDER_LABELS, LEVEL_LABELS } from '@/lib/talent/labels';
import { readAge, readHeight } from '@/lib/talent/typed-numbers';
import { CategorySheet } from '../CategorySheet';
import type { SearchControl } from '../useSearchRoute';
import { DemandFilter } from './DemandFilter';
import { ListFilter, TagFilter } from './FacetFilters';
import { PlaceFilter } from './PlaceFilter';
import { RangeFilter } from './RangeFilter';

const AGE_INPUT = { unit: 'yrs', read: readAge, advice: 'Type an age from 0 to 150.' };
const HEIGHT_INPUT = {
  unit: 'cm',
  read: readHeight,
  advice: 'Type 170 or 5′7″.',
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
} as const;

export function FilterForm({ facets, ...control }: SearchControl & { facets?: SearchFacets }) {
  const { search, onChange } = control;
  const { category } = search;
  const categories = parseList(category);
  const [browsing, setBrowsing] = useState(false);
  const categoryName = useCategoryName();
  return (
    <View className="gap-6">
      <Section title="Category">
        <PickerField
          label="Category"
          hideLabel
          icon={categories.length === 1 ? categoryIcon(categories[0]) : LayoutGrid}
          placeholder="Any category"
          value={either(categories.map(categoryName))}
          onPress={() => setBrowsing(true)}
        />
      </Section>
      <PlaceFilter counts={facets?.near} {...control} />
      <ListFilter
        title="Gender"
        filter="gender"
        labels={GENDER_LABELS}
        counts={facets?.gender}
        {...control}
      />
      <RangeFilter
        name="Age"
        scale={[0, 80]}
        value={[search.ageMin, search.ageMax]}
        format={String}
        input={AGE_INPUT}
        onChange={(ageMin, ageMax) => onChange({ ...search, ageMin, ageMax })}
      />
      <RangeFilter
        name="Height"
        scale={[135, 210]}
        value={[search.heightMin, search.heightMax]}
        format={formatFeet}
        input={HEIGHT_INPUT}
        onChange={(heightMin, heightMax) => onChange({ ...search, heightMin, heightMax })}
      />
      <ListFilter
        title="Experience"
        filter="exp"
        labels={LEVEL_LABELS}
        counts={facets?.exp}
        {...control}
      />
      {(['lang', 'skills', 'credit', 'q'] as const).map((topic) => (
        <DemandFilter key={topic} topic={topic} facets={facets} {...control} />
      ))}
      <TagFilter counts={facets?.tag} {...control} />
      {browsing && (
        <CategorySheet
          value={category}
          counts={facets?.category}
          onChange={(next) => onChange({ ...search, category: next })}
          onClose={() => setBrowsing(false)}
        />
      )}
    </View>
  );
}
