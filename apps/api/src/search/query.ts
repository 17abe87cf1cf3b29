import {
  EXPERIENCE_LEVELS,
  GENDERS,
  type Correction,
  type Geo,
  type SearchParams,
  type SearchSort,
} from '@callboard/contract';
import { invalid } from '../http/errors';
import { languageCode } from '../reference/languages';
import type { Scope, Vocabulary } from './vocabulary';
import { readSearchText, type SearchText } from '../text/words';

export interface Range {
  min?: number;
  max?: number;
}

/** A checked search. Lists are empty, and the rest undefined, where it has no filter. */
export interface Query {
  q: SearchText;
  skills: SearchText;
  corrections: Correction[];
  category: string[];
  gender: string[];
  exp: string[];
  lang: string[];
  needsAllLanguages: boolean;
  birthYear?: Range;
  heightCm?: Range;
  origin?: Geo;
  radiusKm?: number;
  sort: SearchSort;
  excludedIds: readonly string[];
  /** Only artists who first became visible after this. */
  newSince?: number;
  now: Date;
}

/** What parameters are read against. */
export interface Surroundings {
  vocabulary: Vocabulary;
  categoryIds: readonly string[];
  /** Those already contacted for the call in `notContactedFor`. */
  contactedIds: readonly string[];
  now: Date;
}

export const commaList = (text = '') =>
  text
    .split(',')
    .map((value) => value.trim())
    .filter(Boolean);

const among = (values: readonly string[]) => (value: string) =>
  values.find((each) => each === value) ?? values.find((each) => each === value.toLowerCase());

function readValues(
  field: string,
  values: string[],
  find: (value: string) => string | undefined,
  kind: string,
) {
  const found = values.map((value) => {
    const known = find(value);
    if (known === undefined) throw invalid({ [field]: `“${value}” is not ${kind}.` });
    return known;
  });
  return [...new Set(found)];
}

function readRange(params: SearchParams, name: 'age' | 'height'): Range | undefined {
  const [min, max] = [params[`${name}Min`], params[`${name}Max`]];
  if (min !== undefined && max !== undefined && min > max) {
    throw invalid({ [`${name}Min`]: `The lowest ${name} is above the highest.` });
  }
  return min === undefined && max === undefined ? undefined : { min, max };
}

function readOrigin({ lat, lng, radiusKm, sort }: SearchParams): Geo | undefined {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined) throw invalid({ lng: 'A place needs a longitude as well.' });
  if (lng !== undefined) throw invalid({ lat: 'A place needs a latitude as well.' });
  if (radiusKm !== undefined) throw invalid({ radiusKm: 'Choose a place to search around.' });
  if (sort === 'distance') throw invalid({ sort: 'Choose a place to sort by distance.' });
  return undefined;
}

/** Reads search text with its misspelt words corrected, and notes each correction. */
export function readCorrected(
  text: string,
  correct: (word: string) => string | undefined,
  corrections: Correction[],
): SearchText {
  const { words, phrases } = readSearchText(text);
  const corrected = words.map((from) => {
    const to = correct(from);
    if (to && !corrections.some((made) => made.from === from && made.to === to)) {
      corrections.push({ from, to });
    }
    return to ?? from;
  });
  return { words: corrected, phrases };
}

/** Throws a 422 for parameters that make no search. */
export function readQuery(params: SearchParams, around: Surroundings): Query {
  const { vocabulary, categoryIds, contactedIds, now } = around;
  const corrections: Correction[] = [];
  const readText = (text = '', scope: Scope) =>
    readCorrected(text, (word) => vocabulary.correct(word, scope), corrections);
  const age = readRange(params, 'age');
  const height = readRange(params, 'height');
  const bornAt = (years?: number) => (years === undefined ? years : now.getUTCFullYear() - years);
  const categories = params.category === undefined ? [] : [params.category];
  return {
    category: readValues('category', categories, among(categoryIds), 'a category'),
    gender: readValues('gender', commaList(params.gender), among(GENDERS), 'a gender'),
    exp: readValues('exp', commaList(params.exp), among(EXPERIENCE_LEVELS), 'an experience level'),
    lang: readValues('lang', commaList(params.lang), languageCode, 'a language'),
    needsAllLanguages: params.langMode === 'all',
    birthYear: age && { min: bornAt(age.max), max: bornAt(age.min) },
    // An unknown height is stored as zero.
    heightCm: height && { min: height.min || 1, max: height.max },
    origin: readOrigin(params),
    radiusKm: params.radiusKm,
    sort: params.sort ?? 'relevance',
    q: readText(params.q, 'names and skills'),
    skills: readText(params.skills, 'skills'),
    corrections,
    excludedIds: params.notContactedFor === undefined ? [] : contactedIds,
    now,
  };
}
