import { CALL_GENDERS, CALL_MODES, type RoleInput } from '@callboard/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Shapes from 'lucide-react-native/icons/shapes';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { CityPicker } from '@/components/reference/CityPicker';
import { LanguagePicker } from '@/components/reference/LanguagePicker';
import { FormChoice, FormDate, FormNumber, FormSelect, FormText } from '@/components/ui/form';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useCategories } from '@/hooks/useReference';
import { CALL_GENDER_LABELS, MODE_LABELS } from './call-text';
import { SkillsField } from './SkillsField';
import { WorkingDates } from './WorkingDates';

const GENDERS = CALL_GENDERS.map((value) => ({ value, label: CALL_GENDER_LABELS[value] }));
const MODES = CALL_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));
const LANGUAGE_CHOICES = [
  { value: 'any', label: 'Any of them' },
  { value: 'all', label: 'All of them' },
];

function Section({ title }: { title: string }) {
  return (
    <Text variant="heading" className="mt-4">
      {title}
    </Text>
  );
}

export function CallFields({ form: { control } }: { form: UseFormReturn<RoleInput> }) {
  const categories = useCategories();
  const languages = useController({ control, name: 'languages' });
  const listed = useController({ control, name: 'listed' });
  const city = useController({ control, name: 'city' });
  const geo = useController({ control, name: 'geo' });
  return (
    <>
      <FormText control={control} name="title" label="Title" placeholder="Meera, the lead" />
      <FormSelect
        control={control}
        name="categoryId"
        label="Category"
        placeholder="Choose a category"
        icon={Shapes}
        hint={categories.error?.message}
        options={(categories.data ?? []).map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormText
        control={control}
        name="description"
        label="Role description"
        multiline
        limit={3000}
      />

      <Section title="Who you want" />
      <FormChoice control={control} name="gender" label="Gender" options={GENDERS} />
      <View className="flex-row gap-3">
        <FormNumber control={control} name="ageMin" label="Minimum age" className="flex-1" />
        <FormNumber control={control} name="ageMax" label="Maximum age" className="flex-1" />
      </View>
      <View className="flex-row gap-3">
        <FormNumber
          control={control}
          name="heightMin"
          label="Shortest (cm)"
          placeholder="Any"
          className="flex-1"
        />
        <FormNumber
          control={control}
          name="heightMax"
          label="Tallest (cm)"
          placeholder="Any"
          className="flex-1"
        />
      </View>
      <LanguagePicker
        label="Languages"
        value={languages.field.value ?? []}
        error={languages.fieldState.error?.message}
        onChange={languages.field.onChange}
      />
      {(languages.field.value?.length ?? 0) > 1 && (
        <FormChoice
          control={control}
          name="langMode"
          label="They must speak"
          options={LANGUAGE_CHOICES}
        />
      )}
      <SkillsField control={control} name="skills" label="Skills needed" />
      <SkillsField control={control} name="niceSkills" label="Nice to have" />

      <Section title="The job" />
      <FormChoice control={control} name="mode" label="Mode" options={MODES} />
      <CityPicker
        label="Location"
        value={city.field.value}
        error={(geo.fieldState.error ?? city.fieldState.error)?.message}
        onChange={(place) => {
          city.field.onChange(place.city);
          geo.field.onChange(place.geo);
        }}
      />
      <FormText control={control} name="payNote" label="Pay note (optional)" icon={Banknote} />
      <WorkingDates control={control} />
      <FormDate
        control={control}
        name="deadline"
        label="Application deadline"
        hint="The call closes when that day ends at its location."
      />
      <FormNumber control={control} name="openings" label="Number of openings" />
      <SwitchRow
        label="Invite only"
        detail="Artists can’t find the call. Only those you invite see it."
        value={listed.field.value === false}
        onChange={(only) => listed.field.onChange(!only)}
      />
    </>
  );
}
