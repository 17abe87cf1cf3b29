import type { Findings, ReadLine } from '../findings';
import type { Needs } from '../needs';
import { hasAge, titleEnd } from '../roles/heads';
import type { Role } from '../roles/split';
import { STANDING } from '../structure/standing';
import { isFiller } from '../text/english';
import { oneOf, phrase, wordAt, type Sentence, type Span } from '../text/sentence';
import { BILLING, GENDERED, PRODUCTION, SEEKING } from '../text/words';

const MAX_ROLE_TITLE = 120;
const PROJECT_TITLE = { min: 2, max: 80 };
const LEADS_IN = oneOf(
  '\\d+|x|an?|needs?|needed|wanted|seeking|hiring|casting|required|urgent|urgently|also|we|are|looking|for|to|play|portray|role|part|character|of|name|is|and',
);
const TRAILS_OFF = oneOf(
  `\\d+|x|needed|wanted|required|nos?|is|in|her|his|their|early|mid|late|an?|the|of|around|about|between|[mf]`,
);
const ENDS_TITLE = oneOf('who|for|with|must|should|to|aged?');
const ONLY_DESCRIBES = oneOf(
  `(?:(?:${GENDERED}|[mf]|any|all|genders?|or|and|/|aged?|years?|yrs?|old|early|mid|late|to|[\\d+-]\\S*|ft|cm)(?: |$))*`,
);
const ONLY_BILLS = oneOf(`(?:${BILLING})(?: role)?`);
const ENDS_IN_GENDER = oneOf(GENDERED);

