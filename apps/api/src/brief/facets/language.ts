import { everydayLanguageNamed } from '../../reference/languages';
import { isDemanded, stanceOf, type Stance } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { isFiller, isGlue, isOrdinary } from '../text/english';
import { endsWith, holds, startsWith, type Span } from '../text/sentence';
import { FEMALE_PART, GENDERED, MALE_PART, SPOKEN_PRODUCTION } from '../text/words';
import { gather, type Abilities, type Ability } from './abilities';
import type { TradeFinding } from './category';
import { at, type Scoped } from './finding';

export interface LanguageFinding extends Ability {
  /** `ofWork` is the language that the work is in, which only those who work with words need. */
  stance: Stance | 'ofWork' | 'ofTrade';
}

const MAX_NAME_WORDS = 3;
const LIST = '(?:(?:,|and|or|/|\\+) (?:and |or )?[^ ,]+ )*';
const SPOKEN_BEFORE = endsWith(
  '(?:speaks?|speaking|spoken|speakers? of|knows?|knowing|knowledge of|understands?|read|write|native|bilingual|trilingual|languages?|tongue|fluent|fluency|fluently|proficient|proficiency|' +
    'command (?:of|over|on)|conversational|converse|comfortable|good|excellent|strong|clear|clean|perfect|pure|shuddh|basic|some)(?: (?:in|with|both|either|good|fluent|level|and write|[,:-]))*',
);
const SPOKEN_AFTER = startsWith(
  `${LIST}(?:language )?(?:speaking|speakers?|fluency|fluently|fluent|natives?|diction|pronunciation|proficiency|mother tongue|bilingual|bol\\w+|aa?n[ai])`,
);
export const NOT_A_LANGUAGE = startsWith(
  `${LIST}(?:(?:kind|sort|type) of )?(?:accents?|accented|horn|guitar|dance|dancers?|dancing|folk|classical|boxing|cuisine|cooking|food|braids?|manicure|looks?|looking|features|appearance|descent|origin|heritage|` +
    'background|ethnicity|passports?|citizens?|citizenship|nationals?|nationality|rose|nadu|massage|subtitles|market|brand|company|family|household|wedding|bridal|style|community|culture|audiences?|' +
    'american|british|canadian|australian|immigrants?|restaurant|village|countryside|coast|riviera|alps|teacher|tourist|work permit|visa|residen\\w+|rock|pop|opera|repertoire|cinema|industry)',
);
const OF_A_PERSON = startsWith(`(?:${GENDERED}|${FEMALE_PART}|${MALE_PART})`);
const OF_PRODUCTION = startsWith(
  `${LIST}(?:(?:language|web|short|tv|music|period|indie|independent|daily|feature|devotional|comedy|stage|youtube|news|audio|radio|e learning) )*(?:${SPOKEN_PRODUCTION}|dub|dubbing|version|edition|translation|narration|content|theatre)`,
);
const OF_WORDS = startsWith(
  `${LIST}(?:dialogues?|lines|scripts?|lyrics|voices?|vocals|copy|set|mix)`,
);
const WORK_IS_IN = endsWith(
  '(?:in|into)(?: (?:both|either|simple|pure|neutral|mostly))?|languages? (?:is|are|will be)',
);
const OF_SPEECH = holds(
  'dialogues?|lines|scenes?|speak\\w*|perform\\w*|sings?|sung|songs?|host\\w*|present\\w*|record\\w*|narrat\\w+|writ\\w+|scripts?|deliver\\w*|improvis\\w+|interview\\w*|content|posts?|dub\\w*|conducted|entirely|role|part|work\\w*',
);
const NEEDS_THE_LANGUAGE = holds(
  'fluent|fluency|native|pronunciation|diction|both (?:must|should|are (?:required|needed|essential))|(?:speak|understand|know|read) (?:it|the language|both|them)|(?:must|should|need to|have to) (?:speak|understand|know|read|follow)(?= ,|$| well)',
);
const JOINS = /^(?:,|and|or|\/|\+|, (?:and|or)|and either|and \/ or|as well as|plus|)$/;

/** Languages whose names mean something else unless the notice says that they are spoken. */
const NEEDS_CUE = new Set(['la', 'ee', 'io', 'kv', 'cr', 'lo']);
const NEEDS_NO_CUE = new Set(
  'ase asf awa bfi bgc bho brx ceb doi fil gbm hne ins kfy kha kok lus mag mai mni mwr nan pcm raj sat tcy yue'.split(
    ' ',
  ),
);
export const isPlainlyALanguage = (code: string) =>
  code.length === 2 ? !NEEDS_CUE.has(code) : NEEDS_NO_CUE.has(code);

