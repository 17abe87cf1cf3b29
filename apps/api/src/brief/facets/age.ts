import { isWanted } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { isOrdinary } from '../text/english';
import { endsWith, holds, phrase, startsWith, type Span } from '../text/sentence';
import { CHILD, FEMALE_PART, GENDERED, MALE_PART, PEOPLE, PRODUCTION } from '../text/words';
import { AGE_STAGES, DECADES, decadeBounds } from './age-words';
import { between, combined, measureFinder, type Bounds, type Measure } from './bounds';
import type { Categories } from './category';
import { at, best, type Choice, type Finding, type Scoped } from './finding';
import { mayBeTheirs, playsParts } from './subject';

export interface AgeFinding extends Finding {
  bounds: Bounds;
  /** `legal` is a floor such as "18+", `stage` a word such as "teen", and `any` is "age no bar". */
  kind: 'number' | 'legal' | 'stage' | 'any';
  standing: number;
  isLabelled: boolean;
}

/** Below this, a bare number is more likely a head count than an age. */
const MIN_BARE_AGE = 16;
const LEGAL_AGES = [16, 18, 19, 21];
const leewayAt = (age: number) => (age < 13 ? 1 : age < 20 ? 2 : 3);

const findMeasures = measureFinder(
  String.raw`(?:\d\d?|100)`,
  '(?:(?:playing|screen|stage|the) )?(?:aged|ages?|umar)(?: (?:range|group|bracket))?',
  '(?:years?|yrs?|y|saal)(?: old| olds| of age)?|yo|age(?! [:-]| \\d)',
);
const MONTHS_OLD = phrase(
  String.raw`\d\d?(?: (?:-|to) \d\d?)? months? olds?|(?<=(?:aged?|bab(?:y|ies)) (?:[,:-] )?)\d\d? (?:-|to) \d\d? months`,
);
const ANY_AGE = phrase(
  '(?:any|all|open) ages?(?! (?:over|above|from|between|under|\\d))|no age (?:bar|limit|restrictions?)|age (?:[:-] |is )?(?:no bar|no limit|any|open|not (?:important|a factor)|doesnt matter|does not matter|irrelevant|immaterial)',
);
const NO_MINORS = phrase('(?:no|not) (?:minors|under 18)|legal adults?|adults only');

const PERSON = `${GENDERED}|${CHILD}|${FEMALE_PART}|${MALE_PART}|[mf]`;
const AFTER_PERSON = endsWith(
  `(?:${PERSON}|${PEOPLE}|actors?|actress|models?|looks?|looking|play|plays|playing|be|is|identifying|presenting)(?: [,:/-])?`,
);
const BEFORE_PERSON = startsWith(`(?:[,/] )?(?:${PERSON})`);
const OF_A_CHILD = holds(`${CHILD}|sons?|daughters?|school\\w*|grand(?:son|daughter)`);
const COUNTS_THINGS =
  /^(?:(?![,:-]|(?:who|with|and|for|to|in|from) )\S+ ){0,2}?(?:(?!speaks|knows|looks|plays|lives|sings|needs|has|is|this|his|as|plus|fitness|glasses)[a-z]+[^s ]s|men|women|people|children)(?: |$)/;
const NOT_AN_AGE = startsWith(
  'ago|younger|older|later|earlier|of (?!age)\\S+|in (?!age)\\S+|experience|exp|usage|buyout|rights|contract|licen[sc]e|term|all media|on|together|running|training|history|anniversary',
);
const ERA_BEFORE = endsWith('the|early|late|from|in|of');
const ERA_AFTER = startsWith(
  `(?:(?:,|and|/) (?:and )?\\d0s )*(?:${PRODUCTION}|music|hits|rock|pop|disco|bollywood|hip hop|style|styled|fashion|era|themed?|retro|period|set|vibe|covers?|clothes|costumes?|hair|classics|cut ?downs?|inspired|tribute|band)`,
);

