import {
  coarsePoint,
  distanceKm,
  parseGroups,
  parseList,
  parsePoints,
  parseWording,
  type Geo,
  type SearchParams,
  type Term,
} from '@callboard/contract';
import type { artists } from '../db/schema';
import * as words from '../text/words';

type Artist = typeof artists.$inferSelect;

interface Recruiter {
  business?: Geo;
  /** Artists' ids by tag. */
  tags?: Record<string, string[]>;
}

const DAY_MS = 86_400_000;

const isAmong = (wanted: string | undefined, held: string[]) =>
  !wanted || parseList(wanted).some((value) => held.includes(value));
const isWithin = (value: number | null, min?: number, max?: number) =>
  (min === undefined && max === undefined) ||
  (value !== null && value >= (min ?? -Infinity) && value <= (max ?? Infinity));
const shared = (ours: string[], theirs: string[]) =>
  new Set(ours.filter((value) => theirs.includes(value))).size;
const distinct = <Item>(items: Item[], keyOf: (item: Item) => unknown) => [
  ...new Map(items.map((item) => [JSON.stringify(keyOf(item)), item])).values(),
];

/** A scan reads the same few texts again for every artist. */
function remembering<Read>(read: (text: string) => Read) {
  const known = new Map<string, Read>();
  return (text = '') => {
    const made = known.get(text) ?? read(text);
    known.set(text, made);
    return made;
  };
}
const wordsOf = remembering(words.wordsOf);
const phraseOf = remembering(words.phraseOf);

function holds({ text, whole }: Term, texts: string[], inFull = false) {
  const held = texts.flatMap(wordsOf);
  if (whole) return texts.map(phraseOf).includes(phraseOf(text));
  return wordsOf(text).every((word) =>
    held.some((each) => (inFull ? each === word : each.startsWith(word))),
  );
}

const termsOf = remembering((text) => {
  const { needs, excludes } = parseWording(text);
  const folded = ({ text, whole }: Term) => [phraseOf(text), whole];
  return {
    needs: distinct(needs, (terms) => terms.map(folded)),
    excludes: distinct(excludes, folded),
  };
});

/** For each need and each exclusion, whether the texts satisfy it. */
function verdicts(text: string | undefined, texts: string[]) {
  const { needs, excludes } = termsOf(text);
  return [
    ...needs.map((terms) => terms.some((term) => holds(term, texts))),
    ...excludes.map((term) => !holds(term, texts)),
  ];
}

function textPoints(text: string | undefined, texts: string[]) {
  const needs = termsOf(text).needs.filter((terms) => terms.some(({ whole }) => !whole));
  const inFull = needs.filter((terms) => terms.some((term) => holds(term, texts, true)));
  const plain = needs.flatMap((terms) => (terms.length === 1 ? terms[0].text : [])).join(' ');
  const isWhole = plain !== '' && holds({ text: plain, whole: true }, texts);
  return 100_000_000 * inFull.length + (isWhole ? 10_000 : 0);
}

const textsOf = (artist: Artist) => ({
  q: [artist.stageName, ...artist.skills],
  skills: artist.skills,
  credit: artist.credits.flatMap(({ title, role }) => [title, role]),
});

const groupsOf = remembering((text) =>
  distinct(parseGroups(text), (codes) => [...new Set(codes)].sort()),
);
const speaks = (artist: Artist, groups?: string) =>
  groupsOf(groups).map((codes) => shared(codes, artist.languages) > 0);

export const wishesMet = (artist: Artist, { prefer, preferLang }: SearchParams) =>
  [...verdicts(prefer, artist.skills), ...speaks(artist, preferLang)].filter(Boolean).length;

const centresOf = ({ lat, lng, near }: SearchParams) => [
  ...(lat === undefined || lng === undefined ? [] : [{ lat, lng }]),
  ...parsePoints(near),
];
const kmTo = (artist: Artist, params: SearchParams) =>
  Math.min(...centresOf(params).map((centre) => distanceKm(centre, coarsePoint(artist, 2))));

