import { MAX_SIDES_MB } from '@callboard/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { controlBox, Field } from '@/components/ui/Field';
import { useBound } from '@/components/ui/form';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { pickSides, uploadSides } from '@/hooks/useRequests';
import { useWrite } from '@/hooks/useWrite';
import { isRefusal } from '@/lib/api-error';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';
import type { AskControl } from './ask-form';

const LIMIT = `Choose a PDF of up to ${MAX_SIDES_MB} MB.`;

/** The upload, kept apart from its field so that the form can wait for it. */
export function useSides(control: AskControl) {
  const [field] = useBound({ control, name: 'sidesPath' });
  const [name, setName] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const upload = useWrite(uploadSides, {
    onSuccess({ path }, picked) {
      if (!path.endsWith('.pdf')) return setRefusal(LIMIT);
      setName(picked.name);
      field.onChange(path);
    },
    onError(error) {
      if (isRefusal(error)) setRefusal(error.fields.file ? LIMIT : error.message);
      return isRefusal(error);
    },
  });
  async function choose() {
    setRefusal(undefined);
    const picked = await pickSides().catch(() => setRefusal('That file could not be opened.'));
    if (!picked) return;
    if ((picked.size ?? 0) > MAX_SIDES_MB * 1024 * 1024) setRefusal(LIMIT);
    else await upload.run(picked);
  }
  return {
    name: field.value ? name : undefined,
    error: refusal ?? field.error,
    uploading: upload.pending,
    choose,
    remove: () => field.onChange(null),
  };
}

export function SidesField({ sides }: { sides: ReturnType<typeof useSides> }) {
  return (
    <Field label="Sides" error={sides.error} hint="Only these artists get them.">
      {sides.name ? (
        <View className={cn(controlBox(sides.error), 'pr-0.5')}>
          <FileText size={18} color={colors.muted} />
          <Text numberOfLines={1} className="flex-1">
            {sides.name}
          </Text>
          <IconButton
            icon={X}
            label="Remove the sides"
            color={colors.muted}
            onPress={sides.remove}
          />
        </View>
      ) : (
        <WriteButton
          label="Attach a PDF"
          icon={Paperclip}
          variant="secondary"
          size="sm"
          className="self-start"
          loading={sides.uploading}
          onPress={sides.choose}
        />
      )}
    </Field>
  );
}
