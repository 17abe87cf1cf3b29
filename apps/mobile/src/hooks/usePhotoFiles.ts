import { useEffect, useState } from 'react';
import { cachedPhoto } from '@/services/photo-cache';

/** Local copies of the photo at `index` and its neighbours, by URL, as they arrive. */
export function usePhotoFiles(photos: { url: string }[], index: number) {
  const [files, setFiles] = useState<Record<string, string | undefined>>({});
  useEffect(() => {
    for (const { url } of photos.slice(Math.max(0, index - 1), index + 2)) {
      cachedPhoto(url).then(
        (file) => file && setFiles((known) => (known[url] ? known : { ...known, [url]: file })),
        () => undefined,
      );
    }
  }, [photos, index]);
  return files;
}
