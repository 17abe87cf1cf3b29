import * as ImagePicker from 'expo-image-picker';
import { api } from './api';

declare global {
  interface FormData {
    /** React Native reads the file at `uri` as it sends the form. */
    append(name: string, file: Blob | { uri: string; name: string; type: string }): void;
  }
}

export async function pickLogo() {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.85,
    // Has iOS hand over JPEG in place of HEIC, which is slow for the API to read.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

export function uploadLogo({ file, uri, fileName, mimeType }: ImagePicker.ImagePickerAsset) {
  const form = new FormData();
  form.append(
    'file',
    file ?? { uri, name: fileName ?? 'logo.jpg', type: mimeType ?? 'image/jpeg' },
  );
  return api.post('/media', { form });
}
