import { MAX_SEARCH_TEXT, type FacetCounts } from '@callboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/artist/Section';
import { LanguageSearch } from '@/components/reference/LanguagePicker';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useLanguageName } from '@/hooks/useReference';
import {
  countIn,
  hasSkill,
  listOf,
  toggleInList,
  withoutSkill,
  withSkill,
} from '@/lib/talent/search';
import type { SearchControl } from '../useSearchRoute';

const COMMONEST = 8;
const LANGUAGE_MODES = [
  { value: 'any', label: 'Any of these' },
  { value: 'all', label: 'All of these' },
] as const;

type Props = SearchControl & { counts: FacetCounts | undefined };

const commonest = (counts: FacetCounts = []) =>
  counts.slice(0, COMMONEST).map(({ value }) => value);

interface ListProps extends Props {
  filter: 'gender' | 'exp' | 'lang';
  labels: Record<string, string>;
}

function ListChips({ filter, labels, counts, search, onChange }: ListProps) {
  return Object.entries(labels).map(([value, label]) => (
    <Chip
      key={value}
      label={label}
      count={countIn(counts, value)}
      selected={listOf(search[filter]).includes(value)}
      onPress={() => onChange({ ...search, [filter]: toggleInList(search[filter], value) })}
    />
  ));
}

export function ListFilter({ title, ...list }: ListProps & { title: string }) {
  return (
    <Section title={title}>
      <View className="-my-1">
        <ChipRow>
          <ListChips {...list} />
        </ChipRow>
      </View>
    </Section>
  );
}

export function LanguageFilter({ counts, search, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  const nameOf = useLanguageName();
  const chosen = listOf(search.lang);
  const labels = Object.fromEntries(
    [...commonest(counts), ...chosen].map((code) => [code, nameOf(code)]),
  );
  const close = () => setChoosing(false);
  return (
    <Section title="Languages">
      <View className="-my-1">
        <ChipRow>
          <ListChips filter="lang" {...{ labels, counts, search, onChange }} />
          <Chip
            label="More"
            spoken="More languages"
            icon={Plus}
            onPress={() => setChoosing(true)}
          />
        </ChipRow>
      </View>
      {chosen.length > 1 && (
        <ChoiceField
          label="Must speak"
          options={LANGUAGE_MODES}
          value={search.langMode ?? 'any'}
          onChange={(langMode) => onChange({ ...search, langMode })}
        />
      )}
      <Sheet
        tall
        open={choosing}
        title="Languages"
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <LanguageSearch
          value={chosen}
          onChange={(codes) => onChange({ ...search, lang: codes.join() })}
        />
      </Sheet>
    </Section>
  );
}

export function SkillFilter({ counts, search, onChange }: Props) {
  const { skills } = search;
  const setSkills = (next: string) => onChange({ ...search, skills: next });
  // A sheet's children are drawn a render late on phones, which would move a controlled cursor.
  const [text, setText] = useState({ typed: skills, given: skills });
  if (text.given !== skills) setText({ typed: skills, given: skills });
  return (
    <Section title="Skills">
      <TextField
        label="Skills"
        hideLabel
        placeholder="Such as kathak, stage combat"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_SEARCH_TEXT}
        value={text.typed ?? ''}
        onChangeText={(typed) => {
          setText({ ...text, typed });
          setSkills(typed);
        }}
      />
      <View className="-my-1">
        <ChipRow>
          {commonest(counts).map((skill) => (
            <Chip
              key={skill}
              label={skill}
              count={countIn(counts, skill)}
              selected={hasSkill(skills, skill)}
              onPress={() =>
                setSkills((hasSkill(skills, skill) ? withoutSkill : withSkill)(skills, skill))
              }
            />
          ))}
        </ChipRow>
      </View>
    </Section>
  );
}
