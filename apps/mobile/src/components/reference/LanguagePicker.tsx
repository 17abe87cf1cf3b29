import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { PickerField, type FieldProps } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLanguageName, useLanguages } from '@/hooks/useReference';
import { colors } from '@/theme';

const MAX_SHOWN = 30;

interface Choice {
  /** Language codes. */
  value: string[];
  onChange: (codes: string[]) => void;
}

/** A searchable checklist of languages, for the body of a sheet. */
export function LanguageSearch({ value, onChange }: Choice) {
  const [typed, setTyped] = useState('');
  const languages = useLanguages();
  const nameOf = useLanguageName();
  const text = typed.trim().toLowerCase();
  const toggle = (code: string) => {
    onChange(value.includes(code) ? value.filter((other) => other !== code) : [...value, code]);
    setTyped('');
  };
  const matches = (languages.data ?? []).filter(
    ({ code, name }) => code === text || ` ${name.toLowerCase()}`.includes(` ${text}`),
  );
  return (
    <>
      <TextField
        label="Search languages"
        hideLabel
        placeholder="Type a language"
        icon={Search}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {value.length > 0 && (
        <ChipRow>
          {value.map((code) => (
            <Chip key={code} label={nameOf(code)} onRemove={() => toggle(code)} />
          ))}
        </ChipRow>
      )}
      <QueryState query={languages}>
        {() => (
          <View>
            {matches.slice(0, MAX_SHOWN).map(({ code, name }) => (
              <ListRow
                key={code}
                role="checkbox"
                aria-checked={value.includes(code)}
                label={name}
                trailing={value.includes(code) && <Check size={20} color={colors.accent} />}
                onPress={() => toggle(code)}
              />
            ))}
            {matches.length === 0 && (
              <Text variant="caption">No language matches “{typed.trim()}”.</Text>
            )}
            {matches.length > MAX_SHOWN && <Text variant="caption">Type to find more.</Text>}
          </View>
        )}
      </QueryState>
    </>
  );
}

export function LanguagePicker({ value, onChange, ...field }: FieldProps & Choice) {
  const [open, setOpen] = useState(false);
  const nameOf = useLanguageName();
  const close = () => setOpen(false);
  return (
    <>
      <PickerField
        {...field}
        icon={Languages}
        placeholder="Any language"
        value={value.map(nameOf).join(', ')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        open={open}
        title={field.label}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <LanguageSearch value={value} onChange={onChange} />
      </Sheet>
    </>
  );
}
