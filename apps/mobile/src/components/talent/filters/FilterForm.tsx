import type { SearchFacets } from '@callboard/contract';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/artist/Section';
import { categoryIcon } from '@/components/ui/category-icons';
import { PickerField } from '@/components/ui/Field';
import { useCategoryName } from '@/hooks/useReference';
import { formatFeet, GENDER_LABELS, LEVEL_LABELS } from '@/lib/talent/labels';
import { readAge, readHeight } from '@/lib/talent/typed-numbers';
import { CategorySheet } from '../CategorySheet';
import type { SearchControl } from '../useSearchRoute';
import { LanguageFilter, ListFilter, SkillFilter } from './FacetFilters';
import { PlaceFilter } from './PlaceFilter';
import { RangeFilter } from './RangeFilter';

const AGE_INPUT = { unit: 'yrs', read: readAge, advice: 'Type an age in years.' };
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
  const [browsing, setBrowsing] = useState(false);
  const categoryName = useCategoryName();
  return (
    <View className="gap-6">
      <Section title="Category">
        <PickerField
          label="Category"
          hideLabel
          icon={category ? categoryIcon(category) : LayoutGrid}
          placeholder="Any category"
          value={category && categoryName(category)}
          onPress={() => setBrowsing(true)}
        />
      </Section>
      <PlaceFilter {...control} />
      <ListFilter
        title="Gender"
        filter="gender"
        labels={GENDER_LABELS}
        counts={facets?.gender}
        {...control}
      />
      <RangeFilter
        name="Age"
        scale={[10, 80]}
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
      <LanguageFilter counts={facets?.lang} {...control} />
      <SkillFilter counts={facets?.skills} {...control} />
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
