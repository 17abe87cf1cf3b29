import type { Knowledge } from '../knowledge';
import { isDemanded, stanceOf, type Stance } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { isOrdinary } from '../text/english';
import { oneOf, type Span } from '../text/sentence';
import { gather, type Abilities, type Ability } from './abilities';
import type { Categories, TradeFinding } from './category';
import { at, type Scoped } from './finding';
import type { Skill } from './skill-index';
import { skillMentions, skillNamed } from './skill-words';

export interface SkillFinding extends Ability {
  skill: Skill;
  /** `ofWork` is the kind of job: "for weddings". `inPassing` is mentioned, and no more. */
  stance: Stance | 'ofWork' | 'inPassing';
  /** The category whose own craft it is, as singing is a singer's. */
  craftOf: string | undefined;
  /** The category that it describes, as in "wedding photographer". */
  of: string | undefined;
}

/** Kinds of job, which a notice names far more often than it asks for them as a skill. */
const KIND_OF_JOB = oneOf(
  '(?:short|feature|ad) films?|web series|music videos?|tv commercials?|(?:live |corporate |stage )(?:events?|shows?)|films?',
);
const EVERYDAY = oneOf(
  'commercials?|print|products?|dialogues?|interviews?|travel|food|news|radio|beauty|fashion|sports?|editorial|theat(?:re|er)|documentar(?:y|ies)|animation|audiobooks?|' +
    'weddings?|video games?|podcasts?|trailers?|e ?commerce|e ?learning|catalog(?:ue)?s?|portraits?|fitness|jewell?e?ry|gaming|comedy|drama|corporate|lifestyle|reels?|narration|musical(?: theat(?:re|er))?|soul|composition|adaptation|wigs?|lyrics|hair|hands?|costumes?|country|street',
);
const BETWEEN_SKILL_AND_TRADE =
  /^(?:(?:and|or|\/|,) [^ ]+(?: [^ ]+)?(?: |$))*(?:(?:fe)?male|content|dance|background|backing|session|hair and|video|film|lead|trained|style)?$/;
const MAX_LISTED_WORDS = 2;

const tradeAfter = (statement: Statement, span: Span, trades: TradeFinding[]) =>
  trades.find(
    ({ start, end, standing, trade }) =>
      standing >= STANDING.stated &&
      trade.isPerson &&
      end >= span.end &&
      start > span.start &&
      start <= span.end + 5 &&
      BETWEEN_SKILL_AND_TRADE.test(statement.keys({ start: span.end, end: start })),
  );

function stanceOfSkill(
  statement: Statement,
  span: Span & { found: Skill },
  trades: TradeFinding[],
): SkillFinding['stance'] | undefined {
  const zone = statement.zones[span.start];
  const keys = statement.keys(span);
  const [before, after] = statement.sidesOf(span);
  if (zone === 'story') return undefined;
  const isEveryday =
    EVERYDAY.test(keys) ||
    KIND_OF_JOB.test(keys) ||
    (!span.found.isWhole && isOrdinary(keys) && !keys.endsWith('ing'));
  const stance = stanceOf(
    statement,
    span,
    isEveryday
      ? 0
      : Number(!isOrdinary(keys)) +
          Number(isDemanded(statement, span) || /\bable to\b/.test(before)),
  );
  const isBackground =
    /\b(?:experience|background|credits?|portfolio|training|trained|speciali\w+)\b/.test(
      `${before} ${after}`,
    );
  if (stance && stance !== 'must')
    return zone === 'terms' || (isEveryday && zone) ? undefined : stance;
  // Artists seldom list their equipment, so those who have not are not ruled out.
  if (span.found.id === 'homestudio' && !statement.isTyped) return 'nice';
  // "Plays guitar at the barbecue" tells of the character.
  if (
    !statement.isTyped &&
    /^(?:plays|sings|knows|loves)$/.test(before) &&
    after &&
    !isDemanded(statement, span)
  )
    return 'nice';
  if (zone === 'job') return KIND_OF_JOB.test(keys) ? undefined : 'ofWork';
  if (zone === 'terms' || zone === 'character')
    return stance && isDemanded(statement, span) && !isEveryday ? stance : undefined;

  if (KIND_OF_JOB.test(keys)) return stance && isBackground ? stance : undefined;
  if (tradeAfter(statement, span, trades)) return 'must';
  const namesTheJob =
    isEveryday &&
    !isBackground &&
    /^(?:shoot|campaign|brand|ad|project|company|production|studio|channel|series|film|casting|audition)/.test(
      after,
    );
  if (namesTheJob) return 'ofWork';
  if (
    stance &&
    (!isEveryday ||
      isBackground ||
      isDemanded(statement, span) ||
      /\b(?:strong|good at|excellent|knows?|can|skilled)\b/.test(before))
  )
    return stance;
  if (zone) return undefined;
  if (statement.isTyped)
    return /^(?:shoot|campaign|brand|ad|project)/.test(after) ? 'ofWork' : 'must';
  const others = `${before} ${after}`
    .split(' ')
    .filter((word) => word && !/^(?:and|or|\/|dance|style)$/.test(word)).length;
  const isListed =
    standingOf(statement, span) >= STANDING.stated &&
    (statement.label === 'must'
      ? others <= MAX_LISTED_WORDS + 2
      : !isEveryday &&
        (others === 0 ||
          (others <= MAX_LISTED_WORDS &&
            /(?:^| )(?:and|or|\/)(?: |$)/.test(`${before} ${after}`))));
  return isListed ? 'must' : isEveryday || isOrdinary(keys) ? undefined : 'inPassing';
}

