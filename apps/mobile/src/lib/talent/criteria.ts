import { parseList, parseWording, RADIUS_KM, type Evidence, type Term } from '@callboard/contract';
import { demandsOf, FORCES, keyOf, replacing, type Force, type Topic } from './demands';
import { either, formatFeet, formatRange, GENDER_LABELS, LEVEL_LABELS } from './labels';
import { placesOf } from './places';
import { ANYWHERE, originName, setting, type Search } from './search';

type Change = (latest: Search) => Search;

/** One thing that a search asks for, as its chip shows it. */
export interface Criterion {
  label: string;
  /** What it asks for, each in a form that stays the same when a must turns into a wish. */
  parts: string[];
  force: Force;
  remove: Change;
  /** Turns a must into a wish and back, where the filter can be one. */
  turn?: Change;
}

export interface Naming {
  category: (id: string) => string;
  language: (code: string) => string;
  /** The artist whom `like` names. */
  liked?: string;
  /** The radius that a place gets back when it turns into a must. */
  radiusKm?: number;
}

const NAMES_SHOWN = 3;
const FRAMES: Record<Topic, (names: string) => string> = {
  q: (names) => `“${names}”`,
  skills: (names) => names,
  lang: (names) => names,
  credit: (names) => `Worked on ${names}`,
};

export const termName = ({ text, whole }: Term) =>
  (whole ? text : text.replaceAll('-', ' ')).replace(/^./, (first) => first.toUpperCase());

function demanded(search: Search, topic: Topic, nameOf: (term: Term) => string): Criterion[] {
  const forces: Force[] = FORCES[topic];
  return demandsOf(search, topic).map((demand) => {
    const { terms, force } = demand;
    const unnamed = terms.length - NAMES_SHOWN;
    const names = terms.slice(0, NAMES_SHOWN).map(nameOf);
    return {
      label: FRAMES[topic](either(unnamed > 0 ? [...names, `${unnamed} more`] : names)),
      parts: terms.map((term) => `${topic} ${keyOf({ terms: [term] })}`),
      force,
      remove: replacing(topic, demand),
      turn:
        force !== 'not' && forces.includes('nice')
          ? replacing(topic, demand, { terms, force: force === 'must' ? 'nice' : 'must' })
          : undefined,
    };
  });
}

function placed(search: Search, radiusKm: number = RADIUS_KM.near): Criterion[] {
  const names = placesOf(search).map((place) => (place.from ? 'me' : originName(place)));
  if (names.length === 0) return [];
  const km = search.radiusKm;
  return [
    {
      label: km ? `Within ${km} km of ${either(names)}` : `Near ${either(names)}`,
      parts: names.map((name) => `place ${name.toLowerCase()}`),
      force: km ? 'must' : 'nice',
      remove: setting(ANYWHERE),
      turn: setting({ radiusKm: km ? undefined : radiusKm }),
    },
  ];
}

export function criteriaOf(search: Search, naming: Naming): Criterion[] {
  const { like, tag, ageMin, ageMax, heightMin, heightMax } = search;
  const one = (label: string | undefined, parts: string[], without: Search): Criterion[] =>
    label ? [{ label, parts, force: 'must', remove: setting(without) }] : [];
  const listed = (key: 'category' | 'gender' | 'exp', nameOf: (value: string) => string) => {
    const values = [...new Set(parseList(search[key]))];
    const parts = values.map((value) => `${key} ${value}`);
    return one(either(values.map(nameOf)), parts, { [key]: undefined });
  };
  const labelIn = (labels: Record<string, string>) => (value: string) => labels[value];
  const age = formatRange(ageMin, ageMax);
  const cm = formatRange(heightMin, heightMax);
  return [
    ...one(like && `Like ${naming.liked ?? 'a chosen artist'}`, ['like'], { like: undefined }),
    ...demanded(search, 'q', termName),
    ...listed('category', naming.category),
    ...listed('gender', labelIn(GENDER_LABELS)),
    ...one(age && `Age ${age}`, [`age ${ageMin ?? ''}-${ageMax ?? ''}`], {
      ageMin: undefined,
      ageMax: undefined,
    }),
    ...demanded(search, 'skills', termName),
    ...demanded(search, 'lang', ({ text }) => naming.language(text)),
    ...one(
      cm && `${cm} cm (${formatRange(heightMin, heightMax, formatFeet)})`,
      [`height ${heightMin ?? ''}-${heightMax ?? ''}`],
      { heightMin: undefined, heightMax: undefined },
    ),
    ...listed('exp', labelIn(LEVEL_LABELS)),
    ...demanded(search, 'credit', termName),
    ...one(tag && `Tagged ${tag}`, ['tag'], { tag: undefined }),
    ...placed(search, naming.radiusKm),
  ];
}

/** A criterion in words alone, where no chip can show its force. */
export const describe = ({ label, force }: Criterion) =>
  ({ must: label, nice: `${label} (nice)`, not: `Not: ${label}` })[force];

const WISH_TOPICS: Partial<Record<Evidence['field'], Topic>> = {
  prefer: 'skills',
  preferLang: 'lang',
};

function partsOf({ field, value }: Evidence) {
  const topic = WISH_TOPICS[field] ?? field;
  const { needs, excludes } = parseWording(value);
  const values = topic in FORCES ? [...needs.flat(), ...excludes].map(({ text }) => text) : [value];
  return values.map((each) => `${topic} ${each.toLowerCase()}`);
}

/** The words of a brief that a criterion was read from, or nothing for one that was added since. */
export function wordsBehind({ parts }: Criterion, evidence: Evidence[]) {
  const behind = evidence.filter((each) => partsOf(each).some((part) => parts.includes(part)));
  return [...new Set(behind.map(({ words }) => words.replace(/\s+/g, ' ')))].join(' … ');
}