/** The filters that an artist fails: one entry for each word or language that is needed. */
export function failures(
  artist: Artist,
  params: SearchParams,
  now: Date,
  { tags }: Recruiter = {},
) {
  const texts = textsOf(artist);
  const spoken = speaks(artist, params.lang);
  const passes = {
    visible: [artist.visible],
    like: [artist.id !== params.like],
    tag: [!params.tag || !!tags?.[params.tag]?.includes(artist.id)],
    category: [isAmong(params.category, artist.categories)],
    gender: [isAmong(params.gender, [artist.gender])],
    exp: [isAmong(params.exp, [artist.experience])],
    lang: params.langMode === 'all' || !params.lang ? spoken : [spoken.includes(true)],
    age: [isWithin(now.getUTCFullYear() - artist.birthYear, params.ageMin, params.ageMax)],
    height: [isWithin(artist.heightCm, params.heightMin, params.heightMax)],
    radiusKm: [params.radiusKm === undefined || kmTo(artist, params) <= params.radiusKm],
    q: verdicts(params.q, texts.q),
    skills: verdicts(params.skills, texts.skills),
    credit: verdicts(params.credit, texts.credit),
  };
  return Object.entries(passes).flatMap(([name, each]) => each.flatMap((ok) => (ok ? [] : name)));
}

function chordKm(origin: Geo, artist: Artist) {
  const point = coarsePoint(artist, 2);
  const [sin, cos] = [Math.sin, Math.cos].map(
    (of) => (angle: number) => of((angle * Math.PI) / 180),
  );
  const haversine =
    sin((point.lat - origin.lat) / 2) ** 2 +
    cos(point.lat) * cos(origin.lat) * sin((point.lng - origin.lng) / 2) ** 2;
  return 2 * 6371 * Math.sqrt(haversine);
}

const likeness = (artist: Artist, liked: Artist) =>
  (artist.categories[0] === liked.categories[0] ? 60 : 0) +
  40 * shared(artist.skills.map(phraseOf), liked.skills.map(phraseOf)) +
  20 * shared(artist.categories, liked.categories) +
  10 * shared(artist.languages, liked.languages) +
  (artist.experience === liked.experience ? 10 : 0);

/**
 * The search rules spelt out one artist at a time, for tests to hold the index against. It neither
 * corrects words nor spaces names otherwise.
 */
export function naiveSearch(
  everyone: Artist[],
  params: SearchParams,
  now: Date,
  recruiter: Recruiter = {},
): string[] {
  const liked = everyone.find(({ id }) => id === params.like);
  const centres = centresOf(params);
  if (centres.length === 0 && recruiter.business) centres.push(recruiter.business);
  const languages = parseGroups(params.lang);

  function relevance(artist: Artist) {
    const endOfDay = new Date(now).setUTCHours(24, 0, 0, 0);
    const idleDays = Math.max(0, endOfDay - Date.parse(artist.lastActiveAt)) / DAY_MS;
    const texts = textsOf(artist);
    const alternatives = (params.langMode === 'all' ? languages : [languages.flat()]).filter(
      (codes) => new Set(codes).size > 1,
    );
    return (
      textPoints(params.q, texts.q) +
      textPoints(params.skills, texts.skills) +
      textPoints(params.credit, texts.credit) +
      100_000 * wishesMet(artist, params) +
      (liked ? likeness(artist, liked) : 0) +
      20 * shared(alternatives.flat(), artist.languages) +
      (parseList(params.category).includes(artist.categories[0]) ? 16 : 0) +
      (artist.reels.length > 0 ? 10 : 0) +
      (artist.portfolio.length > 0 ? 5 : 0) +
      12 / (1 + idleDays / 30) +
      10 / (1 + Math.min(...centres.map((centre) => chordKm(centre, artist))) / 25)
    );
  }

  const keyOf = {
    relevance: (artist: Artist) => -relevance(artist),
    distance: (artist: Artist) => kmTo(artist, params),
    recent: (artist: Artist) => -Date.parse(artist.lastActiveAt),
  }[params.sort ?? 'relevance'];
  return everyone
    .filter((artist) => failures(artist, params, now, recruiter).length === 0)
    .map((artist) => ({ id: artist.id, key: keyOf(artist) }))
    .sort((a, b) => a.key - b.key || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}
