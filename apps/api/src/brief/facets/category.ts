import { isWanted } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { isOrdinary } from '../text/english';
import { endsWith, holds, oneOf, phrase, startsWith, type Span } from '../text/sentence';
import { BILLING, GENDERED, PRODUCTION } from '../text/words';
import { at, best, type Choice, type Finding, type Scoped } from './finding';
import { INSTRUMENTS, MAX_TRADE_WORDS, type Trade, type Trades } from './trades';

export interface TradeFinding extends Finding {
  trade: Trade;
  standing: number;
  /** Said as something that the artist can do: "must be a strong singer", "Tenor". */
  isAbility: boolean;
}

/** Signs that a part is to be acted, voiced or played, though nobody says "actor". */
export interface PartFinding extends Finding {
  category: 'actor' | 'voice-artist' | 'musician';
  isSure: boolean;
}

const SEEKS_SOMEONE = startsWith(
  '(?:[^ ,]+ ){0,3}?(?:(?:is |are |am )?(?:looking|searching) for|seeks?|(?:is |are )?(?:seeking|hiring|auditioning)|(?:needs?|requires?|wants?) (?!to)\\S+)',
);
const SOMEBODY_ELSES = endsWith(
  '(?:with|our|my|your|their|same|other|fellow|former|retired|ex|failed|famous|well known|popular|award winning|leading|top|renowned|acclaimed|national award)(?: [^ ,]+)?(?: and)?',
);
const THE_ONE = endsWith('the(?: [^ ,]+(?: and)?)?');
const MUST_FOLLOWS = startsWith(
  '(?:must|should|needs? to|will need|ha(?:s|ve) to|only|please|pls)',
);
const ONLY_A_LOOK = startsWith(
  'types?|looks?(?! \\d)|looking(?! for)|vibes?|material|role|character|timing|relief|books?|con|s',
);
const JOINS = oneOf('|/|,|or|and|cum|\\+|, (?:or|and)|and / or|(?:, )?(?:or|and) an?');
const CRAFT_IS_SOUGHT = startsWith(
  '(?:artists?|talents?|performers?|needed|wanted|required|auditions?|casting|professionals?|experts?|specialists?)',
);
const AS_ABILITY = endsWith(
  '(?:(?:must|should|needs? to|has to|who|also) (?:also )?(?:be|is)(?: [^ ]+){0,4}|^(?:an? )?(?:very )?(?:strong|good|excellent|confident|trained|skilled|great))',
);
const IS_A_VOICE = oneOf('soprano|mezzo|mezzo soprano|alto|tenor|baritone');
const IS_REAL = endsWith('(?:real|actual|professional|genuine)(?: [^ ,]+){0,2}');
const OPENING_LENGTH = 120;
const INTRODUCED = endsWith('(?:an?|another|\\d+)(?: [^ ,]+){0,3}');
const HAS_GENDER = endsWith(`(?:${GENDERED})(?: [^ ,]+){0,2}`);

function standingOfTrade(statement: Statement, span: Span, trade: Trade): number {
  const [before, after] = statement.sidesOf(span);
  const standing = standingOf(statement, span);
  if (standing === STANDING.aside || standing === STANDING.character) return standing;
  if (statement.isPossessive(span.end - 1) || ONLY_A_LOOK.test(after) || SEEKS_SOMEONE.test(after))
    return STANDING.aside;
  if (!isWanted(statement, span) && !/prefer|ideal|welcome|apply/.test(`${before} ${after}`))
    return STANDING.aside;
  if (!trade.isPerson) {
    const isVoice =
      trade.category === 'voice-artist' &&
      (HAS_GENDER.test(before) || standing === STANDING.sought) &&
      /^voices?$/.test(statement.keys(span));
    return CRAFT_IS_SOUGHT.test(after) && !/^(?:needed|required)/.test(after)
      ? standing
      : isVoice || statement.isTyped
        ? STANDING.passing
        : STANDING.aside;
  }
  const isCredit =
    /^(?:[:-]|by)$/.test(statement.keyAt(span.end)) &&
    statement.startsUpperCase(span.end + 1) &&
    !isOrdinary(statement.keyAt(span.end + 1)) &&
    statement.length - span.end <= 5 &&
    statement.startsUpperCase(statement.length - 1) &&
    !/\d/.test(statement.after(span));
  if (isCredit && statement.length - span.end > 2) return STANDING.aside;
  if (MUST_FOLLOWS.test(after) && !/(?:^| )our /.test(`${before} `))
    return Math.max(standing, STANDING.stated);
  if (SOMEBODY_ELSES.test(before) && standing < STANDING.sought && !statement.isTyped)
    return STANDING.aside;
  // "A retired jockey" and "the Narrator" are parts in a story.
  const describesAPart =
    THE_ONE.test(before) ||
    (/^an? /.test(`${before} `) &&
      !AS_ABILITY.test(before) &&
      !statement.opensLine &&
      standing === STANDING.stated);
  if (describesAPart && !statement.isTyped && trade.category !== 'actor') return STANDING.character;
  // The opening words say whom a notice is for, whatever their verb: "is adding a comedian".
  const isIntroduced =
    statement.tokens[0].from < OPENING_LENGTH &&
    INTRODUCED.test(before) &&
    !/^(?:s?he|her|his)\b/.test(statement.keyAt(0)) &&
    !/^(?:is|are|has|have|was|will)\b/.test(after) &&
    !/\b(?:im|am|are|were|is) an? (?:\S+ )?$/.test(`${before} `);
  return standing === STANDING.passing && trade.category !== 'actor' && !isIntroduced
    ? STANDING.aside
    : standing;
}

