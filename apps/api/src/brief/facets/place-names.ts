import type { City } from '@callboard/contract';
import { cityNamed, isArea, largeCityNames, largestPopulationIn } from '../../reference/cities';
import { everydayLanguageNamed } from '../../reference/languages';
import type { Knowledge } from '../knowledge';
import type { Statement } from '../structure/statement';
import { isFiller, isGlue, isOrdinary } from '../text/english';
import { endsWith, startsWith, type Span } from '../text/sentence';
import { nearestSpelling } from '../text/spelling';

export interface PlaceName extends Span {
  city: City;
  population: number;
  isMisspelt: boolean;
}

const MAX_NAME_WORDS = 4;
/** The population from which a town is the likelier meaning of a word. */
const PEOPLE = { uncued: 50_000, ordinaryWord: 100_000, overArea: 500_000, overName: 6_000_000 };

const CUE = endsWith(
  '(?:in|from|around|at|near|to|of|location|city|outside)(?: (?:the|greater|central|north|south|east|west|downtown|metro))?|(?:location|city|venue|place|shoot) [:-]',
);
const TAIL = startsWith('based|locals?|area|region|residents?|only');
const NOT_WHERE = endsWith(
  '(?:trained|training|skilled|fluent|expert|experienced?|interested|good|background|speciali[sz]\\w+|proficient|strong|dressed) (?:in|at)|(?:role|part|character) of',
);

/** The "Ontario" of "London, Ontario", or the "Maharashtra, India" of "Pune, Maharashtra, India". */
function withArea(statement: Statement, name: string, span: Span) {
  const start = span.end + (/^(,|in)$/.test(statement.keyAt(span.end)) ? 1 : 0);
  for (let end = Math.min(start + MAX_NAME_WORDS, statement.length); end > start; end--) {
    if (!statement.isFreeWord(start) || !statement.isFreeWord(end - 1)) continue;
    const area = statement.keys({ start, end });
    // "Portland, OR" but not "Portland or Seattle".
    const isJustAWord =
      isFiller(area) &&
      !(statement.endsClause(end) && /^[A-Z]+$/.test(statement.text({ start, end })));
    const match = isJustAWord ? undefined : cityNamed(name, area);
    if (match) return { ...match, end };
  }
  return undefined;
}

function isPlaceWithoutCue(
  statement: Statement,
  span: Span,
  population: number,
  { vocabulary, trades }: Knowledge,
) {
  const name = statement.keys(span);
  const standsOut =
    name.includes(' ') && (population >= PEOPLE.overArea || statement.isCapitalised(span.end - 1));
  if (name.split(' ').every(isOrdinary) && !standsOut) return false;
  if (population < (name.length > 3 ? PEOPLE.uncued : PEOPLE.overArea)) return false;
  if (vocabulary.findSkill(name) || trades.has(name) || everydayLanguageNamed(name)) return false;
  const isPartOfName = [span.start - 1, span.end].some((at) => {
    const word = statement.keyAt(at);
    const isKnown =
      isOrdinary(word) ||
      trades.has(word) ||
      everydayLanguageNamed(word) ||
      vocabulary.beginsSkillWord(word);
    if (!statement.isFreeWord(at) || isKnown || /^\d/.test(word) || cityNamed(word)?.isOwnName)
      return false;
    if (at < span.start) return vocabulary.isNameWord(name) && vocabulary.isNameWord(word);
    const mayBeFirstName = vocabulary.isNameWord(name) || population < PEOPLE.overName;
    return mayBeFirstName && (statement.isCapitalised(at) || vocabulary.isNameWord(word));
  });
  if (isPartOfName) return false;
  if (!vocabulary.isNameWord(name)) return true;
  // "dancer Paris" may be a person. "Paris dancers" and "dancer, 20-25, Paris" are not.
  const next = statement.keyAt(span.end);
  return (
    (population >= PEOPLE.overName && statement.length > 1) ||
    (trades.has(next) && next.endsWith('s')) ||
    statement.length > 3 ||
    !statement.isTyped
  );
}

/** "in Ontario" means the province. "in Manchester" does not mean the parish in Jamaica. */
function meansArea(name: string, town: { population: number; isOwnName: boolean }) {
  if (!isArea(name)) return false;
  if (!town.isOwnName) return true;
  return (
    town.population < PEOPLE.overArea &&
    !cityNamed(name, name) &&
    largestPopulationIn(name) > town.population
  );
}

