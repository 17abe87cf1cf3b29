import type { Geo } from './common';

/** A word as it was typed, or with `whole` a quoted phrase. `hip-hop` is one term of two words. */
export interface Term {
  text: string;
  whole: boolean;
}

/** What `q`, `skills`, `credit` and `prefer` say. */
export interface Wording {
  /** Each is needed, and any one of its terms meets it. */
  needs: Term[][];
  excludes: Term[];
}

// Chinese and Japanese keyboards type the wide forms of the signs.
const TOKEN = /([|｜])|([-－]?)(?:["“”„«»＂]([^"“”„«»＂]*)["“”„«»＂]|([^\s,，、|｜"“”„«»＂]+))/g;
const QUOTES = /["“”„«»＂]/g;
const BETWEEN_WORDS = /[\s,，、|｜"“”„«»＂－-]+/;

/** `kathak|odissi -"ballet"`: a bar joins alternatives, and a leading minus excludes them. */
export function parseWording(text = ''): Wording {
  const wording: Wording = { needs: [], excludes: [] };
  let last: Term[] | undefined;
  let joins = false;
  for (const [, bar, minus, phrase, word] of text.matchAll(TOKEN)) {
    const term = { text: (phrase ?? word ?? '').trim(), whole: phrase !== undefined };
    if (bar) joins = true;
    if (!term.text.split(BETWEEN_WORDS).some(Boolean)) continue;
    if (minus) last = wording.excludes;
    else if (!joins || !last) wording.needs.push((last = []));
    last.push(term);
    joins = false;
  }
  return wording;
}

/** One term, whatever signs its text holds. */
export const printTerm = ({ text, whole }: Term) =>
  whole
    ? `"${text.replace(QUOTES, ' ').trim()}"`
    : text.split(BETWEEN_WORDS).filter(Boolean).join('-');

export const printWording = ({ needs = [], excludes = [] }: Partial<Wording>) =>
  [
    ...needs.map((terms) => terms.map(printTerm).join('|')),
    ...excludes.map((term) => `-${printTerm(term)}`),
  ]
    .filter(Boolean)
    .join(' ');

const partsOf = (text: string, separator: string) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** `category`, `gender` and `exp`. */
export const parseList = (text = '') => partsOf(text, ',');

/** `lang` and `preferLang`: `hi,ta|te` is Hindi, and either Tamil or Telugu. */
export const parseGroups = (text = '') =>
  parseList(text)
    .map((group) => partsOf(group, '|'))
    .filter((group) => group.length > 0);

export const printGroups = (groups: readonly (readonly string[])[]) =>
  groups
    .map((group) => group.join('|'))
    .filter(Boolean)
    .join(',');

/** `near`: `18.52,73.86|19.99,73.79`. What is not a pair of numbers gives NaN. */
export const parsePoints = (text = ''): Geo[] =>
  partsOf(text, '|').map((point) => {
    const numbers = parseList(point).map(Number);
    return numbers.length === 2 ? { lat: numbers[0], lng: numbers[1] } : { lat: NaN, lng: NaN };
  });

export const printPoints = (points: readonly Geo[]) =>
  points.map(({ lat, lng }) => `${lat},${lng}`).join('|');
