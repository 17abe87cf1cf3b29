import { RADIUS_KM, type City } from '@callboard/contract';
import { isArea, cityNamed, largeCityNames, largestPopulationIn } from '../reference/cities';
import { everydayLanguageNamed } from '../reference/languages';
import type { Draft } from './draft';
import { isFiller, isOrdinary } from './english';
import { isNegated } from './negation';
import { endsWith, phrase, startsWith, type Span } from './sentence';
import { nearestSpelling } from './spelling';

const MAX_NAME_WORDS = 4;
const KM_PER_MILE = 1.609344;
/** The population from which a town is the likelier meaning of a word. */
const PEOPLE = { uncued: 50_000, ordinaryWord: 100_000, overArea: 500_000, overName: 6_000_000 };

const DISTANCE = phrase(
  '(?:(?:(?:with)?in(?: an?)?|up ?to|max|under|<|less than|(?:no|not) (?:more|further) than|radius(?: of)?|\\+|about) )*' +
    '(?<amount>\\d+(?:\\.\\d+)?) (?:(?<miles>mi|miles?)|kms?|kilomet(?:er|re)s?)(?: (?:radius|away|range))?',
);
const NEAR_ME = phrase(
  '(?:near|around|close to|of|from) (?:me|us|here|my location)|near ?by|close by|in (?:my|our) (?:area|city)|' +
    '(?:nearest|closest)(?: first| to me)?',
);
const LOCAL = phrase('locals?|locally');
const SORTS = [
  ['distance', phrase('(?:nearest|closest)(?: first)?')],
  ['recent', phrase('(?:most )?recently active|active recently')],
] as const;

const FIRM_CUE = endsWith(
  '(?:based|located|living|lives?|residing|stay(?:ing|s)?|settled) (?:in|at|near|around|out of)|' +
    'near(?: to)?|nearby|(?:close|closest|nearest|local) to|in (?:and|or) (?:around|near)|location|city|' +
    '(?:kms?|mi|miles?|kilomet(?:er|re)s?|radius|away|hours?|minutes|mins|drive|distance) (?:of|from|around)',
);
const LOOSE_CUE = endsWith(
  '(?:in|from|around|at)(?: (?:the|greater|central|north|south|east|west))?',
);
const FIRM_TAIL = startsWith('based|locals?|area|region|residents?');
const NOT_WHERE = endsWith(
  '(?:trained|training|skilled|fluent|expert|experienced?|interested|good|background|specialis\\w+|' +
    'specializ\\w+|proficient|strong|set|dressed) (?:in|at)',
);
const WHERE_THE_JOB_IS = endsWith(
  '(?:shoots?|shooting|filming|event|wedding|show|auditions?) (?:is )?(?:in|at)',
);

interface Mention extends Span {
  city: City;
  /** Of several places, the most firmly stated is the one searched. */
  firmness: number;
  misspelt?: string;
}

/** The "Ontario" of "London, Ontario", or the "Maharashtra, India" of "Pune, Maharashtra, India". */
function withArea({ sentence }: Draft, name: string, span: Span) {
  const start = span.end + (/^(,|in)$/.test(sentence.keyAt(span.end)) ? 1 : 0);
  for (let end = Math.min(start + MAX_NAME_WORDS, sentence.tokens.length); end > start; end--) {
    if (!sentence.isFreeWord(start) || !sentence.isFreeWord(end - 1)) continue;
    const area = sentence.keys({ start, end });
    // "Portland, OR" but not "Portland or Seattle".
    const isJustAWord =
      isFiller(area) &&
      !(sentence.keyAt(end) === ',' && /^[A-Z]+$/.test(sentence.text({ start, end })));
    const match = isJustAWord ? undefined : cityNamed(name, area);
    if (match) return { ...match, end };
  }
  return undefined;
}

function isPlaceWithoutCue(draft: Draft, span: Span, population: number) {
  const { sentence, vocabulary, trades } = draft;
  const name = sentence.keys(span);
  const standsOut =
    name.includes(' ') && (population >= PEOPLE.overArea || sentence.isCapitalised(span.end - 1));
  if (name.split(' ').every(isOrdinary) && !standsOut) return false;
  if (population < (name.length > 3 ? PEOPLE.uncued : PEOPLE.overArea)) return false;
  if (vocabulary.isSkillWord(name) || trades.has(name) || everydayLanguageNamed(name)) return false;
  const isPartOfName = [span.start - 1, span.end].some((at) => {
    const word = sentence.keyAt(at);
    const isKnown =
      isOrdinary(word) ||
      trades.has(word) ||
      everydayLanguageNamed(word) ||
      vocabulary.beginsSkillWord(word);
    if (!sentence.isFreeWord(at) || isKnown || cityNamed(word)?.isOwnName) return false;
    if (at < span.start) return vocabulary.isNameWord(name) && vocabulary.isNameWord(word);
    const mayBeFirstName = vocabulary.isNameWord(name) || population < PEOPLE.overName;
    return mayBeFirstName && (sentence.isCapitalised(at) || vocabulary.isNameWord(word));
  });
  if (isPartOfName) return false;
  if (!vocabulary.isNameWord(name)) return true;
  // "dancer Paris" may be a person. "Paris dancers" and "dancer, 20-25, Paris" are not.
  const next = sentence.keyAt(span.end);
  return (
    (population >= PEOPLE.overName && sentence.tokens.length > 1) ||
    (trades.has(next) && next.endsWith('s')) ||
    sentence.tokens.length > 3
  );
}