export function findTrades(statement: Statement, trades: Trades): TradeFinding[] {
  return statement
    .lookUp(MAX_TRADE_WORDS, (keys) => trades.get(keys))
    .map((span) => ({
      ...at(statement, span),
      trade: span.found,
      standing: standingOfTrade(statement, span, span.found),
      isAbility:
        AS_ABILITY.test(statement.sidesOf(span)[0]) || IS_A_VOICE.test(statement.keys(span)),
    }));
}

const VOICED = phrase(
  `to voice|(?<=^ )voice(?= :)|(?:sounds?|sounding) (?:about |around |like )?\\d\\S*|voice (?:cast|casting|roles?|parts?|acting|work|age|samples?|demos?|reel)|(?:audio|radio) (?:drama|play)|(?:${GENDERED}) voices?(?! range)|pfh|per finished hour`,
);
const PLAYED = phrase(`(?:must|should|to|can) play (?:the )?(?:drums|${INSTRUMENTS.join('|')})`);
const ACTED = phrase(BILLING);
const STAGED = phrase(
  `roles?|characters?|dialogues?|lines|scenes?|(?:short|feature|student|thesis) films?|web ?series|serial|ott|sitcom`,
);
const IS_PRODUCTION = holds(PRODUCTION);

export function findParts(statement: Statement): PartFinding[] {
  const part = (span: Span, category: PartFinding['category'], isSure: boolean) => ({
    ...at(statement, span),
    category,
    isSure,
  });
  const start = statement.zones.indexOf('character');
  const played =
    start < 0 || /^(?:as|voice)/.test(statement.keyAt(start))
      ? []
      : [statement.clauseOf({ start, end: start + 1 })];
  const isHere = (span: Span) => !/story|other|terms/.test(statement.zones[span.start] ?? '');
  return [
    ...statement
      .find(VOICED)
      .filter((span) => statement.zones[span.start] !== 'story')
      .map((span) => part(span, 'voice-artist', true)),
    ...played.map((span) => part({ start, end: span.end }, 'actor', true)),
    ...statement
      .find(ACTED)
      .filter(isHere)
      .map((span) =>
        part(
          span,
          'actor',
          !IS_PRODUCTION.test(statement.keyAt(span.end)) &&
            statement.clauseOf(span).end === span.end,
        ),
      ),
    ...statement
      .find(PLAYED)
      .filter(isHere)
      .map((span) => part(span, 'musician', false)),
    ...statement.find(STAGED).map((span) => part(span, 'actor', false)),
  ];
}

/** The first of these, with those that are listed along with it: "singer, dancer or actor". */
function withThoseListed(first: TradeFinding, all: TradeFinding[]) {
  const listed = [first];
  const others = all.filter(
    (each) =>
      each.statement === first.statement && each.trade.isPerson && each.standing > STANDING.aside,
  );
  for (const next of others.filter(({ start }) => start > first.start)) {
    const gap = first.statement.keys({ start: listed[listed.length - 1].end, end: next.start });
    const isJoined =
      JOINS.test(gap) ||
      /^(?:or|and|\/)(?: [^ ,]+){1,2}$/.test(gap) ||
      (first.statement.isTyped && /(?:^| )(?:or|\/) /.test(`${gap} `));
    if (
      !isJoined ||
      (gap === ',' &&
        first.trade.category === 'actor' &&
        !/^(?:,|and|or) /.test(`${first.statement.after(next)} `))
    )
      break;
    listed.push(next);
  }
  return listed;
}

