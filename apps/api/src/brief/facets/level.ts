import { EXPERIENCE_LEVELS, type Experience } from '@callboard/contract';
import { stanceOf } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { endsWith, phrase, startsWith, type Span } from '../text/sentence';
import { GENDERED, PEOPLE } from '../text/words';
import { measureFinder } from './bounds';
import type { TradeFinding } from './category';
import { at, type Choice, type Finding, type Scoped } from './finding';

export interface LevelFinding extends Finding {
  levels: readonly Experience[];
  isInYears: boolean;
  /** The category that it describes, as in "senior editor". */
  of?: string;
}

const LEVELS: [words: string, Experience[]][] = [
  [
    'semi (?:pro|professional)s?|mid (?:level|career|weight)|midweight|intermediate|some experience',
    ['mid'],
  ],
  [
    '(?:new|fresh) (?:faces?|talent)|new ?comers?|freshers?|beginners?|novices?|amateurs?|debutante?s?|first timers?|first time(?= (?:\\w+(?:or|er|ist)s?))|aspiring|' +
      'upcoming|up and coming|entry level|inexperienced|newbies?|junior(?! artist)|(?<=^ |, )new(?= ,| $)',
    ['new'],
  ],
  ['emerging|early career', ['new', 'mid']],
  [
    '(?:very|highly) experienced|professionals?|veterans?|seasoned|established|(?<!(?:premiere|cut|logic|go) )pros?(?! tools)(?: level)?|senior(?! citizen)|experts?(?! (?:in|at))',
    ['pro'],
  ],
  ['experienced(?! (?:in|with|at))', ['mid', 'pro']],
];
const PHRASES = LEVELS.map(([words, levels]) => ({ pattern: phrase(words), levels }));
const OPEN_TO_ALL = phrase(
  '(?:any|all) (?:experience )?levels|no (?:[a-z]+ ){0,2}experience|experience (?:is )?not (?:needed|required|necessary)',
);
const HAS_WORKED = phrase('professional (?:[a-z]+ )?(?:experience|credits)');
const IS_A_NOUN = /(?:s|face|talent|comer|fresher)$/;
const OF_PEOPLE = startsWith(`(?:(?:${GENDERED}) )?(?:${PEOPLE}|only)`);

const findYears = measureFinder(String.raw`\d\d?`, 'experience|exp', 'years?|yrs?');
const OF_EXPERIENCE = startsWith(
  '(?:of )?(?:(?!old|with|no )[^ ,]+ ){0,3}(?:experience|exp)|in the (?:industry|business|field)|(?:as an?|of professional|working|professionally|behind the|on set|(?:of |in )?(?:editing|cutting|shooting|styling|writing|directing|hosting|anchoring|performing|gigging))',
);
const AFTER_EXPERIENCE = endsWith('(?:experience|exp|experienced)(?: of| [,:-])?');
const OF_TRAINING = startsWith(
  '(?:of )?(?!(?:of )?professional)(?:[^ ,]+ ){0,2}(?:training|practice|study)',
);
const levelAfter = (years: number) => (years < 2 ? 0 : years < 5 ? 1 : 2);

/** "5+ years of experience" is a level, and must be taken before it passes for an age. */
export function findYearsOfExperience(statement: Statement): LevelFinding[] {
  return findYears(statement).flatMap((measure) => {
    const { comparison, first, second, hasUnit, isLabelled } = measure;
    const after = statement.after(measure);
    const isOld = /\bold|\bage/.test(
      `${statement.keys(measure)} ${statement.keyAt(measure.end)} ${statement.keyAt(measure.start - 1)}`,
    );
    if (!hasUnit || isOld) return [];
    if (OF_TRAINING.test(after)) statement.take(measure);
    // In a notice for crew, "3+ years" with no more said is never an age.
    const isTooFewForAnAge =
      comparison === 'atLeast' &&
      statement.keyAt(measure.start) !== 'from' &&
      Number(first) <= 10 &&
      statement.zones[measure.start] === undefined &&
      !/\b(?:kids?|child\w*|boys?|girls?)\b/.test(statement.keys(statement.whole));
    const isExperience =
      isLabelled ||
      statement.label === 'level' ||
      OF_EXPERIENCE.test(after) ||
      AFTER_EXPERIENCE.test(statement.before(measure)) ||
      isTooFewForAnAge;
    if (!isExperience || OF_TRAINING.test(after) || (Number(first) >= 18 && second)) return [];
    const isOfArtist =
      standingOf(statement, measure) !== STANDING.character &&
      statement.zones[measure.start] !== 'story' &&
      !/\b(?:we|our) (?:have|has|are)\b/.test(statement.before(measure));
    const stance = stanceOf(statement, measure);
    statement.take(measure);
    const isCeiling = comparison === 'atMost' || comparison === 'below';
    const fewest = isCeiling ? 0 : Math.min(Number(first), Number(second ?? first));
    const ceiling = Number(first) - (comparison === 'below' ? 1 : 0);
    const most = second ? Math.max(Number(first), Number(second)) : isCeiling ? ceiling : Infinity;
    const levels =
      (stance ?? 'must') === 'must'
        ? EXPERIENCE_LEVELS.slice(levelAfter(fewest), levelAfter(most) + 1)
        : EXPERIENCE_LEVELS;
    return isOfArtist ? [{ ...at(statement, measure), levels, isInYears: true }] : [];
  });
}