function boundsOf({ comparison, first, second }: Measure, isExact: boolean): Bounds {
  const age = Number(first);
  if (comparison === 'atLeast') return { min: age };
  if (comparison === 'atMost') return { max: age };
  if (comparison === 'below') return { max: Math.max(0, age - 1) };
  if (second) return between(age, Number(second));
  const leeway = isExact && comparison === 'exactly' ? 0 : leewayAt(age);
  return between(Math.max(0, age - leeway), age + leeway);
}

function isAge(statement: Statement, measure: Measure) {
  const { comparison, first, second, isLabelled, hasUnit } = measure;
  const keys = statement.keys(measure);
  if (isLabelled || statement.label === 'age' || / (?:olds?|age|yo)\b/.test(keys)) return true;
  const [before, after] = [statement.before(measure), statement.after(measure)];
  const [low, high] = [Number(first), Number(second ?? first)];
  if (NOT_AN_AGE.test(after) && hasUnit) return false;
  if (keys.startsWith('from') && !second && !hasUnit) return false;
  if (low > high && !keys.startsWith('between')) return false;
  const isOfPerson = AFTER_PERSON.test(before);
  const countsThings = !hasUnit && COUNTS_THINGS.test(after);
  if (high < MIN_BARE_AGE) {
    const isAlone = !statement.sidesOf(measure).join('');
    if (countsThings || (!hasUnit && BEFORE_PERSON.test(after) && !isAlone)) return false;
    if (OF_A_CHILD.test(statement.keys(statement.whole)))
      return (
        hasUnit ||
        (comparison === 'exactly' ? isAlone && high > 4 && !/s ,$/.test(before) : high > 3)
      );
    return comparison === 'range' && low > 3 && (isOfPerson || (isAlone && measure.start > 0));
  }
  if (comparison !== 'exactly' || hasUnit)
    return (
      !countsThings ||
      (isOfPerson && !/\b(?:be|is)$/.test(before)) ||
      (measure.start === 0 && statement.isTyped && comparison !== 'range')
    );
  if (/^to (?:play|look)/.test(after)) return true;
  if (countsThings || /(?:\w[^s ]s|men|\bx)(?: ,)?$/.test(before)) return false;
  const next = statement.keyAt(measure.end);
  const standsAlone =
    statement.endsClause(measure.end) ||
    /^(?:and|who|with|from|in)$/.test(next) ||
    !isOrdinary(next);
  return measure.start === 0
    ? /^[mf]$/.test(next)
    : (isOfPerson || statement.endsClause(measure.start - 1) || statement.isTyped) &&
        (standsAlone || BEFORE_PERSON.test(after) || statement.isTyped);
}

export function findAges(statement: Statement): AgeFinding[] {
  const found: AgeFinding[] = [];
  const add = (span: Span, kind: AgeFinding['kind'], bounds: Bounds, isLabelled = false) => {
    const standing = standingOf(statement, span);
    const isVoice =
      statement.label === 'voiceAge' ||
      /\b(?:sounds?|sounding|voice age|vocal age)\b/.test(statement.sidesOf(span).join(' '));
    if (
      !isVoice &&
      (kind === 'any' ||
        kind === 'legal' ||
        isWanted(statement, span) ||
        /\b(?:ideally|may)\b/.test(statement.before(span)))
    ) {
      found.push({
        ...at(statement, span),
        kind,
        bounds,
        standing,
        isLabelled: isLabelled || statement.label === 'age',
      });
    }
    if (kind !== 'stage') statement.take(span);
  };

  for (const span of statement.find(ANY_AGE)) add(span, 'any', {});
  for (const span of statement.find(NO_MINORS)) add(span, 'legal', { min: 18 });
  for (const span of statement.find(MONTHS_OLD)) {
    const months = (statement.keys(span).match(/\d+/g) ?? []).map(Number);
    add(
      span,
      'number',
      between(Math.floor(Math.min(...months) / 12), Math.ceil(Math.max(...months) / 12)),
    );
  }
  for (const span of statement.find(DECADES)) {
    const isEra = ERA_BEFORE.test(statement.before(span)) || ERA_AFTER.test(statement.after(span));
    const bounds = decadeBounds(statement.keys(span));
    if (span.groups.cue || !isEra)
      add(
        span,
        'number',
        span.groups.open ? { min: bounds.min } : bounds,
        /age/.test(span.groups.cue ?? ''),
      );
  }
  for (const measure of findMeasures(statement)) {
    if (!isAge(statement, measure)) continue;
    const toPlayYounger =
      /^(?:, )?(?:to (?:play|look)|tpy)/.test(statement.after(measure)) &&
      measure.comparison === 'exactly' &&
      measure.first === '18';
    const bounds = toPlayYounger
      ? { min: 18 }
      : boundsOf(measure, statement.isTyped && !statement.zones[measure.start]);
    const isLegal = bounds.max === undefined && LEGAL_AGES.includes(bounds.min ?? 0);
    add(measure, isLegal ? 'legal' : 'number', bounds, measure.isLabelled);
  }
  for (const { pattern, bounds } of AGE_STAGES) {
    for (const span of statement.find(pattern))
      if (!statement.isPossessive(span.end - 1)) add(span, 'stage', bounds);
  }
  return found.sort((a, b) => a.start - b.start);
}

