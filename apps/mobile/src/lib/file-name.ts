/** Sixty characters of any script fit in the 255 bytes that a file's name may have. */
const MAX_LENGTH = 60;

/** A title as a file's name, less whatever a file system or a `file:` URL would misread. */
export function fileNameFor(title: string, extension: string) {
  const plain = title.replace(/[\s\\/:*?"<>|%#[\]{}^`.]+/g, ' ').trim();
  return `${[...plain].slice(0, MAX_LENGTH).join('') || 'Callboard'}.${extension}`;
}
