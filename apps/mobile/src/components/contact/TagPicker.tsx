import { annotationChange, tagName } from '@callboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormText } from '@/components/ui/form';
import { IconButton } from '@/components/ui/IconButton';
import { useTags } from '@/hooks/useAnnotations';

/** `typed` is a tag that has not been made a chip yet. It is saved all the same. */
export const annotationForm = z.object({
  note: annotationChange.shape.note.unwrap(),
  tags: z.array(z.string()),
  typed: z.string().refine((text) => text.trim() === '' || tagName.safeParse(text).success, {
    error: 'Use at most 40 characters.',
  }),
});
export type AnnotationValues = z.infer<typeof annotationForm>;

const same = (a: string) => (b: string) => a.toLowerCase() === b.toLowerCase();

export function tagChanges({ tags, typed }: AnnotationValues, before: string[]) {
  const after = typed.trim() ? [...tags, typed.trim()] : tags;
  return {
    addTags: after.filter((tag) => !before.some(same(tag))),
    removeTags: before.filter((tag) => !after.some(same(tag))),
  };
}

/** The recruiter's tags to tick, and a field for a new one. */
export function TagPicker({
  form,
  before,
}: {
  form: UseFormReturn<AnnotationValues>;
  before: string[];
}) {
  const { control, setValue, trigger } = form;
  const [tags, typed] = useWatch({ control, name: ['tags', 'typed'] });
  const used = (useTags().data?.items ?? []).map(({ value }) => value);
  const known = [...new Set([...before, ...used, ...tags])];
  const choose = (next: string[]) => setValue('tags', next, { shouldDirty: true });
  const text = typed.trim();

  async function addTyped() {
    if (text === '' || !(await trigger('typed'))) return;
    choose([...new Set([...tags, known.find(same(text)) ?? text])]);
    setValue('typed', '');
  }

  return (
    <>
      <FormText
        control={control}
        name="typed"
        label="New tag"
        placeholder="Such as Great comic timing"
        icon={Tag}
        submitBehavior="submit"
        onSubmitEditing={addTyped}
        trailing={text !== '' && <IconButton icon={Plus} label="Add the tag" onPress={addTyped} />}
      />
      {known.length > 0 && (
        <ChipRow>
          {known.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              selected={tags.includes(tag)}
              onPress={() =>
                choose(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag])
              }
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
