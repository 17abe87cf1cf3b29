import { GENDERS, type Gender } from '@callboard/contract';
import { stanceOf } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { endsWith, phrase, startsWith, type Span } from '../text/sentence';
import { FEMALE, FEMALE_PART, MALE, MALE_PART, PEOPLE, PRODUCTION } from '../text/words';
import type { Categories, TradeFinding } from './category';
import { at, best, type Choice, type Finding, type Scoped } from './finding';
import { mayBeTheirs, playsParts } from './subject';

export interface GenderFinding extends Finding {
  genders: readonly Gender[];
  kind: 'word' | 'part' | 'pronoun';
  standing: number;
  /** The category of the artist whom it describes: "female photographer". */
  of: string | undefined;
}

const ANY =
  '(?:any|all|either|every|both|open|no specific|mixed|regardless of) (?:[a-z]+ (?:and|or|/) (?:any |all )?|[a-z]+ , )?(?:genders?|sex(?:es)?)|' +
  'gender (?:[:-] |is )?(?:no bar|any|open|neutral|blind|flexible|not (?:important|specific)|doesnt matter|does not matter|immaterial|irrelevant|unspecified)|unisex';
const letter = (key: string) => `${key}(?= [,/:-]| \\d\\d| $| aged?| or)|(?<=\\d\\d |/ )${key}`;
const WORDS: [GenderFinding['kind'], string, readonly Gender[]][] = [
  ['word', ANY, GENDERS],
  [
    'word',
    'non ?binary|nb(?! :)|enby|gender ?(?:queer|fluid|non conforming)|they / them',
    ['non_binary'],
  ],
  [
    'word',
    `${FEMALE}|femme|she / (?:her|they)|(?<!\\d ft \\d |1\\.\\d |1\\.\\d\\d )(?:${letter('f')})`,
    ['female'],
  ],
  [
    'word',
    `(?<!(?:hi|hey|hello|thanks|dear|you|spot|light|camera|makeup) )(?:${MALE})|he / (?:him|they)|(?<!\\.\\d |\\.\\d\\d |\\d\\d\\d |[sl] [,/-] |size )(?:${letter('m')})(?! [,/-] l )`,
    ['male'],
  ],
  ['part', FEMALE_PART, ['female']],
  ['part', MALE_PART, ['male']],
  ['pronoun', 'she|shes|her|herself', ['female']],
  ['pronoun', 'he|hes|his|him|himself', ['male']],
];
const PHRASES = WORDS.map(([kind, source, genders]) => ({
  kind,
  pattern: phrase(source),
  genders,
}));
const OF_A_THING = startsWith(
  `(?:${PRODUCTION}|wear|clothing|fashion|apparel|audience|day|school|college|hostel|empowerment|led|centric|oriented|owned|(?:roles?|parts?|leads?) (?:are|is|have|has)|and the)`,
);
const OWN_AGE = startsWith('(?:early|mid|late|teens|\\d0s)');
const SUBJECT = /^(?:s?hes?)$/;
const ONLY_A_GUARDIAN = endsWith('with|by|accompanying|an?');

function standingOfWord(
  statement: Statement,
  span: Span,
  kind: GenderFinding['kind'],
  isAny: boolean,
) {
  const zone = statement.zones[span.start];
  const after = statement.after(span);
  if (isAny) return zone === 'story' ? STANDING.aside : STANDING.stated;
  if (kind === 'pronoun') {
    if (OWN_AGE.test(after) && (!zone || zone === 'character')) return STANDING.character;
    return zone === 'terms' ||
      statement.label === 'story' ||
      (zone && SUBJECT.test(statement.keys(span)))
      ? STANDING.aside
      : STANDING.passing;
  }
  if (statement.isPossessive(span.end - 1) || OF_A_THING.test(after)) return STANDING.aside;
  const standing = standingOf(statement, span);
  return kind === 'part' &&
    standing === STANDING.passing &&
    !ONLY_A_GUARDIAN.test(statement.before(span))
    ? STANDING.aside
    : standing;
}

export function findGenders(statement: Statement, trades: TradeFinding[]): GenderFinding[] {
  const found: GenderFinding[] = [];
  for (const { kind, pattern, genders } of PHRASES) {
    for (const span of statement.find(pattern)) {
      if (found.some(({ start, end }) => start <= span.start && span.start < end)) continue;
      const stance = kind === 'word' && genders !== GENDERS ? stanceOf(statement, span) : undefined;
      const standing = standingOfWord(statement, span, kind, genders === GENDERS);
      const clause = statement.clauseOf(span);
      const trade = trades.find(
        ({ start, trade }) =>
          trade.isPerson && start >= span.end && start <= span.end + 3 && start < clause.end,
      );
      if (trade && statement.isPossessive(trade.end - 1)) continue;
      const isOpen = stance === 'nice' || stance === 'waived';
      if (stance === 'unwanted' && !statement.isTyped) continue;
      found.push({
        ...at(statement, span),
        genders:
          stance === 'unwanted'
            ? GENDERS.filter((each) => !genders.includes(each))
            : isOpen
              ? GENDERS
              : genders,
        kind,
        standing: isOpen ? Math.min(standing, STANDING.character) : standing,
        of: trade?.trade.category,
      });
    }
  }
  const isAny =
    statement.label === 'gender' && /^(?:any|all|open|both|either|no)/.test(statement.keyAt(0));
  if (isAny)
    found.push({
      ...at(statement, statement.whole),
      genders: GENDERS,
      kind: 'word',
      standing: STANDING.stated,
      of: undefined,
    });
  return found.sort((a, b) => a.start - b.start);
}