function misspeltAt(
  statement: Statement,
  name: string,
  isCued: boolean,
  { vocabulary }: Knowledge,
) {
  if (
    !(statement.isTyped || TAIL.test(statement.keys(statement.whole).split(`${name} `)[1] ?? '')) ||
    name.includes(' ') ||
    isOrdinary(name) ||
    /(?:ian|ean|ese|ish|can)$/.test(name)
  )
    return undefined;
  const isKnown =
    vocabulary.beginsSkillWord(name) ||
    (!isCued && vocabulary.beginsNameWord(name)) ||
    isArea(name) ||
    everydayLanguageNamed(name);
  const spelling = isKnown ? undefined : nearestSpelling(name, largeCityNames());
  return spelling ? cityNamed(spelling) : undefined;
}

function placeAt(
  statement: Statement,
  name: string,
  span: Span,
  knowledge: Knowledge,
): Omit<PlaceName, 'start'> | undefined {
  if (/\d/.test(name) || isFiller(name) || /^(?:an?|and|or|in|at|to|for|with|is) /.test(name))
    return undefined;
  // Most of a notice is everyday words in lower case, which are not worth looking up.
  const isProse =
    !statement.isTyped &&
    !statement.startsUpperCase(span.start) &&
    isOrdinary(statement.keyAt(span.start)) &&
    !/^(?:new|san|cape|long|ho)$/.test(statement.keyAt(span.start));
  if (isProse || isGlue(statement.keyAt(span.end - 1))) return undefined;
  const match = cityNamed(name);
  if (!match && name.includes(' ')) return undefined;
  const before = statement.before(span);
  const hasTail = TAIL.test(statement.after(span));
  const isLabelled = statement.label === 'place' || statement.label === 'home';
  const isListed =
    /^(?:or|and|\/)$/.test(statement.keyAt(span.start - 1)) &&
    cityNamed(statement.keyAt(span.start - 2))?.isOwnName;
  const isCued = isListed || (CUE.test(before) && !NOT_WHERE.test(before)) || hasTail || isLabelled;
  if (!match) {
    const meant = misspeltAt(statement, name, isCued, knowledge);
    return meant && { ...meant, end: span.end, isMisspelt: true };
  }
  const isWord =
    name.split(' ').every(isOrdinary) ||
    knowledge.vocabulary.findSkill(name) ||
    everydayLanguageNamed(name);
  const placed =
    (!isWord || statement.startsUpperCase(span.start)) && match.isOwnName
      ? withArea(statement, name, span)
      : undefined;
  if (placed) return { ...placed, isMisspelt: false };

  const { population, isOwnName } = match;
  // "in Nice" and "in Reading who sings", but not "in nice clothes".
  const endsPhrase =
    !statement.isFreeWord(span.end) || isFiller(statement.keyAt(span.end)) || hasTail;
  const isWordMeantAsTown =
    isOwnName &&
    !knowledge.vocabulary.findSkill(name) &&
    !everydayLanguageNamed(name) &&
    (statement.isCapitalised(span.start)
      ? population >= PEOPLE.uncued &&
        (endsPhrase || !statement.isCapitalised(span.end)) &&
        span.start + Number(hasTail && population >= PEOPLE.ordinaryWord) > 0
      : endsPhrase && population >= PEOPLE.ordinaryWord);
  const isMeant = isCued
    ? (!isWord && (isOwnName || name.length > 4)) || isWordMeantAsTown
    : (isOwnName || !/^[a-z ]{1,5}$/.test(name)) &&
      isPlaceWithoutCue(statement, span, isOwnName ? population : population / 20, knowledge);
  return isMeant && !meansArea(name, match)
    ? { ...match, end: span.end, isMisspelt: false }
    : undefined;
}

/** The towns that a sentence names, whatever it says of them. */
export function placeNames(statement: Statement, knowledge: Knowledge): PlaceName[] {
  const names: PlaceName[] = [];
  for (const { start, found } of statement.lookUp(MAX_NAME_WORDS, (name, span) =>
    placeAt(statement, name, span, knowledge),
  )) {
    if (start >= (names.at(-1)?.end ?? 0)) names.push({ ...found, start });
  }
  return names;
}
