import type { RoleInput } from '@callboard/contract';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useBound } from '@/components/ui/form';
import { TextField } from '@/components/ui/TextField';
import { useSkillNames } from '@/hooks/useBreakdown';

interface Props {
  control: Control<RoleInput>;
  name: 'skills' | 'niceSkills';
  label: string;
}

const skillsIn = (text: string) =>
  text
    .split(/[,;、]/)
    .map((skill) => skill.trim())
    .filter(Boolean);

/** Skills between commas. The one being typed is completed from those that artists list. */
export function SkillsField({ control, name, label }: Props) {
  const [{ value, onChange, error }, focus] = useBound({ control, name });
  const skills = Array.isArray(value) ? value : [];
  const [typed, setTyped] = useState('');
  const isTyping = skillsIn(typed).join() === skills.join();
  const unfinished = isTyping ? (typed.split(/[,;、]/).at(-1) ?? '') : '';
  const offered = useSkillNames(unfinished).filter(({ value }) => !skills.includes(value));

  function type(text: string) {
    setTyped(text);
    onChange(skillsIn(text));
  }

  return (
    <View>
      <TextField
        {...focus}
        label={label}
        placeholder="With commas between"
        autoCorrect={false}
        value={isTyping ? typed : skills.join(', ')}
        error={error}
        onChangeText={type}
      />
      {offered.length > 0 && (
        <ChipRow>
          {offered.map(({ value, count }) => (
            <Chip
              key={value}
              label={value}
              count={count}
              onPress={() => type(`${[...skills.slice(0, -1), value].join(', ')}, `)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
