import type { PhotoProps } from './Photo';

/** expo-image would add the picture only in a later render, and draw twice more as it loads. */
export function Photo({
  url,
  fit = 'cover',
  position = fit === 'cover' ? 'top' : 'center',
  onError,
}: PhotoProps) {
  return (
    <img
      // A reused element would show the last face until the next had loaded.
      key={url}
      src={url}
      alt=""
      decoding="async"
      draggable={false}
      onError={onError}
      className={`absolute inset-0 h-full w-full ${fit === 'cover' ? 'object-cover' : 'object-contain'} ${position === 'top' ? 'object-top' : ''}`}
    />
  );
}