function scoreOf(finding: AgeFinding, decided: Categories) {
  const { kind, standing, isLabelled, statement } = finding;
  const categories = decided.choices.map(({ value }) => value);
  const isActing = playsParts(decided);
  if (!mayBeTheirs(finding, decided)) return 0;
  const isOnlyVoiced = categories.includes('voice-artist') && standing < STANDING.stated;
  if (
    kind === 'legal' ||
    standing === STANDING.aside ||
    isOnlyVoiced ||
    (!isActing && standing < STANDING.stated)
  )
    return 0;
  if (kind === 'any') return 3;
  if (kind === 'stage')
    return standing >= STANDING.character &&
      (isActing || statement.isTyped || standing === STANDING.sought)
      ? 1
      : 0;
  if (standing >= STANDING.stated) return 5 + (isLabelled ? 1 : 0);
  return standing === STANDING.character ? 4 : 2;
}

export function decideAge(
  { own, shared }: Scoped<AgeFinding>,
  categories: Categories,
): Choice<Bounds> | undefined {
  const score = (finding: AgeFinding) => scoreOf(finding, categories);
  const forAll = shared.filter(
    ({ kind, standing, isLabelled, statement }) =>
      kind === 'number' &&
      standing >= STANDING.stated &&
      (isLabelled || /\b(?:all|every\w*|must|should)\b/.test(statement.keys(statement.whole))),
  );
  const ownBest = best(own, score);
  const [first, ...rest] =
    ownBest.length > 0 && (ownBest[0].kind !== 'stage' || forAll.length === 0)
      ? ownBest
      : best(forAll, score);
  const isPart = (each: AgeFinding) =>
    each.statement === first.statement &&
    each.kind === 'number' &&
    !/^\S+(?: (?:years?|yrs?|yo)(?: old)?)?$/.test(
      each.statement.keys(each).replace(/^(?:aged?|about|around|from) /, ''),
    ) &&
    !/\bplay/.test(each.statement.before(each));
  const bounds = rest
    .filter(isPart)
    .reduce((all, each) => combined(all, each.bounds), first?.bounds ?? {});

  const floor = [...own, ...shared].find(
    (each) => each.kind === 'legal' && each.standing > STANDING.aside,
  );
  const isChildsPart = floor && !own.includes(floor) && (bounds.max ?? 99) < 14;
  if (floor && !isChildsPart && (floor.bounds.min ?? 0) > (bounds.min ?? -1)) {
    const min = floor.bounds.min ?? 0;
    const keepsMax = first?.kind === 'number' && (bounds.max ?? 0) >= min + 2;
    return { value: { min, max: keepsMax ? bounds.max : undefined }, from: floor };
  }
  return first && first.kind !== 'any' ? { value: bounds, from: first } : undefined;
}