export function findLevels(statement: Statement, trades: TradeFinding[]): LevelFinding[] {
  const level = (span: Span, levels: readonly Experience[]) => ({
    ...at(statement, span),
    levels,
    isInYears: false,
  });
  const found: LevelFinding[] = statement
    .find(OPEN_TO_ALL)
    .map((span) => level(span, EXPERIENCE_LEVELS));
  for (const span of statement.find(HAS_WORKED)) {
    const isAsked = stanceOf(statement, span) === 'must' && !statement.zones[span.start];
    found.push(level(span, isAsked ? ['mid', 'pro'] : EXPERIENCE_LEVELS));
  }
  for (const { pattern, levels } of PHRASES) {
    for (const span of statement.find(pattern)) {
      if (found.some(({ start, end }) => start <= span.start && span.start < end)) continue;
      const [, after] = statement.sidesOf(span);
      const stance = stanceOf(statement, span);
      const standing = standingOf(statement, span);
      const ofTrade = trades.find(
        (each) =>
          each.standing >= STANDING.stated &&
          each.start >= span.end &&
          each.start <= span.end + 3 &&
          !/^(?:[,:-]|for|with|in) /.test(`${statement.keyAt(span.end)} `),
      );
      const isNoun = IS_A_NOUN.test(statement.keys(span));
      const isOfArtist =
        ofTrade ||
        OF_PEOPLE.test(after) ||
        statement.label === 'level' ||
        (statement.isTyped && (isNoun || !after)) ||
        (isNoun && (standing === STANDING.sought || stance !== undefined));
      const meansOld =
        statement.keys(span) === 'senior' &&
        /actor|model/.test(ofTrade?.trade.category ?? (/^(?:fe)?male/.test(after) ? 'actor' : ''));
      if (!isOfArtist || meansOld || statement.zones[span.start]) continue;
      if (stance === 'nice' || stance === 'waived') found.push(level(span, EXPERIENCE_LEVELS));
      else if (stance === 'unwanted')
        found.push(
          level(
            span,
            EXPERIENCE_LEVELS.filter((each) => !levels.includes(each)),
          ),
        );
      else if (standing >= STANDING.stated)
        found.push({ ...level(span, levels), of: ofTrade?.trade.category });
    }
  }
  return found;
}

export function decideLevels(
  { own, shared }: Scoped<LevelFinding>,
  categories: string[],
): Choice<Experience>[] {
  const isTheirs = ({ of }: LevelFinding) => !of || categories.includes(of);
  const all = (own.some(isTheirs) ? own : shared).filter(isTheirs);
  const inYears = all.filter(
    ({ isInYears, levels }) => isInYears && levels.length < EXPERIENCE_LEVELS.length,
  );
  const findings = inYears.length > 0 ? inYears.slice(0, 1) : all;
  const choices = EXPERIENCE_LEVELS.flatMap((value) => {
    const from = findings.find(({ levels }) => levels.includes(value));
    return from ? { value, from } : [];
  });
  // "Freshers and professionals" leaves out nobody in between.
  const spansAll = choices.at(0)?.value === 'new' && choices.at(-1)?.value === 'pro';
  return spansAll ? [] : choices;
}
