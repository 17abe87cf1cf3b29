/** From the first character to just past the last. */
export type Span = [start: number, end: number];

export const spanOf = ({ index, 0: found }: RegExpExecArray): Span => [index, index + found.length];

/** Invisible marks, and the parts of a keycap emoji around its digit. */
const UNSEEN = /[\p{Cf}\p{Variation_Selector}\p{Me}]/u;
const DIGIT = /\p{Nd}/u;
/** The sets of circled digits that have no compatibility form, each from 1. */
const DINGBAT_ONES = [0x2776, 0x2780, 0x278a];

/** Every script's digits stand in order from zero, sometimes in several sets of ten. */
function valueOf(code: number) {
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}

function plainly(character: string) {
  const code = character.codePointAt(0) ?? 0;
  if (code < 0x80) return character.toLowerCase();
  if (UNSEEN.test(character)) return '';
  if (DIGIT.test(character)) return String(valueOf(code));
  if (character === '⓿') return '0';
  const one = DINGBAT_ONES.find((first) => code >= first && code < first + 9);
  if (one) return String(code - one + 1);
  const compatible = character.normalize('NFKC').toLowerCase();
  return compatible.length === 1 ? compatible : character;
}

/** The text in lower case with ASCII digits and signs, and where each of its units was written. */
export function plainText(written: string) {
  let text = '';
  const origins: number[] = [];
  let origin = 0;
  for (const character of written) {
    const plain = plainly(character);
    text += plain;
    for (let unit = 0; unit < plain.length; unit++) origins.push(origin);
    origin += character.length;
  }
  origins.push(origin);
  return { text, origins };
}

/** Blanks out spans that stand in order, leaving everything else in its place. */
export function without(text: string, spans: Span[]) {
  let result = '';
  for (const [start, end] of spans) {
    result += text.slice(result.length, start) + '\0'.repeat(end - Math.max(start, result.length));
  }
  return result + text.slice(result.length);
}

const CONTEXT_LENGTH = 40;
export const textBefore = (text: string, at: number) =>
  text.slice(Math.max(0, at - CONTEXT_LENGTH), at);
export const textAfter = (text: string, at: number) => text.slice(at, at + CONTEXT_LENGTH);

/** A pattern for any of these space-separated alternatives. */
export const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;
