import * as ImagePicker from 'expo-image-picker';
import { uploadFile } from './upload';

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

export const uploadLogo = ({ file, uri, fileName, mimeType }: ImagePicker.ImagePickerAsset) =>
  uploadFile(file ?? { uri, name: fileName ?? 'logo.jpg', type: mimeType ?? 'image/jpeg' });
