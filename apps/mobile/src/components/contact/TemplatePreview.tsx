import { fillTemplate } from '@callboard/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Recipient } from '@/stores/contact';

export const TEMPLATE_HINT = '{name} and {role} are filled in for each artist';

interface Props {
  template: string;
  artists: Recipient[];
  role: string | undefined;
}

/** A message to many artists, as the first of them will read it. */
export function TemplatePreview({ template, artists, role }: Props) {
  if (artists.length < 2 || template.trim() === '') return null;
  const name = artists[0].stageName;
  return (
    <View className="gap-1 rounded-xl bg-black/40 p-3.5">
      <Text variant="eyebrow" numberOfLines={1}>
        Preview for {name}
      </Text>
      <Text>{fillTemplate(template.trim(), { name, role })}</Text>
    </View>
  );
}
