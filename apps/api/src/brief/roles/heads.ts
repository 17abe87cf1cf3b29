import type { Findings, FoundLine } from '../findings';
import { STANDING } from '../structure/standing';
import { holds, startsWith } from '../text/sentence';
import { BILLING, GENDERED, PEOPLE } from '../text/words';

/** How a line opens a role. */
export type Shape =
  /** "Role 2: …", "Character: …" */
  | 'labelled'
  /** "MEERA (30s): …", "Editor - …" */
  | 'named'
  /** A few words on a line of their own, with the details below. */
  | 'heading'
  /** "Male, 25-30, the hero's friend" */
  | 'bare';

const MAX_TITLE_WORDS = 7;
export const FOR_EVERYONE = holds(
  `every(?:one|body)|(?:all|both|each|every)(?: of)?(?: the| \\d+)? (?:\\w+ )?(?:roles?|parts?|characters?|positions?|actors?|models|dancers|singers|musicians|voices?|members|${PEOPLE})|(?:all|both) (?:must|should|need|are)|for (?:all|both)`,
);
const PROSE = holds(
  'we|were|you|youll|our|is|are|will|must|should|please|pls|has|have|she|he|this|it|they|no|not|only',
);
const STARTS_BARE = startsWith(
  `(?:\\d\\d? (?:x )?|an? )?(?:${GENDERED}|[mf](?= [,/\\d])|any gender|all genders)(?= [,:/-]| \\d| aged?| in | or | and |$)|\\d\\d (?:-|to|\\+)`,
);
const ANNOUNCES = holds('casting|auditions?|call|job|project|breakdown|urgent|requirements?');
const IS_BILLED = holds(BILLING);

const isOfArtist = ({ standing }: { standing: number }) => standing >= STANDING.character;
export const hasAge = ({ ages }: Findings) =>
  ages.some((age) => isOfArtist(age) && age.kind !== 'stage');
export const hasGender = ({ genders }: Findings) =>
  genders.some((each) => each.kind === 'word' && isOfArtist(each));
export const describesSomebody = (findings: Findings) => hasAge(findings) || hasGender(findings);

/** Where the words that a line begins with end, if they could be a role's title. */
export function titleEnd({ statement }: Findings) {
  let end = /^\d/.test(statement.keyAt(0)) && !/^(?:-|to|\+)$/.test(statement.keyAt(1)) ? 1 : 0;
  while (!statement.endsClause(end) && !/^(?:\d\d|aged?$|playing$)/.test(statement.keyAt(end)))
    end++;
  return end;
}

export function namesATrade(line: FoundLine) {
  const [first] = line.findings;
  return Boolean(
    first?.trades.some(
      ({ trade, standing, start }) =>
        trade.isPerson && standing >= STANDING.character && start < titleEnd(first),
    ),
  );
}

/** The look of a line's start: its marker, its title's case, and the mark after that. */
export function formOf(line: FoundLine) {
  const [first] = line.findings;
  if (!first || line.label) return undefined;
  const { statement } = first;
  const end = titleEnd(first);
  const title = statement.text({ start: 0, end });
  const mark = statement.text({ start: end, end: end + 1 });
  const isTitled =
    end > 0 &&
    end <= 4 &&
    /^[:(–—-]/.test(mark) &&
    statement.startsUpperCase(0) &&
    !statement.zones[0] &&
    !PROSE.test(statement.keys({ start: 0, end }));
  return isTitled && !FOR_EVERYONE.test(statement.keys({ start: 0, end: end + 1 }))
    ? `${line.marker} ${title === title.toUpperCase()} ${mark}`
    : undefined;
}

export function shapeOf(line: FoundLine): Shape | undefined {
  if (line.label === 'role' || line.label === 'character')
    return /^\W*character (?:br|de|sk|ty)|^\W*(?:category|profile|talent|artist)/i.test(line.text)
      ? undefined
      : 'labelled';
  const [first] = line.findings;
  if (!first || (line.label && line.label !== 'roles')) return undefined;
  const { statement } = first;
  const isDescribed = line.findings.slice(0, 4).some(describesSomebody);
  const end = titleEnd(first);
  const title = statement.keys({ start: 0, end });
  if (
    [...first.heights, ...first.levels.filter(({ isInYears }) => isInYears)].some(
      ({ start }) => start === 0,
    )
  )
    return undefined;
  if (statement.zones[0] && statement.zones[0] !== 'character') return undefined;
  if (FOR_EVERYONE.test(title) && !/^all genders/.test(title)) return undefined;
  if (ANNOUNCES.test(title) && !hasAge(first) && !namesATrade(line)) return undefined;
  if (STARTS_BARE.test(statement.keys(statement.whole))) return isDescribed ? 'bare' : undefined;
  const isListed = line.marker !== undefined;
  if (end === 0 || (PROSE.test(title) && !isListed)) return undefined;
  if (end > MAX_TITLE_WORDS)
    return isListed && (line.findings.some(hasAge) || namesATrade(line)) ? 'named' : undefined;

  const isShort =
    line.findings.length <= 2 &&
    line.statements.reduce((words, { length }) => words + length, 0) <= end + 8;
  if (line.findings.slice(0, 4).some(hasAge)) return 'named';
  const isDescribedAfter =
    first.genders.some(({ start, kind }) => kind === 'word' && start > end) ||
    (isDescribed && !describesSomebody(first));
  if (isDescribedAfter && !namesATrade(line)) return 'named';
  if (
    !isShort &&
    (isDescribed ||
      namesATrade(line) ||
      IS_BILLED.test(statement.keys({ start: end, end: end + 3 })))
  )
    return 'named';
  if (
    isShort &&
    !statement.zones.includes('terms') &&
    /^[\p{Lu}\d"“'‘[]/u.test(line.text) &&
    !(/[a-z]\.$/.test(line.text) && !namesATrade(line))
  )
    return 'heading';
  return (namesATrade(line) && (isListed || end < statement.length)) || (isListed && isDescribed)
    ? 'named'
    : undefined;
}