export function findSkills(
  statement: Statement,
  knowledge: Knowledge,
  trades: TradeFinding[],
  onlyLong: boolean,
): SkillFinding[] {
  const mentions = skillMentions(statement, knowledge, onlyLong).filter(
    (span) =>
      !trades.some(
        ({ start, end, trade }) => trade.isPerson && start <= span.start && span.end <= end,
      ),
  );
  const found = mentions.flatMap((span) => {
    const stance = stanceOfSkill(statement, span, trades);
    const craft =
      knowledge.trades.get(statement.keys(span)) ??
      knowledge.trades.get(span.found.label.toLowerCase());
    const craftOf =
      craft && !/^dubbing|^narration/.test(span.found.id) ? craft.category : undefined;
    const trade = tradeAfter(statement, span, trades);
    const of = trade?.isAbility ? undefined : trade?.trade.category;
    return stance
      ? { ...at(statement, span), id: span.found.id, skill: span.found, stance, craftOf, of }
      : [];
  });
  for (const span of mentions) statement.take(span);
  return found;
}

const CRAFT_OF: Partial<Record<string, string[]>> = {
  actor: ['acting'],
  singer: ['singing'],
  dancer: ['dance', 'dancing'],
  'stunt-performer': ['stunts'],
};

/** A guitarist plays the guitar, and an actor who "must be a strong singer" sings. */
function impliedBy({ mentions, besides }: Categories, { skills }: Knowledge): SkillFinding[] {
  return [...mentions, ...besides].flatMap((mention) => {
    const { trade } = mention;
    const names =
      trade.skills ?? (besides.includes(mention) ? CRAFT_OF[trade.category] : undefined);
    const skill = names?.map((name) => skillNamed(skills, name)).find(Boolean);
    const isOneOfSeveral =
      stanceOf(mention.statement, mention) === 'nice' ||
      mentions.some(
        (other) =>
          other.statement === mention.statement &&
          !other.trade.skills &&
          !besides.includes(mention) &&
          /\b(?:or|and)\b|\//.test(
            mention.statement.keys({
              start: Math.min(other.end, mention.end),
              end: Math.max(other.start, mention.start),
            }),
          ),
      );
    return skill
      ? {
          ...mention,
          id: skill.id,
          skill,
          stance: isOneOfSeveral ? 'nice' : 'must',
          craftOf: undefined,
          of: undefined,
        }
      : [];
  });
}

const HAS_SPECIALITIES = [
  'photographer',
  'cinematographer',
  'editor',
  'makeup-artist',
  'stylist',
  'voice-artist',
  'writer',
  'influencer',
];

export function decideSkills(
  { own, shared }: Scoped<SkillFinding>,
  decided: Categories,
  knowledge: Knowledge,
): Abilities<SkillFinding> & { unwanted: SkillFinding[] } {
  const categories = decided.choices.map(({ value }) => value);
  const all = [...impliedBy(decided, knowledge), ...own, ...shared].filter(
    ({ craftOf, of }) =>
      (!craftOf || !categories.includes(craftOf)) && (!of || categories.includes(of)),
  );
  const hasSpecialities = categories.some((category) => HAS_SPECIALITIES.includes(category));
  const idsOf = (...stances: SkillFinding['stance'][]) =>
    new Set(own.filter(({ stance }) => stances.includes(stance)).map(({ id }) => id));
  const excused = idsOf('nice', 'waived', 'unwanted');
  const isSpeciality = (each: SkillFinding) =>
    each.stance === 'ofWork' &&
    hasSpecialities &&
    each.statement.keyAt(each.start - 1) === 'for' &&
    (each.statement.isTyped ||
      (each.skill.isWhole &&
        decided.mentions.some(
          ({ statement, end }) => statement === each.statement && each.start - end <= 2,
        )));
  const musts = all.filter(
    (each) =>
      (each.stance === 'must' || isSpeciality(each)) &&
      (!excused.has(each.id) || (own.includes(each) && isDemanded(each.statement, each))),
  );
  const refused = idsOf('waived', 'unwanted');
  const wishes = [
    ...all.filter(({ stance }) => stance === 'nice'),
    ...all.filter(
      ({ stance, id, skill }) =>
        !refused.has(id) &&
        (stance === 'inPassing' ||
          (stance === 'ofWork' &&
            skill.isWhole &&
            !categories.includes('actor') &&
            categories.length > 0)),
    ),
  ];
  const unwanted = own.filter(
    ({ stance, statement }) => stance === 'unwanted' && statement.isTyped,
  );
  return { ...gather(musts, wishes), unwanted };
}