function stanceOfLanguage(
  statement: Statement,
  span: Span,
  list: Span,
  trades: TradeFinding[],
): LanguageFinding['stance'] | undefined {
  const [before, after] = [statement.before(list), statement.after(span)];
  const zone = statement.zones[span.start];
  const isSpoken =
    SPOKEN_BEFORE.test(before) || SPOKEN_AFTER.test(after) || statement.label === 'language';
  if (zone === 'story' || (NOT_A_LANGUAGE.test(after) && !/\bspeaks?$/.test(before)))
    return undefined;
  const stance = stanceOf(statement, span, 2);
  if (stance && stance !== 'must') return stance;
  // "Speaks English with a Russian accent" is about the accent.
  if (
    /^with (?:\S+ ){1,4}accent/.test(after) &&
    !isDemanded(statement, span) &&
    /speaks$/.test(before)
  )
    return 'ofWork';
  const isOfTrade = trades.some(
    ({ start, standing }) =>
      standing >= STANDING.passing &&
      standing !== STANDING.character &&
      start >= list.end &&
      start <= list.end + 2 &&
      !/[,:-]|\b(?:for|with|and|or)\b/.test(statement.keys({ start: list.end, end: start })),
  );
  if (isOfTrade && !zone && !isSpoken) return 'ofTrade';
  if (OF_PRODUCTION.test(after) && !SPOKEN_BEFORE.test(before))
    return zone === 'terms' ? undefined : 'ofWork';
  if (isSpoken)
    return zone === 'other' && !stance
      ? undefined
      : /\b(?:basic|some)$/.test(before) && !isDemanded(statement, span)
        ? 'nice'
        : 'must';
  if (zone === 'character' || zone === 'other')
    return WORK_IS_IN.test(before) ? 'ofWork' : undefined;
  const whole = statement.keys(statement.whole);
  if (WORK_IS_IN.test(before) || OF_WORDS.test(after)) {
    if (zone === 'terms' && !NEEDS_THE_LANGUAGE.test(whole)) return 'nice';
    return (
      stance ??
      (NEEDS_THE_LANGUAGE.test(whole) ||
      (OF_SPEECH.test(whole) && /\b(?:dialogues?|lines|perform\w*|sing)\b/.test(whole))
        ? 'must'
        : 'ofWork')
    );
  }
  if (zone) return undefined;
  if (list.end - list.start > 1 && NEEDS_THE_LANGUAGE.test(statement.after(list))) return 'must';
  if (stance) return stance;
  if (statement.isTyped) return OF_A_PERSON.test(after) ? 'ofTrade' : 'must';
  const isAlone =
    !statement.sidesOf(list).join('') && standingOf(statement, span) >= STANDING.stated;
  return isAlone
    ? statement.label === 'must' || list.end - list.start > 1 || statement.length === 1
      ? 'must'
      : 'ofWork'
    : statement.endsClause(list.end)
      ? 'ofWork'
      : undefined;
}

export function findLanguages(statement: Statement, trades: TradeFinding[]): LanguageFinding[] {
  const mentions = statement.lookUp(MAX_NAME_WORDS, (keys, { start, end }) =>
    /\d/.test(keys) || isFiller(statement.keyAt(start)) || isGlue(statement.keyAt(end - 1))
      ? undefined
      : everydayLanguageNamed(keys),
  );
  const lists: (typeof mentions)[] = [];
  for (const mention of mentions) {
    const list = lists.at(-1);
    const previous = list?.at(-1);
    const keys = statement.keys(mention);
    const continues =
      previous && JOINS.test(statement.keys({ start: previous.end, end: mention.start }));
    const isCued =
      SPOKEN_AFTER.test(statement.after(mention)) ||
      /\b(?:speaks?|fluent(?: in)?|speaking)$/.test(statement.before(mention)) ||
      statement.label === 'language';
    if (
      !isPlainlyALanguage(mention.found) &&
      !(isCued && (keys === 'latin' || !isOrdinary(keys))) &&
      !(continues && !isOrdinary(keys))
    )
      continue;
    if (continues) list?.push(mention);
    else lists.push([mention]);
  }
  const found = lists.flatMap((list) => {
    const whole = { start: list[0].start, end: list[list.length - 1].end };
    const stances = list.map((mention) => stanceOfLanguage(statement, mention, whole, trades));
    return list.flatMap((mention, place) => {
      const stance =
        stances[place] === 'ofWork' && stances.includes('must') ? 'must' : stances[place];
      return stance ? { ...at(statement, mention), id: mention.found, stance } : [];
    });
  });
  for (const mention of lists.flat())
    if (!NOT_A_LANGUAGE.test(statement.after(mention))) statement.take(mention);
  return found;
}

const WORKS_WITH_WORDS = ['voice-artist', 'singer', 'anchor', 'comedian', 'writer', 'influencer'];

export function decideLanguages(
  { own, shared }: Scoped<LanguageFinding>,
  categories: string[],
): Abilities<LanguageFinding> {
  const waived = new Set(
    own
      .filter(({ stance }) => stance === 'waived' || stance === 'unwanted' || stance === 'nice')
      .map(({ id }) => id),
  );
  const all = [...own, ...shared.filter(({ id }) => !waived.has(id))];
  const needsWords = categories.some((category) => WORKS_WITH_WORDS.includes(category));
  const speaks = needsWords || categories.includes('actor');
  const stated = all.filter(
    ({ stance, statement }) =>
      stance === 'must' || (stance === 'ofTrade' && (speaks || statement.isTyped)),
  );
  const excused = new Set(
    all.filter(({ stance }) => stance !== 'ofWork' && stance !== 'ofTrade').map(({ id }) => id),
  );
  const ofWork = all.filter(({ stance, id }) => stance === 'ofWork' && !excused.has(id));
  // Of "the Hindi version of a Korean drama", only the first is spoken.
  const isDubbed = ofWork.filter(
    (each) =>
      /^(?:version|edition|dub\w*|narration)/.test(each.statement.after(each)) ||
      /\b(?:in|into)$/.test(each.statement.before(each)),
  );
  const [first] = isDubbed.length > 0 ? isDubbed : ofWork;
  const isNeeded =
    stated.length === 0 && first && (needsWords || (first.statement.isTyped && speaks));
  const implied = isNeeded
    ? ofWork.filter(
        ({ statement, start }) =>
          statement === first.statement &&
          start >= first.start &&
          start <= first.end + 3 &&
          (start === first.start ||
            JOINS.test(statement.keys({ start: first.end, end: first.end + 1 }))),
      )
    : [];
  const wishes = all.filter(
    (each) => each.stance === 'nice' || (ofWork.includes(each) && !needsWords),
  );
  return gather([...stated, ...implied], wishes);
}
