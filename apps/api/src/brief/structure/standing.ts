import { endsWith, holds, startsWith, type Span } from '../text/sentence';
import { SEEKING, SOUGHT } from '../text/words';
import type { Statement } from './statement';

/** How surely some words describe the person wanted. */
export const STANDING = {
  /** They are about somebody or something else. */
  aside: 0,
  /** In a sentence that tells of something: "She is 34". */
  passing: 1,
  /** Of the part to be played. */
  character: 2,
  /** Set down as in a form: "Female, 25-30". */
  stated: 3,
  /** Asked for: "we need a dancer", "dancers wanted". */
  sought: 4,
} as const;

const MAX_LEADING_WORDS = 7;
const WORD = '[^ ]+';
const NOT_A_DESCRIPTION =
  'for|of|to|by|with|at|on|in|from|who|that|our|their|your|is|are|will|you|we';
const AFTER_SEEKING = endsWith(
  `(?:${SEEKING})(?: [:-])?(?: (?!(?:${NOT_A_DESCRIPTION})(?: |$))${WORD}){0,9}`,
);
const BEFORE_SOUGHT = startsWith(
  `(?:(?!(?:${NOT_A_DESCRIPTION}|not|no|[,:]) )${WORD} ){0,6}(?:(?:is|are) )?(?:urgently |still |also )?(?:${SOUGHT})(?! (?:directors?|team|time))`,
);
const DEMANDED = endsWith(
  '(?:must|should|needs? to|ha(?:s|ve) to|required to|you|youll|you will|candidate will|who) (?:all |also |ideally )?(?:be|are|is|look|looks|identify as|appear|read as)(?: [^ ,]+){0,6}|' +
    '(?:youre|ideal candidate is)(?: [^ ,]+){0,4}|(?:must|should) be [^,]* and(?: be)?|(?:must|should) [^,]* and be',
);
const NARRATES = holds(
  'she|he|they|we|you|it|i|shes|hes|theyre|were|weve|youll|its|is|was|are|has|have|had|will|would|when|after|while|if',
);
const VERB_FOLLOWS = startsWith(
  '(?:and \\w+ )?(?:is|are|was|were|has|have|had|will|would|(?:also |already )?(?:on board|attached|locked|provided|confirmed|booked|cast))(?! (?:an? )?(?:must|to|need|be (?:required|needed)))',
);
const DESCRIBING_LABELS = new Set<Statement['label']>([
  'role',
  'roles',
  'gender',
  'age',
  'height',
  'must',
  'level',
]);

export function standingOf(statement: Statement, span: Span): number {
  const zone = statement.zones[span.start];
  if (zone === 'character') return STANDING.character;
  if (zone === 'story') return STANDING.aside;
  const before = statement.before(span);
  const [inClause, after] = statement.sidesOf(span);
  if (zone) return zone === 'terms' && DEMANDED.test(inClause) ? STANDING.stated : STANDING.aside;
  if (AFTER_SEEKING.test(before) || BEFORE_SOUGHT.test(after)) return STANDING.sought;
  if (statement.isTyped || DEMANDED.test(before)) return STANDING.stated;

  const isSeeking = holdsSeeking(statement.keys({ start: 0, end: span.start }));
  if (
    VERB_FOLLOWS.test(after) ||
    NARRATES.test(isSeeking ? inClause.replace(UP_TO_SEEKING, '') : inClause)
  )
    return STANDING.passing;
  if (!isSeeking && inClause.split(' ').length > MAX_LEADING_WORDS) return STANDING.passing;
  const isBare = `${inClause} ${after}`.trim().split(' ').length <= 3;
  const isInAStory =
    !isSeeking && !isBare && NARRATES.test(statement.keys({ start: 0, end: span.start }));
  return isInAStory && !(statement.opensLine && DESCRIBING_LABELS.has(statement.label))
    ? STANDING.passing
    : STANDING.stated;
}

const SEEKS = holds(SEEKING);
const UP_TO_SEEKING = new RegExp(`^.*(?:${SEEKING})(?: |$)`);
const holdsSeeking = (keys: string) => SEEKS.test(keys);
