import { fold } from '../text/words';

const SHORT_FORMS: Record<string, string> = { st: 'saint', ft: 'fort', mt: 'mount' };

/** The form in which names of places and languages are compared: "St. John’s" is "saint johns". */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\b(st|ft|mt)(?= )/g, (short) => SHORT_FORMS[short]);