const IS_FORMAL = /^(?:fe)?males?$|^[mf]$|binary|gender/;
const OF_PEOPLE = startsWith(
  `(?:${PEOPLE}|only|identifying|presenting|voices?|preferred|\\d.*|aged?)`,
);
const OF_EVERYONE = /\b(?:all|every\w*|both|only)\b/;

/** Stated genders come first, then "actress", then a character's, then pronouns. */
function scoreOf(finding: GenderFinding, decided: Categories) {
  const categories = decided.choices.map(({ value }) => value);
  if (!mayBeTheirs(finding, decided)) return 0;
  const { statement, standing, kind, of } = finding;
  const isActing = playsParts(decided);
  if (
    standing === STANDING.aside ||
    (of &&
      categories.length > 0 &&
      !categories.includes(of) &&
      (!isActing || standing < STANDING.sought) &&
      !statement.isTyped &&
      statement.zones[finding.start] !== 'character')
  )
    return 0;
  const [before, after] = statement.sidesOf(finding);
  if (kind === 'pronoun') {
    if (standing === STANDING.character) return isActing ? 3 : 0;
    const isAsked = /^(?:should|must|needs to|has to|will need)/.test(after);
    if (!SUBJECT.test(statement.keys(finding)) && !categories.includes('actor')) return 0;
    return isActing || isAsked
      ? SUBJECT.test(statement.keys(finding))
        ? isAsked
          ? 2
          : 1.5
        : 1
      : 0;
  }
  if (
    kind === 'part' &&
    of &&
    standing >= STANDING.stated &&
    /^\w+ ?(?:influencer|creator|blogger|vlogger|model|content)/.test(
      statement.keys({ start: finding.start, end: finding.end + 1 }),
    )
  )
    return 5;
  if (kind === 'part')
    return !isActing
      ? 0
      : standing === STANDING.passing
        ? 1.2
        : /^(?:rol+e? )?[,:-]? ?(?:aged? )?\d\d/.test(statement.after(finding))
          ? 2.7
          : 2.5;
  if (standing < STANDING.stated)
    return !isActing && finding.genders !== GENDERS ? 0 : standing === STANDING.character ? 4 : 1.8;
  const isPlain =
    Boolean(of) ||
    OF_PEOPLE.test(after) ||
    statement.label === 'gender' ||
    (/^\d*$/.test(before) && !after) ||
    finding.genders === GENDERS;
  if (
    !isActing &&
    !isPlain &&
    !statement.isTyped &&
    standing < STANDING.sought &&
    !/\bbe\b|\bor\b|\//.test(`${before} ${after}`)
  )
    return 0;
  return isPlain ||
    standing === STANDING.sought ||
    IS_FORMAL.test(statement.keys(finding)) ||
    /\d\d/.test(statement.keys(statement.whole))
    ? 6
    : 4.5;
}

export function decideGenders(
  { own, shared }: Scoped<GenderFinding>,
  categories: Categories,
): Choice<Gender>[] {
  const { mentions } = categories;
  const score = (finding: GenderFinding) => scoreOf(finding, categories);
  let top = best(own, score);
  const topScore = top.length > 0 ? score(top[0]) : 0;
  // "actors and actresses" asks for no gender.
  const [mention] = mentions;
  const listed = mentions.filter(({ statement }) => statement === mention.statement);
  const implied = mention?.trade.gender;
  if (topScore < 5 && listed.some(({ trade }) => trade.gender)) {
    const isMixed = listed.some(
      ({ trade }) => trade.gender !== implied && trade.category === mention.trade.category,
    );
    if (isMixed) return [];
    if (implied) return [{ value: implied, from: mention }];
  }
  if (topScore < 2.5) {
    const ofProject = shared.filter((each) => each.kind === 'word' && score(each) >= 6);
    const isForAll = ofProject.some(
      ({ statement, of }) =>
        of || statement.length <= 3 || OF_EVERYONE.test(statement.keys(statement.whole)),
    );
    if (isForAll) top = ofProject;
  }
  // "Female" outweighs the "boy" of a title, unless they are offered together.
  const formal = top.filter(
    (each) => each.genders === GENDERS || IS_FORMAL.test(each.statement.keys(each)),
  );
  if (formal.length > 0) top = formal;
  const [first] = top;
  if (!first) return [];
  const isListed = (each: GenderFinding) =>
    each.statement === first.statement &&
    each.kind === first.kind &&
    each.standing > STANDING.aside;
  const isJoined = (each: GenderFinding) =>
    each === first ||
    ([first, each].some((one) => /^(?:or|and|\/) /.test(one.statement.after(one))) &&
      Math.abs(each.start - first.start) <= 4);
  const all =
    first.kind === 'word'
      ? [...top, ...own.filter((each) => isListed(each) && isJoined(each))]
      : own.filter((each) => isListed(each) && isJoined(each));
  const genders = GENDERS.filter((gender) => all.some((each) => each.genders.includes(gender)));
  if (genders.includes('female') && genders.includes('male')) return [];
  return genders.map((value) => ({
    value,
    from: all.find((each) => each.genders.includes(value)) ?? first,
  }));
}