const isPlural = ({ statement, end }: Finding) => /(?:s|men)$/.test(statement.keyAt(end - 1));
const PERFORMS_A_PART = ['actor', 'model', 'voice-artist', 'stunt-performer'];

/** "Hero" and "Narrator" are parts, whoever is to play them. */
const isOnlyAPart = (each: TradeFinding) =>
  (each.isAbility && each.standing < STANDING.sought) ||
  /^(?:hero|heroine|narrator)$/.test(each.statement.keys(each));

const WORKS_BEHIND = [
  'director',
  'cinematographer',
  'editor',
  'writer',
  'photographer',
  'choreographer',
  'makeup-artist',
  'stylist',
];

function named(findings: TradeFinding[], isActed: boolean, description?: Statement) {
  const [first] = best(findings, (each) => {
    const { standing, trade, statement } = each;
    if (standing === STANDING.character || standing === STANDING.aside) return 0;
    // Beside "(Lead)" or "to play", a trade that nobody asks for is the character's job.
    const isPartsJob =
      isActed &&
      standing < STANDING.sought &&
      !IS_REAL.test(statement.before(each)) &&
      !PERFORMS_A_PART.includes(trade.category) &&
      !isPlural(each) &&
      !(statement.isTyped && each.start < 3);
    // Below "Male, 24-29", a line about the director is a boast or a signature.
    const isAfterword =
      description &&
      standing < STANDING.sought &&
      statement.tokens[0].from > description.tokens[0].from &&
      WORKS_BEHIND.includes(trade.category) &&
      statement.label !== 'role';
    if (isPartsJob || isAfterword) return 0;
    const isHeadline =
      (statement.label === 'role' && statement.opensLine) ||
      (statement.opensLine && statement.length <= 6 && statement.label === 'roles');
    return (
      (isHeadline ? STANDING.sought : standing) +
      (trade.isPerson ? 0.5 : 0) -
      (isOnlyAPart(each) ? 0.2 : 0)
    );
  });
  return first ? withThoseListed(first, findings) : [];
}

export interface Categories {
  choices: Choice<string>[];
  /** The words that name the artist wanted. */
  mentions: TradeFinding[];
  /** Other trades that they must be good at. */
  besides: TradeFinding[];
}

interface Context {
  /** Where the role's gender or age is given. */
  description: Statement | undefined;
  /** Its title, where it is one of a list of characters. */
  character: Finding | undefined;
}

export function decideCategories(
  trades: Scoped<TradeFinding>,
  parts: Scoped<PartFinding>,
  { description, character }: Context,
): Categories {
  const ownParts = [
    ...parts.own,
    ...(character ? [{ ...character, category: 'actor', isSure: true } as const] : []),
  ];
  const allParts = [...ownParts, ...parts.shared];
  const isActed = ownParts.some(({ category, isSure }) => category === 'actor' && isSure);
  let mentions = named(trades.own, isActed, description);
  const ofProject = named(trades.shared, isActed);
  if (mentions.length === 0 || (mentions.every(isOnlyAPart) && ofProject.length > 0)) {
    const actors = ofProject.filter(({ trade }) => trade.category === 'actor');
    mentions = ofProject.length > 1 && actors.length > 0 && description ? actors : ofProject;
  }
  const choices: Choice<string>[] = mentions.map((from) => ({ value: from.trade.category, from }));
  const voiced = allParts.find(({ category }) => category === 'voice-artist');
  const acted = allParts.find(
    ({ category, isSure }) => category === 'actor' && (isSure || description),
  );
  const implied = voiced ?? acted ?? allParts.find(({ category }) => category === 'musician');
  const isActorOnly = choices.every(({ value }) => value === 'actor');
  if (implied && (choices.length === 0 || (voiced && isActorOnly)))
    choices.unshift({ value: implied.category, from: implied });

  const values = choices.map(({ value }) => value);
  const alike = trades.own.filter(
    ({ trade, standing }) => values.includes(trade.category) && standing >= STANDING.stated,
  );
  return {
    choices: choices.filter(({ value }, place) => values.indexOf(value) === place),
    mentions: [...new Set([...mentions, ...alike])],
    besides: [...trades.own, ...trades.shared].filter(
      ({ trade, standing, isAbility }) =>
        isAbility && standing >= STANDING.stated && !values.includes(trade.category),
    ),
  };
}
