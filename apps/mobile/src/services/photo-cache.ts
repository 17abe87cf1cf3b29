import { Image } from 'expo-image';

export const clearPhotoCache = () => void Image.clearDiskCache();
