import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { uploadFile } from './upload';

const PDF = 'application/pdf';

export async function pickSides() {
  const { assets } = await getDocumentAsync({ type: PDF, base64: false });
  return assets?.[0];
}

export const uploadSides = ({ file, uri }: DocumentPickerAsset) =>
  uploadFile(file ?? { uri, name: 'sides.pdf', type: PDF });
