import { api } from './api';

interface DeviceFile {
  uri: string;
  name: string;
  type: string;
}

declare global {
  interface FormData {
    /** React Native reads the file at `uri` as it sends the form. */
    append(name: string, file: Blob | DeviceFile): void;
  }
}

export function uploadFile(file: Blob | DeviceFile) {
  const form = new FormData();
  form.append('file', file);
  return api.post('/media', { form });
}