/** "in Ontario" means the province. "in Manchester" does not mean the parish in Jamaica. */
function meansArea(name: string, town: { population: number; isOwnName: boolean }) {
  if (!town.isOwnName) return isArea(name);
  if (town.population >= PEOPLE.overArea || cityNamed(name, name)) return false;
  return largestPopulationIn(name) > town.population;
}

function mentionAt(draft: Draft, name: string, span: Span): Omit<Mention, 'start'> | undefined {
  const { sentence, vocabulary } = draft;
  const before = sentence.before(span);
  const isFirm = FIRM_CUE.test(before) || FIRM_TAIL.test(sentence.after(span));
  const isLoose = LOOSE_CUE.test(before) && !NOT_WHERE.test(before);
  const firmness = isFirm ? 3 : isLoose && !WHERE_THE_JOB_IS.test(before) ? 2 : 1;
  const match = /^\d/.test(name) || isFiller(name) ? undefined : cityNamed(name);
  if (!match) {
    const isUnknown = !isOrdinary(name) && !vocabulary.beginsSkillWord(name) && !name.includes(' ');
    const isLoneName = !isFirm && !isLoose && vocabulary.beginsNameWord(name);
    const mayBeMisspelt = isUnknown && !isLoneName && !isArea(name) && !everydayLanguageNamed(name);
    const spelling = mayBeMisspelt ? nearestSpelling(name, largeCityNames()) : undefined;
    const city = spelling && cityNamed(spelling)?.city;
    return city ? { city, firmness, end: span.end, misspelt: sentence.text(span) } : undefined;
  }
  const placed = withArea(draft, name, span);
  if (placed) return { city: placed.city, firmness: Math.max(firmness, 2), end: placed.end };

  const { city, population, isOwnName } = match;
  const isWord = isOrdinary(name) || vocabulary.isSkillWord(name) || everydayLanguageNamed(name);
  const next = sentence.keyAt(span.end);
  // "in Nice" and "in Reading who sings", but not "in nice clothes".
  const endsPhrase = !sentence.isFreeWord(span.end) || isFiller(next);
  const isWordMeantAsTown =
    isOwnName &&
    !vocabulary.findSkill(name) &&
    !everydayLanguageNamed(name) &&
    (sentence.isCapitalised(span.start) || (endsPhrase && population >= PEOPLE.ordinaryWord));
  const isMeant = isFirm
    ? isOwnName || !isWord
    : isLoose
      ? !isWord || isWordMeantAsTown
      : (isOwnName || !/^[a-z ]{1,5}$/.test(name)) &&
        isPlaceWithoutCue(draft, span, isOwnName ? population : population / 20);
  return isMeant && !meansArea(name, match) ? { city, firmness, end: span.end } : undefined;
}

export function readDistance({ sentence }: Draft) {
  const [distance, ...others] = sentence.find(DISTANCE);
  for (const span of others) sentence.ignore(span);
  if (!distance) return undefined;
  sentence.ignore(distance);
  const km = Number(distance.groups.amount) * (distance.groups.miles ? KM_PER_MILE : 1);
  return { ...distance, km: Math.min(RADIUS_KM.max, Math.max(RADIUS_KM.min, Math.round(km))) };
}

const AROUND_SOMEWHERE = startsWith('of|from|around');

export function readPlace(draft: Draft, distance: ReturnType<typeof readDistance>) {
  const { sentence, params } = draft;
  const mentions: Mention[] = [];
  for (const { start, found } of sentence.lookUp(MAX_NAME_WORDS, (name, span) =>
    mentionAt(draft, name, span),
  )) {
    if (start >= (mentions.at(-1)?.end ?? 0)) mentions.push({ ...found, start });
  }
  const [chosen] = mentions
    .filter((each) => !isNegated(sentence, each))
    .sort((a, b) => b.firmness - a.firmness);
  const radiusKm = distance?.km ?? RADIUS_KM.near;

  if (chosen) {
    const cued = sentence.withCue(
      chosen,
      FIRM_CUE.test(sentence.before(chosen)) ? FIRM_CUE : LOOSE_CUE,
    );
    for (const span of [sentence.withTail(cued, FIRM_TAIL), ...sentence.find(LOCAL)])
      sentence.read(span);
    if (chosen.misspelt) draft.corrections.push({ from: chosen.misspelt, to: chosen.city.name });
    Object.assign(params, chosen.city.geo, { radiusKm });
    draft.place = chosen.city;
  } else {
    const nearMe = [NEAR_ME, LOCAL].flatMap((pattern) => sentence.find(pattern));
    nearMe.forEach(sentence.read);
    const isFromHere = distance && !AROUND_SOMEWHERE.test(sentence.after(distance));
    if (nearMe.length > 0 || isFromHere) draft.nearMeKm = radiusKm;
  }
  if (distance && (chosen || draft.nearMeKm)) sentence.read(distance);
  for (const mention of mentions) sentence.ignore(mention);

  for (const [sort, pattern] of SORTS) {
    for (const span of sentence.find(pattern)) {
      params.sort = sort;
      sentence.read(span);
    }
  }
}
