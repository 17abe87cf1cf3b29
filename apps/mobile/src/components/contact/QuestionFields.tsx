import { MAX_QUESTIONS, type CastingCall } from '@callboard/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormChoice, FormText } from '@/components/ui/form';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/theme';
import { availabilityQuestion, type AskControl } from './ask-form';

const KINDS = [
  { value: 'yes_no', label: 'Yes or no' },
  { value: 'text', label: 'In their words' },
];

export function QuestionFields({ control, call }: { control: AskControl; call?: CastingCall }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  const typed = useWatch({ control, name: 'questions' }) ?? [];
  const problem = useFormState({ control }).errors.questions;
  const availability = call && availabilityQuestion(call);
  const small = { variant: 'secondary', size: 'sm' } as const;
  return (
    <Field
      label="Questions"
      error={problem?.root?.message ?? problem?.message}
      hint={
        call && !availability
          ? 'A role with working dates offers a ready-made question about availability.'
          : undefined
      }
    >
      {fields.map(({ id }, at) => (
        <View key={id} className="gap-1 pb-1">
          <FormText
            control={control}
            name={`questions.${at}.text`}
            label={`Question ${at + 1}`}
            hideLabel
            multiline
            style={{ minHeight: 48 }}
            placeholder="Your question"
            trailing={
              <IconButton
                icon={X}
                label={`Remove question ${at + 1}`}
                color={colors.muted}
                once
                onPress={() => remove(at)}
              />
            }
          />
          <FormChoice
            control={control}
            name={`questions.${at}.kind`}
            label={`Answer to question ${at + 1}`}
            hideLabel
            options={KINDS}
          />
        </View>
      ))}
      {fields.length < MAX_QUESTIONS && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            {...small}
            label="Add a question"
            icon={Plus}
            once
            onPress={() => append({ text: '', kind: 'yes_no' })}
          />
          {availability && !typed.some(({ text }) => text === availability.text) && (
            <Button
              {...small}
              label="Ask availability"
              icon={CalendarCheck}
              once
              onPress={() => append(availability, { shouldFocus: false })}
            />
          )}
        </View>
      )}
    </Field>
  );
}