function tidy(sentence: Sentence, { start, end }: Span) {
  while (start < end && LEADS_IN.test(sentence.keyAt(start))) start++;
  for (let at = start + 1; at < end; at++) if (ENDS_TITLE.test(sentence.keyAt(at))) end = at;
  while (
    end > start &&
    (TRAILS_OFF.test(sentence.keyAt(end - 1)) ||
      (!sentence.isWord(end - 1) && sentence.keyAt(end - 1) !== '"'))
  )
    end--;
  if (
    end - start > 1 &&
    ENDS_IN_GENDER.test(sentence.keyAt(end - 1)) &&
    /^(?:fe)?male$/.test(sentence.keyAt(end - 1))
  )
    end--;
  return sentence.text({ start, end }).replace(/^["“'‘]|["”'’]$/g, '');
}

/** The first words of these lines that say more than a gender and an age. */
function openingWords(findings: Findings[]) {
  for (const each of findings.slice(0, 4)) {
    const { statement } = each;
    for (let at = 0; at < statement.length; at++) {
      if (statement.endsClause(at)) continue;
      const clause = statement.clauseOf(wordAt(at));
      let start = at;
      if (
        /^\d\d|^(?:fe)?male$/.test(statement.keyAt(at)) &&
        hasAge(each) &&
        /\d/.test(statement.keys({ start, end: start + 2 }))
      )
        while (start < clause.end && ONLY_DESCRIBES.test(statement.keyAt(start))) start++;
      const span = { start, end: start === 0 ? titleEnd(each) : clause.end };
      const title = ONLY_DESCRIBES.test(statement.keys(span))
        ? ''
        : tidy(statement, afterSeeking(statement, span));
      if (title) return title;
      at = clause.end;
    }
  }
  return undefined;
}

const SEEKS = phrase(SEEKING);

function afterSeeking(sentence: Sentence, { start, end }: Span): Span {
  const cue = sentence.find(SEEKS).findLast((each) => each.start >= start && each.end < end);
  return { start: cue?.end ?? start, end };
}

function nameOfPart({ lines, own }: Role, { categories, genders, age }: Needs) {
  const labelled = lines.find((line) => line.shape === 'labelled' && line.findings.length > 0);
  if (labelled) return openingWords(labelled.findings);
  const [mention] = categories.mentions;
  const isActed = !mention || mention.trade.category === 'actor';
  const head = lines.find((line) => line.shape === 'named' && line.findings.some(hasAge));
  const part = own
    .flatMap(({ parts }) => parts)
    .find(({ statement, start, isSure }) => isSure && statement.zones[start] === 'character');
  const played = part && tidy(part.statement, part);
  if (isActed && (played || head)) return played || openingWords(head?.findings ?? []);
  if (!mention || mention.standing < STANDING.passing) {
    const from = (genders.at(0) ?? age)?.from;
    return (
      from && tidy(from.statement, afterSeeking(from.statement, from.statement.clauseOf(from)))
    );
  }
  let { start } = mention;
  const { statement } = mention;
  while (
    mention.start - start < 3 &&
    statement.isWord(start - 1) &&
    !isFiller(statement.keyAt(start - 1)) &&
    !/^\d/.test(statement.keyAt(start - 1))
  )
    start--;
  return statement.text({ start, end: mention.end });
}

export function roleTitle(role: Role, needs: Needs): string {
  const labelled = role.lines.slice(1).find((line) => line.shape === 'labelled');
  const isBare = role.hasHead && role.lines[0].shape === 'bare';
  const opening = openingWords(isBare && labelled ? labelled.findings : role.own);
  const [head] = role.lines;
  // "Male 45-50" is all the title there is, unless the next line names the part.
  const isUnnamed = isBare && !labelled && !openingWords(head.findings);
  const below = role.lines.at(1)?.text ?? '';
  const ofBare = /^[^\d:]{3,40}$/.test(below) && opening ? `${opening} (${head.text})` : head?.text;
  const named = isUnnamed ? ofBare : role.hasHead ? opening : nameOfPart(role, needs);
  const isBilling = named && role.hasHead && ONLY_BILLS.test(named.toLowerCase());
  const name = isBilling
    ? /^[^:(,]*[:–—-] +(\p{Lu}[\p{L}.]+(?: \p{Lu}\p{L}+)?) ?[,(]/u.exec(role.lines[0].text)?.[1]
    : undefined;
  const title =
    (name && !ONLY_DESCRIBES.test(name.toLowerCase()) ? `${name} (${named})` : named) ||
    (role.lines[0]?.text.split(/[.!?] /)[0] ?? '');
  return (title.charAt(0).toUpperCase() + title.slice(1)).slice(0, MAX_ROLE_TITLE).toWellFormed();
}

const QUOTED = phrase('"');
const NOT_A_TITLE =
  /\b(?:casting|auditions?|call|required|requirements?|needed|wanted|urgent|hiring|looking|seeking|forwarded|hi|hello|dear|roles|breakdown)\b/;
const IS_ONLY_A_KIND = oneOf(`(?:\\w+ ){0,2}(?:${PRODUCTION})`);

/** From a "Title:" field, from quotes before the first role, or from a first line that is one. */
export function projectTitle(lines: ReadLine[], roles: Role[]): string | null {
  const firstRole = roles[0]?.hasHead ? lines.indexOf(roles[0].lines[0]) : lines.length;
  const opening = lines.slice(0, Math.min(firstRole, 8));
  const statements = opening.flatMap((line) => line.statements);
  const quoted = statements.flatMap((statement) =>
    statement.find(QUOTED).map((span) => statement.text(span).slice(1, -1)),
  );
  const field = statements.find(({ label, opensLine }) => label === 'title' && opensLine);
  const first = opening.at(0)?.statements.at(0);
  const clause = first?.clauseOf(wordAt(0));
  const isTitleLine =
    first &&
    clause &&
    !first.isTyped &&
    !first.label &&
    clause.end <= 6 &&
    roles[0].hasHead &&
    first.startsUpperCase(clause.end - 1) &&
    !NOT_A_TITLE.test(first.keys(clause)) &&
    !IS_ONLY_A_KIND.test(first.keys(clause));
  const title = (
    quoted.find((text) => /^[\p{Lu}\d]/u.test(text)) ??
    field?.text(field.clauseOf(wordAt(0))) ??
    (isTitleLine ? first.text(clause) : '')
  )
    .replace(/[,.]$/, '')
    .trim();
  return title.length >= PROJECT_TITLE.min && title.length <= PROJECT_TITLE.max ? title : null;
}
