import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Logo } from '@/components/ui/Headshot';
import { Notice } from '@/components/ui/Notice';
import { WriteButton } from '@/components/ui/WriteButton';
import { pickLogo, uploadLogo } from '@/hooks/useAccount';
import { useWrite } from '@/hooks/useWrite';
import { isRefusal } from '@/lib/api-error';
import { colors } from '@/theme';

/** The logo's upload, kept apart from its field so that the form can wait for it. */
export function useLogo(savedUrl: string | null, onChange: (path: string | null) => void) {
  const [url, setUrl] = useState(savedUrl);
  const [denied, setDenied] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const upload = useWrite(uploadLogo, {
    onSuccess: (stored) => {
      setUrl(stored.url);
      onChange(stored.path);
    },
    onError: (error) => {
      const refused = isRefusal(error);
      if (refused) setRefusal(error.message);
      return refused;
    },
  });
  async function choose() {
    setRefusal(undefined);
    try {
      const picked = await pickLogo();
      setDenied(picked === 'denied');
      if (picked && picked !== 'denied') await upload.run(picked);
    } catch {
      setRefusal('That file could not be read as a picture. Choose a JPEG or PNG.');
    }
  }
  function remove() {
    setUrl(null);
    onChange(null);
  }
  return { url, denied, refusal, uploading: upload.pending, choose, remove };
}

export function LogoField({ logo, error }: { logo: ReturnType<typeof useLogo>; error?: string }) {
  return (
    <Field label="Logo (optional)" error={logo.refusal ?? error}>
      <View className="flex-row flex-wrap items-center gap-3">
        <Logo testID="logo" name="" url={logo.url} size={64}>
          {!logo.url && <ImagePlus size={24} color={colors.muted} />}
        </Logo>
        <WriteButton
          label={logo.url ? 'Change logo' : 'Choose logo'}
          variant="secondary"
          size="sm"
          loading={logo.uploading}
          onPress={logo.choose}
        />
        {logo.url && (
          <Button
            label="Remove"
            spoken="Remove logo"
            variant="ghost"
            size="sm"
            onPress={logo.remove}
          />
        )}
      </View>
      {logo.denied && (
        <Notice
          message="Callboard can’t see your photos, so no logo was set."
          action={
            <Button
              label="Allow"
              spoken="Allow photos in Settings"
              variant="ghost"
              size="sm"
              onPress={() => Linking.openSettings()}
            />
          }
        />
      )}
    </Field>
  );
}
